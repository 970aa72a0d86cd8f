import { useNavigation } from "@react-navigation/native";
import { memo, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { ClientRow } from "#blocks/caseload/ClientRow";
import { NoClients } from "#blocks/caseload/NoClients";
import { TodaySessions } from "#blocks/caseload/TodaySessions";
import { NoticeList } from "#blocks/notices/NoticeList";
import { Stack } from "#components/containers/Stack";
import { LoadState } from "#components/states/LoadState";
import { AppText } from "#components/texts/AppText";
import { ROUTES } from "#constants/routes";
import { filterClients } from "#domain/caseload/caseload";
import { MOOD_DAY_COUNT } from "#domain/caseload/summary";
import { useMissingSummaries } from "#hooks/caseload/useSummaries";
import { spacing } from "#styles/tokens";

const INITIAL_ROW_COUNT = 9;

export const ClientList = memo(function ClientList({ caseload, searchText }) {
  const { t } = useTranslation("caseload");
  const navigation = useNavigation();
  const missingSummaries = useMissingSummaries();
  const isWholeCaseload = caseload.length > 0 && searchText === "";
  const openClient = useCallback(
    (connectionId) =>
      navigation.navigate(ROUTES.CLIENT_DETAIL, { connectionId }),
    [navigation],
  );

  const header = (
    <Stack gap="sm" style={styles.header}>
      <NoticeList />
      {isWholeCaseload && <TodaySessions />}
      {missingSummaries.hasFailed && (
        <LoadState
          isInline
          status="error"
          errorMessage={t("summariesNotLoaded")}
          onRetry={missingSummaries.retry}
        />
      )}
    </Stack>
  );
  const footer = (
    <AppText variant="caption" color="secondaryText" style={styles.footer}>
      {t("explanation", { dayCount: MOOD_DAY_COUNT })}
    </AppText>
  );

  return (
    <FlatList
      data={filterClients(caseload, searchText)}
      renderItem={({ item }) => (
        <ClientRow connection={item} onPress={openClient} />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={isWholeCaseload ? footer : null}
      ListEmptyComponent={<NoClients isFiltered={caseload.length > 0} />}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.xs, padding: spacing.lg, paddingTop: 0 },
  header: { marginBottom: spacing.xs },
  footer: { padding: spacing.md },
});
