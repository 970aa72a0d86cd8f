import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Unlink from "lucide-react-native/icons/unlink";
import { useTranslation } from "react-i18next";

import { NoticeRow } from "#blocks/notices/NoticeRow";
import { ROUTES } from "#constants/routes";
import { useUnsentMessages } from "#hooks/chat/useOutbox";
import { useConnection } from "#hooks/connections/useConnections";

/** Tells a client that the treatment has ended, and what its chat still holds. */
export function TreatmentNotice({ notice, onDismiss }) {
  const { t } = useTranslation("notices");
  const navigation = useNavigation();
  const { kind, connectionId } = notice;
  const { data: connection } = useConnection(connectionId);
  const unreadCount = connection?.unreadCounts[connection.clientId] ?? 0;
  const undeliveredCount = useUnsentMessages(connectionId).data.filter(
    ({ state, isDeliveryUncertain }) =>
      state === "failed" && !isDeliveryUncertain,
  ).length;
  const openChat = () => navigation.navigate(ROUTES.CHAT, { connectionId });

  return (
    <>
      <NoticeRow
        icon={Unlink}
        title={t("treatment.title")}
        description={t(`kinds.${kind}`, { name: connection?.therapistName })}
        onPress={() => navigation.navigate(ROUTES.THERAPY)}
        onDismiss={onDismiss}
      />
      {undeliveredCount > 0 && (
        <NoticeRow
          icon={CircleAlert}
          color="danger"
          title={t("treatment.undelivered", { count: undeliveredCount })}
          onPress={openChat}
        />
      )}
      {unreadCount > 0 && (
        <NoticeRow
          icon={MessageCircle}
          title={t("chat:home.unread", { count: unreadCount })}
          onPress={openChat}
        />
      )}
      <NoticeRow
        icon={LifeBuoy}
        color="danger"
        title={t("treatment.getHelp")}
        onPress={() => navigation.navigate(ROUTES.CRISIS)}
      />
    </>
  );
}
