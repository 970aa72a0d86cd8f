import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ConflictNotice } from "#blocks/journal/ConflictNotice";
import { RegistrationContent } from "#blocks/journal/RegistrationContent";
import { RegistrationPreview } from "#blocks/journal/RegistrationPreview";
import { SyncStateLabel } from "#blocks/journal/SyncStateLabel";
import { ReplyButton } from "#blocks/references/ReplyButton";
import { Touchable } from "#components/buttons/Touchable";
import { Card } from "#components/containers/Card";
import { Divider } from "#components/containers/Divider";
import { useRetryRegistrationSync } from "#hooks/journal/useRegistrationWrites";
import { spacing } from "#styles/tokens";

function RetrySyncButton({ registrationId }) {
  const { t } = useTranslation("journal");
  const retryMutation = useRetryRegistrationSync();

  return (
    <>
      <Divider />
      <Touchable
        aria-label={t("syncStates.failed")}
        onPress={() => retryMutation.mutate(registrationId)}
        style={styles.retryButton}
      >
        <SyncStateLabel syncState="failed" />
      </Touchable>
    </>
  );
}

/**
 * With `onPress`, which receives the registration, the card is a preview.
 * Without it, the card shows the whole text, situation and thought record.
 */
export const RegistrationCard = memo(function RegistrationCard({
  registration,
  searchText,
  onPress,
  onReplyPress,
}) {
  return (
    <Card style={styles.card}>
      {onPress ? (
        <Touchable onPress={() => onPress(registration)} style={styles.preview}>
          <RegistrationPreview
            registration={registration}
            searchText={searchText}
          />
        </Touchable>
      ) : (
        <View style={styles.content}>
          <RegistrationContent registration={registration} />
        </View>
      )}
      {onReplyPress && (
        <ReplyButton
          onPress={() => onReplyPress(registration)}
          style={styles.replyButton}
        />
      )}
      {registration.conflictOfId ? (
        <ConflictNotice registration={registration} />
      ) : null}
      {registration.syncState === "failed" && (
        <RetrySyncButton registrationId={registration.id} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  preview: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  content: { padding: spacing.lg },
  replyButton: { position: "absolute", right: spacing.sm, top: spacing.sm },
  retryButton: { justifyContent: "center", paddingHorizontal: spacing.lg },
});
