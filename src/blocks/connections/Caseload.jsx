import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ClientList } from "#blocks/connections/ClientList";
import { ClientSortControl } from "#blocks/connections/ClientSortControl";
import { ScrollingSection } from "#blocks/connections/ScrollingSection";
import { Stack } from "#components/containers/Stack";
import { SearchField } from "#components/inputs/SearchField";
import { LoadState } from "#components/states/LoadState";
import { useCaseload } from "#hooks/connections/useCaseload";
import { spacing } from "#styles/tokens";

/** A therapist's clients, with search and sorting. */
export function Caseload() {
  const { t } = useTranslation("connections");
  const [searchText, setSearchText] = useState("");
  const [sortOrder, setSortOrder] = useState("name");
  // The search field shows a keystroke before the list is filtered.
  const deferredSearchText = useDeferredValue(searchText);
  const { caseload, status, retry, lastActivityQuery } = useCaseload(sortOrder);

  if (status !== "ready") {
    return (
      <ScrollingSection>
        <LoadState status={status} onRetry={retry} />
      </ScrollingSection>
    );
  }
  return (
    <>
      {caseload.length > 0 && (
        <Stack gap="xs" style={styles.controls}>
          <SearchField
            label={t("clients.search")}
            value={searchText}
            onChangeText={setSearchText}
          />
          <ClientSortControl
            sortOrder={sortOrder}
            onChange={setSortOrder}
            lastActivityQuery={lastActivityQuery}
          />
        </Stack>
      )}
      <ClientList
        // Another order starts from its first row.
        key={sortOrder}
        caseload={caseload}
        searchText={deferredSearchText}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg },
});
