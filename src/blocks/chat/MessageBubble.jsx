import { StyleSheet, View } from "react-native";

import { MessageAttachment } from "#blocks/chat/MessageAttachment";
import { AppText } from "#components/texts/AppText";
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
        message.attachmentId && styles.withAttachment,
        themedStyle,
      ]}
    >
      {message.attachmentId ? <MessageAttachment message={message} /> : null}
      {message.body ? (
        <AppText
          selectable
          color={isOwn ? "onPrimary" : "text"}
          style={styles.body}
        >
          {message.body}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { borderRadius: radii.lg, maxWidth: "80%", padding: 3 },
  own: { alignSelf: "flex-end", borderBottomRightRadius: spacing.xs },
  received: { alignSelf: "flex-start", borderBottomLeftRadius: spacing.xs },
  withAttachment: { width: 280 },
  body: { paddingHorizontal: 10, paddingVertical: 6 },
});
