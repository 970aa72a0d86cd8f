import { Pressable, StyleSheet } from "react-native";

import { useTapGuard } from "#components/buttons/TapGuard";
import { MIN_TOUCH_TARGET } from "#styles/tokens";

/**
 * The base of every control: a `Pressable` with a role, the minimum touch
 * target, pressed and disabled styles, and the double-tap guard, which exempts
 * a control with `isCrisisHelp`.
 */
export function Touchable({
  role = "button",
  isDisabled = false,
  isCrisisHelp = false,
  onPress,
  style,
  ...pressableProps
}) {
  const { isBlocked } = useTapGuard();

  function handlePress(event) {
    if (!isBlocked({ isCrisisHelp })) {
      onPress?.(event);
    }
  }

  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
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
