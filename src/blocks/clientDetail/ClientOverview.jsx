import { useTranslation } from "react-i18next";

import { ClientRow } from "#blocks/caseload/ClientRow";
import { ConnectionLinks } from "#blocks/connections/ConnectionLinks";
import { MemberCard } from "#blocks/connections/MemberCard";
import { PhoneCallButton } from "#blocks/crisis/PhoneCallButton";
import { DischargeLinks } from "#blocks/discharge/DischargeLinks";
import { PrivateNotesRow } from "#blocks/privateNotes/PrivateNotesRow";
import { SharedProgressSummary } from "#blocks/progress/ProgressSummary";
import { SharedSafetyPlan } from "#blocks/safetyPlan/SharedSafetyPlan";
import { ClientSummary } from "#blocks/sessionRoom/ClientSummary";
import { ScrollingSection } from "#components/containers/ScrollingSection";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";
import { toDeviceDate } from "#domain/common/calendar";
import { useFormatters } from "#hooks/locale/useFormatters";

export function ClientOverview({ connection, isPreview }) {
  const { t } = useTranslation("clientDetail");
  const { formatDate } = useFormatters();
  const { clientName, clientPhone } = connection;

  return (
    <ScrollingSection>
      {isPreview && (
        <Stack gap="sm">
          <AppText variant="bodySmall" color="secondaryText">
            {t("preview.message", { name: connection.therapistName })}
          </AppText>
          <ClientRow connection={connection} />
        </Stack>
      )}
      <MemberCard
        name={clientName}
        description={t("connections:connectedSince", {
          date: formatDate(toDeviceDate(connection.connectedAt)),
        })}
        email={connection.clientEmail}
      >
        {clientPhone && (
          <PhoneCallButton
            variant="secondary"
            title={t("phone.call", { name: clientName })}
            phoneNumber={clientPhone.phone}
            countryCode={clientPhone.country}
          />
        )}
      </MemberCard>
      {!isPreview && (
        <ConnectionLinks connection={connection}>
          <PrivateNotesRow connection={connection} />
        </ConnectionLinks>
      )}
      <ClientSummary connection={connection} />
      <SharedProgressSummary connection={connection} />
      <SharedSafetyPlan clientId={connection.clientId} />
      {!isPreview && <DischargeLinks connection={connection} />}
    </ScrollingSection>
  );
}
