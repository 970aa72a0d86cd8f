import { StyleSheet, View } from "react-native";

import { Touchable } from "#components/buttons/Touchable";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/**
 * A padded surface. With `onPress` the whole card is one button, so it must
 * contain no other control.
 */
export function Card({ onPress, accessibilityLabel, style, ...viewProps }) {
  const { colors, borderWidth, shadows } = useTheme();
  const cardStyle = [
    styles.card,
    {
      backgroundColor: colors.surface,
      borderColor: colors.surfaceBorder,
      borderWidth,
      boxShadow: shadows.card,
    },
    style,
  ];

  if (!onPress) {
    return (
      <View aria-label={accessibilityLabel} style={cardStyle} {...viewProps} />
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={cardStyle}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, padding: spacing.lg },
});
