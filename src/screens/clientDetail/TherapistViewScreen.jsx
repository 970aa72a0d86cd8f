import { useTranslation } from "react-i18next";

import { ClientDetail } from "#blocks/clientDetail/ClientDetail";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { useMissingSummaries } from "#hooks/caseload/useSummaries";
import { useCloseWhenEnded } from "#hooks/connections/useCloseWhenEnded";
import { useActiveConnection } from "#hooks/connections/useConnections";

/** Shows a client their therapist's own view of them, from the server. */
export function TherapistViewScreen() {
  const { t } = useTranslation("clientDetail");
  const { data: connection } = useActiveConnection();
  useMissingSummaries();
  useCloseWhenEnded(!connection);

  return (
    <ScreenLayout title={t("preview.title")} isScrollable={false}>
      {connection && <ClientDetail connection={connection} isPreview />}
    </ScreenLayout>
  );
}
