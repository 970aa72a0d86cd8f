import Lock from "lucide-react-native/icons/lock";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { AttachmentSummary } from "#blocks/chat/AttachmentSummary";
import { UnsentDraftActions } from "#blocks/forms/UnsentDraftActions";
import { IconButton } from "#components/buttons/IconButton";
import { Notice } from "#components/feedback/Notice";
import { AppText } from "#components/texts/AppText";
import { useAttachmentPicker } from "#hooks/chat/useAttachmentPicker";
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
  const { attachment, discardSelection } = useAttachmentPicker(connectionId);

  return (
    <>
      {text ? <UnsentDraft text={text} onDelete={() => setText("")} /> : null}
      {attachment && (
        <AttachmentSummary attachment={attachment}>
          <IconButton
            icon={X}
            label={t("composer.removeAttachment")}
            color="secondaryText"
            onPress={discardSelection}
          />
        </AttachmentSummary>
      )}
      <Notice tone="neutral" icon={Lock} message={t("ended.notice")} />
    </>
  );
}

const styles = StyleSheet.create({
  draft: { maxHeight: 120 },
});
