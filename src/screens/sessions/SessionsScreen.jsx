import { useTranslation } from "react-i18next";

import { OrphanedDrafts } from "#blocks/sessionNotes/OrphanedDrafts";
import { SessionListLayout } from "#blocks/sessions/SessionListLayout";
import { ROUTES } from "#constants/routes";
import { useActiveConnections } from "#hooks/connections/useConnections";

export function SessionsScreen({ navigation }) {
  const { t } = useTranslation("sessions");
  const { data: connections } = useActiveConnections();

  return (
    <SessionListLayout
      canSchedule={connections.length > 0}
      header={<OrphanedDrafts />}
      emptyProps={{
        message: t("list.noClients"),
        actionLabel: t("list.invite"),
        onActionPress: () => navigation.navigate(ROUTES.INVITE),
      }}
    />
  );
}
