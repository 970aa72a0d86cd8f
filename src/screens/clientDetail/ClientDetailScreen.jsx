import { ClientDetail } from "#blocks/clientDetail/ClientDetail";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { useIsScreenVisible } from "#blocks/layout/useIsScreenVisible";
import { LoadState } from "#components/states/LoadState";
import { useMarkAsReviewed } from "#hooks/caseload/useSummaries";
import { useCloseWhenEnded } from "#hooks/connections/useCloseWhenEnded";
import { useConnection } from "#hooks/connections/useConnections";

export function ClientDetailScreen({ route }) {
  const { connectionId } = route.params;
  const { data: connection, status, retry } = useConnection(connectionId);
  const isActive = connection?.status === "active";
  useCloseWhenEnded(status === "ready" && !isActive);
  useMarkAsReviewed(connection, { isEnabled: useIsScreenVisible() });

  if (!isActive) {
    return (
      <ScreenLayout>
        <LoadState status={status} onRetry={retry} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={connection.clientName}
      isTitleCompact
      isScrollable={false}
    >
      <ClientDetail key={connectionId} connection={connection} />
    </ScreenLayout>
  );
}
