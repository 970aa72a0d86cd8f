import { StyleSheet, View } from "react-native";

import { MessageAttachment } from "#blocks/chat/MessageAttachment";
import { MessageText } from "#blocks/chat/MessageText";
import { ReferenceSummary } from "#blocks/references/ReferenceSummary";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

export function MessageBubble({ message, isOwn }) {
  const { colors, borderWidth } = useTheme();
  const themedStyle = {
    backgroundColor: isOwn ? colors.primary : colors.surface,
    borderColor: isOwn ? colors.primary : colors.surfaceBorder,
    borderWidth,
  };

  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.received,
        (message.attachmentId || message.reference) && styles.wide,
        themedStyle,
      ]}
    >
      {message.reference && (
        <ReferenceSummary
          connectionId={message.connectionId}
          reference={message.reference}
        />
      )}
      {message.attachmentId ? <MessageAttachment message={message} /> : null}
      {message.body ? <MessageText body={message.body} isOwn={isOwn} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { borderRadius: radii.lg, maxWidth: "80%", padding: 3 },
  own: { alignSelf: "flex-end", borderBottomRightRadius: spacing.xs },
  received: { alignSelf: "flex-start", borderBottomLeftRadius: spacing.xs },
  wide: { width: 280 },
});
