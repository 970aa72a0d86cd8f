import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";

import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { ROUTES } from "#constants/routes";
import { NOTICE_KINDS } from "#domain/notices/notice";
import { useFailedCount } from "#hooks/chat/useOutbox";
import { useConnections } from "#hooks/connections/useConnections";
import { useNotices } from "#hooks/notices/useNotices";

function ChatLinks({ connection }) {
  const { t } = useTranslation("chat");
  const navigation = useNavigation();
  const unreadCount = connection.unreadCounts[connection.clientId] ?? 0;
  const failedCount = useFailedCount(connection.id);

  if (unreadCount + failedCount === 0) {
    return null;
  }
  const name = connection.therapistName;
  const openChat = () =>
    navigation.navigate(ROUTES.CHAT, { connectionId: connection.id });

  return (
    <ListGroup>
      {unreadCount > 0 && (
        <ListRow
          icon={MessageCircle}
          label={t("home.unread", { count: unreadCount })}
          description={t("home.from", { name })}
          onPress={openChat}
        />
      )}
      {failedCount > 0 && (
        <ListRow
          isDestructive
          icon={CircleAlert}
          label={t("home.failed", { count: failedCount })}
          description={t("home.to", { name })}
          onPress={openChat}
        />
      )}
    </ListGroup>
  );
}

/**
 * Home's link to each chat that has unread or failed messages, unless the notice
 * of its ending shows them.
 */
export function UnreadMessagesCard() {
  const { data: connections } = useConnections();
  const announcedIds = useNotices()
    .filter(({ kind }) => NOTICE_KINDS[kind] === "treatment")
    .map(({ connectionId }) => connectionId);

  return connections
    .filter(({ id }) => !announcedIds.includes(id))
    .map((connection) => (
      <ChatLinks key={connection.id} connection={connection} />
    ));
}
