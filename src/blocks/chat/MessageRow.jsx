import { isEqual } from "es-toolkit";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MessageBubble } from "#blocks/chat/MessageBubble";
import { MessageFooter } from "#blocks/chat/MessageFooter";
import { UnsentMessageActions } from "#blocks/chat/UnsentMessageActions";
import { Row } from "#components/containers/Row";
import { AppText } from "#components/texts/AppText";
import { useFormatters } from "#hooks/locale/useFormatters";
import { spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

function Separator({ label, color, lineColor }) {
  const { colors } = useTheme();
  const lineStyle = [styles.line, { backgroundColor: colors[lineColor] }];

  return (
    <Row gap="md" style={styles.separator}>
      <View style={lineStyle} />
      <AppText role="heading" variant="captionStrong" color={color}>
        {label}
      </AppText>
      <View style={lineStyle} />
    </Row>
  );
}

/** One `row` of buildMessageRows. It renders again only if its values change. */
export const MessageRow = memo(function MessageRow({
  row: { message, date, state, isFirstOfDay, isFirstUnread, hasFooter },
  otherName,
  canSend,
  onRemovePress,
}) {
  const { t } = useTranslation("chat");
  const { formatDay } = useFormatters();
  const isUploading = state === "sending" && message.attachmentId !== null;

  return (
    <View style={styles.row}>
      {isFirstOfDay && (
        <Separator
          label={formatDay(date)}
          color="secondaryText"
          lineColor="chipBorder"
        />
      )}
      {isFirstUnread && (
        <Separator
          label={t("newMessages")}
          color="primary"
          lineColor="primary"
        />
      )}
      <MessageBubble message={message} isOwn={state !== "received"} />
      {hasFooter && (
        <MessageFooter
          sentAt={message.sentAt}
          state={state}
          otherName={otherName}
        />
      )}
      {(state === "failed" || isUploading) && (
        <UnsentMessageActions
          message={message}
          canSend={canSend}
          onRemovePress={onRemovePress}
        />
      )}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs },
  separator: { paddingBottom: spacing.md, paddingTop: spacing.xs },
  line: { flex: 1, height: 1 },
});
