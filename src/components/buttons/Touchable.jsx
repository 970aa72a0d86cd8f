import { Pressable, StyleSheet } from "react-native";

import { MIN_TOUCH_TARGET } from "#styles/tokens";

/**
 * The base of every control: a `Pressable` with a role, the minimum touch
 * target, and pressed and disabled styles.
 */
export function Touchable({
  role = "button",
  isDisabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
