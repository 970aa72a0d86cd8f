import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { CreateInviteForm } from "#blocks/invites/CreateInviteForm";
import { InviteCard } from "#blocks/invites/InviteCard";
import { RevokeInviteSheet } from "#blocks/invites/RevokeInviteSheet";
import { Stack } from "#components/containers/Stack";
import { EmptyState } from "#components/states/EmptyState";
import { LoadState } from "#components/states/LoadState";
import { AppText } from "#components/texts/AppText";
import { SectionHeader } from "#components/texts/SectionHeader";
import { useOpenInvites } from "#hooks/invites/useInvites";
import { spacing } from "#styles/tokens";

/** A therapist's open invites, below the form that creates one. */
export function InviteList() {
  const { t } = useTranslation("invites");
  const { data: invites, status, retry } = useOpenInvites();
  const [inviteToRevoke, setInviteToRevoke] = useState(null);

  return (
    <>
      <FlatList
        data={invites}
        renderItem={({ item }) => (
          <InviteCard
            invite={item}
            onRevokePress={() => setInviteToRevoke(item)}
          />
        )}
        ListHeaderComponent={
          <Stack gap="lg">
            <AppText color="secondaryText">{t("intro")}</AppText>
            <CreateInviteForm
              openInvites={status === "ready" ? invites : null}
            />
            <SectionHeader title={t("openTitle")} />
          </Stack>
        }
        ListEmptyComponent={
          <LoadState status={status} onRetry={retry}>
            <EmptyState illustration="people" message={t("empty")} />
          </LoadState>
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {inviteToRevoke && (
        <RevokeInviteSheet
          invite={inviteToRevoke}
          onClose={() => setInviteToRevoke(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
