import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";

import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { ROUTES } from "#constants/routes";
import { useFailedCount } from "#hooks/chat/useOutbox";
import {
  useActiveConnection,
  useUnreadCount,
} from "#hooks/connections/useConnections";

/** Home's link to the chat, while it has unread or failed messages. */
export function UnreadMessagesCard() {
  const { t } = useTranslation("chat");
  const navigation = useNavigation();
  const { connection } = useActiveConnection();
  const unreadCount = useUnreadCount();
  const failedCount = useFailedCount(connection?.id);

  if (!connection || unreadCount + failedCount === 0) {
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
