import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ClientCard } from "#blocks/clientDetail/ClientCard";
import { Row } from "#components/containers/Row";
import { CountBadge } from "#components/labels/CountBadge";
import { AppText } from "#components/texts/AppText";
import { ROUTES } from "#constants/routes";
import { toDeviceDate, toDeviceTime } from "#domain/common/calendar";
import { useToday } from "#hooks/app/useClock";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import { useConversationPreview } from "#hooks/chat/useConversationPreview";
import { useFormatters } from "#hooks/locale/useFormatters";

function LastMessageTime({ instant, color }) {
  const { formatShortDay, formatTime } = useFormatters();
  const today = useToday();
  const date = toDeviceDate(instant);

  return (
    <AppText variant="caption" color={color}>
      {date === today
        ? formatTime(toDeviceTime(instant))
        : formatShortDay(date)}
    </AppText>
  );
}

export function ConversationRow({ connection }) {
  const { t } = useTranslation("chat");
  const navigation = useNavigation();
  const { userId } = useCurrentUser();
  const preview = useConversationPreview(connection, userId);
  const name = connection.clientName ?? t("formerClient");
  const unreadCount = connection.unreadCounts[userId] ?? 0;
  const isUnread = unreadCount > 0;

  return (
    <ClientCard
      clientName={connection.clientName}
      accessibilityLabel={t("conversations.chatWith", { name })}
      accessibilityHint={preview.text}
      aria-valuetext={
        isUnread ? t("home.unread", { count: unreadCount }) : undefined
      }
      onPress={() =>
        navigation.navigate(ROUTES.CHAT, { connectionId: connection.id })
      }
    >
      <Row>
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.fill}>
          {name}
        </AppText>
        {connection.lastMessageAt && (
          <LastMessageTime
            instant={connection.lastMessageAt}
            color={isUnread ? "primary" : "secondaryText"}
          />
        )}
      </Row>
      <Row>
        <AppText
          variant={isUnread ? "label" : "bodySmall"}
          color={preview.color ?? (isUnread ? "text" : "secondaryText")}
          numberOfLines={2}
          style={styles.fill}
        >
          {preview.text}
        </AppText>
        <CountBadge count={unreadCount} />
      </Row>
    </ClientCard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
