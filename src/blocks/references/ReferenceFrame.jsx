import { StyleSheet, View } from "react-native";

import { Touchable } from "#components/buttons/Touchable";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/** The quotation box of a reference. With `onPress` it is a button. */
export function ReferenceFrame({ icon, label, text, onPress, style }) {
  const { colors } = useTheme();
  const Frame = onPress ? Touchable : View;

  return (
    <Frame
      accessible
      aria-label={`${label}, ${text}`}
      onPress={onPress}
      style={[styles.frame, { backgroundColor: colors.surfaceMuted }, style]}
    >
      <Icon icon={icon} color={onPress ? "primary" : "secondaryText"} />
      <View style={styles.texts}>
        <AppText
          variant="captionStrong"
          color={onPress ? "primary" : "secondaryText"}
        >
          {label}
        </AppText>
        <AppText variant="bodySmall" numberOfLines={2}>
          {text}
        </AppText>
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    borderRadius: radii.md,
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
