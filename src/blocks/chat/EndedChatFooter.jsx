import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { UnsentDraftActions } from "#blocks/forms/UnsentDraftActions";
import { Notice } from "#components/feedback/Notice";
import { AppText } from "#components/texts/AppText";
import { useChatDraft } from "#hooks/chat/useChatDraft";

function UnsentDraft({ text, onDelete }) {
  const { t } = useTranslation("chat");

  return (
    <View>
      <AppText role="heading" variant="labelStrong" color="secondaryText">
        {t("ended.draftTitle")}
      </AppText>
      <ScrollView style={styles.draft}>
        <AppText selectable>{text}</AppText>
      </ScrollView>
      <UnsentDraftActions text={text} onDelete={onDelete} />
    </View>
  );
}

/** Replaces the composer after a connection ends, and keeps its text readable. */
export function EndedChatFooter({ connectionId }) {
  const { t } = useTranslation("chat");
  const { text, setText } = useChatDraft(connectionId);

  return (
    <>
      {text ? <UnsentDraft text={text} onDelete={() => setText("")} /> : null}
      <Notice tone="neutral" icon={Lock} message={t("ended.notice")} />
    </>
  );
}

const styles = StyleSheet.create({
  draft: { maxHeight: 120 },
});
