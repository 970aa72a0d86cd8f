import { useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";

import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { ROUTES } from "#constants/routes";
import { getOtherMember } from "#domain/connections/connection";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import { useNextSessionLabel } from "#hooks/connections/useNextSessionLabel";

/** Rows that open a connection's chat and sessions, between optional `header` and `children` rows. */
export function ConnectionLinks({ connection, header, children }) {
  const { t } = useTranslation("connections");
  const navigation = useNavigation();
  const { userId } = useCurrentUser();
  const nextSessionLabel = useNextSessionLabel(connection.id);
  const { name } = getOtherMember(connection, userId);
  const unreadCount = connection.unreadCounts[userId];
  const accessLabel =
    connection.status === "ended" ? t("links.readOnly") : null;
  const params = { connectionId: connection.id };

  return (
    <ListGroup>
      {header}
      <ListRow
        icon={MessageCircle}
        label={t("links.chat")}
        accessibilityLabel={t("links.chatWith", { name })}
        description={
          unreadCount ? t("layout:unread", { count: unreadCount }) : null
        }
        value={accessLabel}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate(ROUTES.CHAT, params)}
      />
      <ListRow
        icon={CalendarDays}
        label={t("links.sessions")}
        accessibilityLabel={t("links.sessionsWith", { name })}
        description={nextSessionLabel}
        value={accessLabel}
        onPress={() => navigation.navigate(ROUTES.CONNECTION_SESSIONS, params)}
      />
      {children}
    </ListGroup>
  );
}
