import { ActivityIndicator, StyleSheet } from "react-native";

import {
  buttonVariants,
  getButtonStyle,
} from "#components/buttons/buttonVariants";
import { Touchable } from "#components/buttons/Touchable";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { CONTROL_HEIGHT, radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/**
 * `variant` is primary, secondary, text, danger or dangerText. While `isBusy`
 * the button shows progress and ignores presses.
 */
export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}) {
  const theme = useTheme();
  const { content } = buttonVariants[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, getButtonStyle(theme, variant), style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={theme.colors[content]} />
      ) : null}
      {icon && !isBusy ? <Icon icon={icon} color={content} /> : null}
      <AppText
        variant="bodyStrong"
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radii.md,
    flexDirection: "row",
    gap: spacing.sm,
    justifyContent: "center",
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
});
