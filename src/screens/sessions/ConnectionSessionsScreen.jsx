import { useTranslation } from "react-i18next";

import { SessionListLayout } from "#blocks/sessions/SessionListLayout";
import { getOtherMember } from "#domain/connections/connection";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import { useConnection } from "#hooks/connections/useConnections";

export function ConnectionSessionsScreen({ navigation, route }) {
  const { t } = useTranslation("sessions");
  const { connectionId } = route.params;
  const { userId, role } = useCurrentUser();
  const { data: connection } = useConnection(connectionId);
  const isActive = connection?.status === "active";
  const name = connection && getOtherMember(connection, userId).name;
  const endedConnectionProps = {
    title: t("list.connectionEndedTitle"),
    message: t("list.connectionEnded"),
    actionLabel: t("sessionRoom:leave"),
    onActionPress: () => navigation.popToTop(),
  };

  return (
    <SessionListLayout
      connectionId={connectionId}
      subtitle={name && t("withName", { name })}
      canSchedule={isActive && role === "therapist"}
      emptyProps={
        isActive ? { message: t("list.emptyForClient") } : endedConnectionProps
      }
    />
  );
}
