import Phone from "lucide-react-native/icons/phone";
import { StyleSheet, View } from "react-native";

import {
  buttonVariants,
  getButtonStyle,
} from "#components/buttons/buttonVariants";
import { Touchable } from "#components/buttons/Touchable";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/**
 * A large button that shows `phoneNumber`, because a tablet cannot dial.
 * `variant` is primary, secondary or danger.
 */
export function CallButton({
  title,
  phoneNumber,
  description,
  onPress,
  variant = "primary",
}) {
  const theme = useTheme();
  const { background, content } = buttonVariants[variant];

  return (
    <Touchable
      isCrisisHelp
      aria-label={`${title}, ${phoneNumber}`}
      accessibilityHint={description}
      onPress={onPress}
      style={[styles.button, getButtonStyle(theme, variant)]}
    >
      <Icon
        icon={Phone}
        color={background}
        size={22}
        isFilled
        strokeWidth={0}
        style={[styles.icon, { backgroundColor: theme.colors[content] }]}
      />
      <View style={styles.texts}>
        <AppText variant="label" color={content}>
          {title}
        </AppText>
        <AppText variant="heading" role="none" color={content}>
          {phoneNumber}
        </AppText>
        {description ? (
          <AppText variant="caption" color={content}>
            {description}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radii.lg,
    flexDirection: "row",
    gap: spacing.lg,
    padding: spacing.lg,
  },
  icon: { borderRadius: radii.pill, padding: spacing.md },
  texts: { flex: 1 },
});
