import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { SharedProgress } from "#blocks/progress/SharedProgress";
import { LoadState } from "#components/states/LoadState";
import { useCloseWhenEnded } from "#hooks/connections/useCloseWhenEnded";
import { useConnection } from "#hooks/connections/useConnections";

/** Progress as the therapist of `route.params.connectionId` sees it. */
export function SharedProgressScreen({ route }) {
  const { t } = useTranslation("progress");
  const { connectionId } = route.params;
  const { data: connection, status, retry } = useConnection(connectionId);
  const isActive = connection?.status === "active";
  useCloseWhenEnded(status === "ready" && !isActive);

  return (
    <ScreenLayout title={t("title")} subtitle={connection?.clientName}>
      {isActive ? (
        <SharedProgress key={connectionId} connection={connection} />
      ) : (
        <LoadState status={status} onRetry={retry} />
      )}
    </ScreenLayout>
  );
}
