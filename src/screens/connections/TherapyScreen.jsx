import { useTranslation } from "react-i18next";

import { CurrentTreatment } from "#blocks/connections/CurrentTreatment";
import { EarlierTreatments } from "#blocks/connections/EarlierTreatments";
import { InviteCodeForm } from "#blocks/consent/InviteCodeForm";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { OwnProgressSummary } from "#blocks/progress/ProgressSummary";
import { LoadState } from "#components/states/LoadState";
import { ROUTES } from "#constants/routes";
import {
  listActiveConnections,
  listEndedConnections,
} from "#domain/connections/connection";
import { useConnections } from "#hooks/connections/useConnections";

export function TherapyScreen({ navigation }) {
  const { t } = useTranslation("connections");
  const { data: connections, status, retry } = useConnections();
  const [connection] = listActiveConnections(connections);
  const isSelfGuided = status === "ready" && !connection;

  function openConsent(invite) {
    navigation.navigate(ROUTES.CONNECT, { invite });
  }

  return (
    <ScreenLayout
      title={t("therapy.title")}
      subtitle={isSelfGuided ? t("therapy.selfGuided") : null}
    >
      <LoadState status={status} onRetry={retry}>
        {connection ? (
          <CurrentTreatment connection={connection} />
        ) : (
          <>
            <InviteCodeForm onPreview={openConsent} />
            <OwnProgressSummary />
          </>
        )}
        <EarlierTreatments connections={listEndedConnections(connections)} />
      </LoadState>
    </ScreenLayout>
  );
}
