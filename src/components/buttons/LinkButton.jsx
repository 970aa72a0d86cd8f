import { StyleSheet } from "react-native";

import { Touchable } from "#components/buttons/Touchable";
import { AppText } from "#components/texts/AppText";

/** A compact text action without side padding, so it aligns with nearby text. */
export function LinkButton({
  label,
  onPress,
  color = "primary",
  accessibilityLabel,
  style,
}) {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <AppText variant="labelStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: "center" },
});
