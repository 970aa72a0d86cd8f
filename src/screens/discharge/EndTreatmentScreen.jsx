import { useTranslation } from "react-i18next";

import { ClosingMessageField } from "#blocks/discharge/ClosingMessageField";
import { DischargeChecklist } from "#blocks/discharge/DischargeChecklist";
import { EndTreatmentButton } from "#blocks/discharge/EndTreatmentButton";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { LoadState } from "#components/states/LoadState";
import { useConnection } from "#hooks/connections/useConnections";

/** Client detail, below this screen, closes both when the connection ends. */
export function EndTreatmentScreen({ route }) {
  const { t } = useTranslation("discharge");
  const { connectionId } = route.params;
  const { data: connection, status, retry } = useConnection(connectionId);

  if (connection?.status !== "active") {
    return (
      <ScreenLayout>
        <LoadState status={status} onRetry={retry} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={t("title")}
      subtitle={connection.clientName}
      footer={<EndTreatmentButton connection={connection} />}
    >
      <DischargeChecklist connection={connection} />
      <ClosingMessageField connection={connection} />
    </ScreenLayout>
  );
}
