import { memo, useCallback } from "react";
import { FlatList, StyleSheet } from "react-native";

import { ClientRow } from "#blocks/connections/ClientRow";
import { EndedConnectionsNotice } from "#blocks/connections/EndedConnectionsNotice";
import { NoClients } from "#blocks/connections/NoClients";
import { filterClients } from "#domain/caseload";
import { useVisibleRows } from "#hooks/connections/useVisibleRows";
import { spacing } from "#styles/tokens";

export const ClientList = memo(function ClientList({ caseload, searchText }) {
  const { isRowVisible, listProps } = useVisibleRows();
  const renderRow = useCallback(
    (row) => <ClientRow connection={row.item} isVisible={isRowVisible(row)} />,
    [isRowVisible],
  );

  return (
    <FlatList
      {...listProps}
      data={filterClients(caseload, searchText)}
      renderItem={renderRow}
      ListHeaderComponent={EndedConnectionsNotice}
      ListEmptyComponent={<NoClients isFiltered={caseload.length > 0} />}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
});
