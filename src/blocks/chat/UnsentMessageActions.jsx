import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CopyTextButton } from "#blocks/forms/CopyTextButton";
import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { LinkButton } from "#components/buttons/LinkButton";
import { Row } from "#components/containers/Row";
import { AppText } from "#components/texts/AppText";
import { useRetryMessage } from "#hooks/chat/useOutbox";
import { spacing } from "#styles/tokens";

/** The actions for a failed message or an upload in progress. */
export function UnsentMessageActions({ message, canSend, onRemovePress }) {
  const { t } = useTranslation("chat");
  const retryMutation = useRetryMessage();
  const hasFailed = message.state === "failed";

  return (
    <View style={styles.actions}>
      {hasFailed && canSend && !message.isRefused && (
        <AppText variant="caption" color="secondaryText" align="right">
          {t("retryHint")}
        </AppText>
      )}
      <Row gap="lg" justify="flex-end" wrap style={styles.links}>
        <LinkButton
          label={t("common:remove")}
          color="danger"
          onPress={() => onRemovePress(message)}
        />
        {hasFailed && message.body && <CopyTextButton text={message.body} />}
        {hasFailed && canSend && (
          <LinkButton
            label={t("common:retry")}
            onPress={() => retryMutation.mutate(message.id)}
          />
        )}
      </Row>
      <ErrorNotice error={retryMutation.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.xs },
  links: { rowGap: 0 },
});
