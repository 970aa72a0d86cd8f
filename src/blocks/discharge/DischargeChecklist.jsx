import { useNavigation } from "@react-navigation/native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";

import { TreatmentRecordRow } from "#blocks/discharge/TreatmentRecordRow";
import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { ROUTES } from "#constants/routes";
import { useUnsentMessages } from "#hooks/chat/useOutbox";
import { useUpcomingSessions } from "#hooks/sessions/useUpcomingSessions";

/**
 * Lists the unread and unsent messages, booked sessions and treatment record of
 * an active `connection`.
 */
export function DischargeChecklist({ connection }) {
  const { t } = useTranslation("discharge");
  const navigation = useNavigation();
  const { id: connectionId, unreadCounts, therapistId } = connection;
  const unreadCount = unreadCounts[therapistId] ?? 0;
  const unsentCount = useUnsentMessages(connectionId).data.length;
  const { data: sessions, status } = useUpcomingSessions(connectionId);
  const openChat = () => navigation.navigate(ROUTES.CHAT, { connectionId });

  return (
    <ListGroup title={t("checklistTitle")}>
      {unreadCount === 0 ? (
        <ListRow icon={Check} label={t("unread.none")} />
      ) : (
        <ListRow
          icon={MessageCircle}
          label={t("chat:home.unread", { count: unreadCount })}
          description={t("unread.hint")}
          onPress={openChat}
        />
      )}
      {unsentCount > 0 && (
        <ListRow
          icon={CircleAlert}
          label={t("unsent.label", { count: unsentCount })}
          description={t("unsent.hint")}
          onPress={openChat}
        />
      )}
      {status === "ready" && sessions.length === 0 ? (
        <ListRow icon={Check} label={t("sessions.none")} />
      ) : (
        <ListRow
          icon={CalendarX}
          label={
            status === "ready"
              ? t("sessions.label", { count: sessions.length })
              : t("sessions.unknown")
          }
          description={t("sessions.hint")}
          onPress={() =>
            navigation.navigate(ROUTES.CONNECTION_SESSIONS, { connectionId })
          }
        />
      )}
      <TreatmentRecordRow
        connection={connection}
        description={t("record.hint")}
      />
    </ListGroup>
  );
}
