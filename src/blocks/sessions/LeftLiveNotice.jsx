import { useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { ROUTES } from "#constants/routes";
import { useConnection } from "#hooks/connections/useConnections";
import { useLeftLiveSession } from "#hooks/sessions/useLeftLiveSession";

/** Reminds a therapist to end the oldest session that they left live. */
export function LeftLiveNotice({ style }) {
  const { t } = useTranslation("sessions");
  const navigation = useNavigation();
  const session = useLeftLiveSession();
  const { data: connection } = useConnection(session?.connectionId);

  if (!connection) {
    return null;
  }
  return (
    <Notice
      icon={Clock}
      message={t("leftLive.message", { name: connection.clientName })}
      actionLabel={t("leftLive.action")}
      onActionPress={() =>
        navigation.navigate(ROUTES.SESSION_ROOM, { sessionId: session.id })
      }
      style={style}
    />
  );
}
