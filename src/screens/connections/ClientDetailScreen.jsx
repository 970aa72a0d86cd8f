import { ClientDetail } from "#blocks/connections/ClientDetail";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { LoadState } from "#components/states/LoadState";
import { useCloseWhenEnded } from "#hooks/connections/useCloseWhenEnded";
import { useConnection } from "#hooks/connections/useConnections";

export function ClientDetailScreen({ route }) {
  const { connectionId } = route.params;
  const { connection, status, retry } = useConnection(connectionId);
  const isActive = connection?.status === "active";
  useCloseWhenEnded(status === "ready" && !isActive);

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
