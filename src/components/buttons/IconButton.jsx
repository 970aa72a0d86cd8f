import { StyleSheet } from "react-native";

import {
  buttonVariants,
  getButtonStyle,
} from "#components/buttons/buttonVariants";
import { Touchable } from "#components/buttons/Touchable";
import { Icon } from "#components/icons/Icon";
import { MIN_TOUCH_TARGET, radii } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/**
 * A round icon-only button named by `label`. It takes Button's variants;
 * `color` overrides the icon's theme colour.
 */
export function IconButton({
  icon,
  label,
  variant = "text",
  color,
  isFilled,
  style,
  ...touchableProps
}) {
  const theme = useTheme();

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, getButtonStyle(theme, variant), style]}
      {...touchableProps}
    >
      <Icon
        icon={icon}
        color={color ?? buttonVariants[variant].content}
        isFilled={isFilled}
        size={22}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radii.pill,
    height: MIN_TOUCH_TARGET,
    justifyContent: "center",
    width: MIN_TOUCH_TARGET,
  },
});
