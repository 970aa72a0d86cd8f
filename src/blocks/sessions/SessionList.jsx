import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { SessionRow } from "#blocks/sessions/SessionRow";
import { Button } from "#components/buttons/Button";
import { Stack } from "#components/containers/Stack";
import { LoadState } from "#components/states/LoadState";
import { SectionHeader } from "#components/texts/SectionHeader";
import { useSessionSections } from "#hooks/sessions/useSessionSections";
import { spacing } from "#styles/tokens";

function ListFooter({ olderPages, loadState }) {
  const { t } = useTranslation("sessions");

  if (loadState.status !== "ready") {
    return (
      <LoadState
        isInline
        title={t("list.more")}
        status={loadState.status}
        onRetry={loadState.retry}
      />
    );
  }
  return (
    olderPages.hasMore && (
      <Stack gap="sm">
        <ErrorNotice error={olderPages.error} />
        <Button
          variant="text"
          label={t("list.loadOlder")}
          isBusy={olderPages.isLoading}
          onPress={olderPages.loadMore}
        />
      </Stack>
    )
  );
}

/** The live, scheduled and ended sessions of one connection, or else of all. */
export function SessionList({ connectionId = null, header, empty }) {
  const { t } = useTranslation("sessions");
  const {
    data: sections,
    loadLaterPage,
    olderPages,
    ...loadState
  } = useSessionSections(connectionId);

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ session }) => session.id}
      renderSectionHeader={({ section }) => (
        <SectionHeader
          title={t(`statuses.${section.key}`)}
          style={styles.sectionHeader}
        />
      )}
      renderSectionFooter={({ section }) =>
        section.key === "scheduled" && loadLaterPage ? (
          <Button
            variant="text"
            label={t("list.loadLater")}
            onPress={loadLaterPage}
          />
        ) : null
      }
      renderItem={({ item }) => (
        <View style={styles.row}>
          <SessionRow {...item} isNameShown={connectionId === null} />
        </View>
      )}
      ListHeaderComponent={<Stack>{header}</Stack>}
      ListEmptyComponent={
        <LoadState status={loadState.status} onRetry={loadState.retry}>
          {empty}
        </LoadState>
      }
      ListFooterComponent={
        sections.length > 0 ? (
          <ListFooter olderPages={olderPages} loadState={loadState} />
        ) : null
      }
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: 0 },
  sectionHeader: { paddingVertical: spacing.sm },
  row: { paddingBottom: spacing.sm },
});
