import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { CopyTextButton } from "#blocks/chat/CopyTextButton";
import { LinkButton } from "#components/buttons/LinkButton";
import { Row } from "#components/containers/Row";
import { Notice } from "#components/feedback/Notice";
import { ConfirmSheet } from "#components/sheets/ConfirmSheet";
import { AppText } from "#components/texts/AppText";
import { useChatDraft } from "#hooks/chat/useChatDraft";

function UnsentDraft({ text, onRemove }) {
  const { t } = useTranslation("chat");
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View>
      <AppText role="heading" variant="labelStrong" color="secondaryText">
        {t("ended.draftTitle")}
      </AppText>
      <ScrollView style={styles.draft}>
        <AppText selectable>{text}</AppText>
      </ScrollView>
      <Row gap="lg">
        <CopyTextButton text={text} />
        <LinkButton
          label={t("ended.removeDraft")}
          color="danger"
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t("ended.removeDraftTitle")}
        message={t("ended.removeDraftMessage")}
        confirmLabel={t("common:remove")}
        onConfirm={onRemove}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

/** Replaces the composer after a connection ends, and keeps its text readable. */
export function EndedChatFooter({ connectionId }) {
  const { t } = useTranslation("chat");
  const { text, setText } = useChatDraft(connectionId);

  return (
    <>
      {text ? <UnsentDraft text={text} onRemove={() => setText("")} /> : null}
      <Notice tone="neutral" icon={Lock} message={t("ended.notice")} />
    </>
  );
}

const styles = StyleSheet.create({
  draft: { maxHeight: 120 },
});
