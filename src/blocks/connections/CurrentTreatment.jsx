import Eye from "lucide-react-native/icons/eye";
import Clock from "lucide-react-native/icons/clock";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";

import { AvailabilityNote } from "#blocks/chat/AvailabilityNote";
import { ConnectionLinks } from "#blocks/connections/ConnectionLinks";
import { MemberCard } from "#blocks/connections/MemberCard";
import { StatementCard } from "#blocks/connections/StatementCard";
import { toDeviceDate } from "#domain/calendar";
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
        <AvailabilityNote therapistId={connection.therapistId} />
      </MemberCard>
      <ConnectionLinks connection={connection} />
      <StatementCard
        title={t("connectedSince", { date })}
        statements={[
          { icon: Eye, text: t("connect.benefits.registrations") },
          { icon: Clock, text: t("therapy.notLive") },
          { icon: ShieldCheck, text: t("connect.benefits.control") },
        ]}
      />
    </>
  );
}
