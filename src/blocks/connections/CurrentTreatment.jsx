import Eye from "lucide-react-native/icons/eye";
import Clock from "lucide-react-native/icons/clock";
import Lock from "lucide-react-native/icons/lock";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";

import { AvailabilityNote } from "#blocks/chat/AvailabilityNote";
import { SharingLinks } from "#blocks/clientDetail/SharingLinks";
import { ConnectionLinks } from "#blocks/connections/ConnectionLinks";
import { MemberCard } from "#blocks/connections/MemberCard";
import { StatementCard } from "#blocks/consent/StatementCard";
import { OwnProgressSummary } from "#blocks/progress/ProgressSummary";
import { SuspensionPanel } from "#blocks/suspension/SuspensionPanel";
import { toDeviceDate } from "#domain/common/calendar";
import { useFormatters } from "#hooks/locale/useFormatters";

/** A client's active `connection`. */
export function CurrentTreatment({ connection }) {
  const { t } = useTranslation("connections");
  const { formatDate } = useFormatters();
  const date = formatDate(toDeviceDate(connection.connectedAt));

  return (
    <>
      <MemberCard
        tone="accent"
        name={connection.therapistName}
        description={connection.institutionName}
        email={connection.therapistEmail}
      >
        {connection.isTherapistSuspended ? (
          <SuspensionPanel connection={connection} isCard />
        ) : (
          <AvailabilityNote therapistId={connection.therapistId} />
        )}
      </MemberCard>
      <ConnectionLinks connection={connection} />
      <OwnProgressSummary />
      <SharingLinks connection={connection} />
      <StatementCard
        title={t("connectedSince", { date })}
        statements={[
          { icon: Eye, text: t("consent:connect.benefits.registrations") },
          { icon: Clock, text: t("therapy.notLive") },
          { icon: Lock, text: t("consent:privateNotes") },
          { icon: ShieldCheck, text: t("consent:connect.benefits.control") },
        ]}
      />
    </>
  );
}
