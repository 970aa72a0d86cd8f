import { useTranslation } from "react-i18next";

import { ConnectionLinks } from "#blocks/connections/ConnectionLinks";
import { EndTreatmentButton } from "#blocks/connections/EndTreatmentButton";
import { MemberCard } from "#blocks/connections/MemberCard";
import { ScrollingSection } from "#blocks/connections/ScrollingSection";
import { SharedSafetyPlan } from "#blocks/safetyPlan/SharedSafetyPlan";
import { ClientSummary } from "#blocks/sessions/ClientSummary";
import { toDeviceDate } from "#domain/calendar";
import { useFormatters } from "#hooks/locale/useFormatters";

export function ClientOverview({ connection }) {
  const { t } = useTranslation("connections");
  const { formatDate } = useFormatters();

  return (
    <ScrollingSection>
      <MemberCard
        name={connection.clientName}
        description={t("connectedSince", {
          date: formatDate(toDeviceDate(connection.connectedAt)),
        })}
        email={connection.clientEmail}
      />
      <ConnectionLinks connection={connection} />
      <ClientSummary connection={connection} />
      <SharedSafetyPlan clientId={connection.clientId} />
      <EndTreatmentButton connection={connection} />
    </ScrollingSection>
  );
}
