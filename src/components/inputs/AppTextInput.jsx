import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { Icon } from "#components/icons/Icon";
import { getInputStyle } from "#components/inputs/getInputStyle";
import { CONTROL_HEIGHT, spacing, typography } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/**
 * A themed `TextInput` with a focus ring and no visible label. `icon` leads
 * the text, and `accessory` is a button at its end.
 */
export function AppTextInput({
  label,
  icon,
  accessory,
  hasError = false,
  onFocus,
  onBlur,
  style,
  containerStyle,
  ...inputProps
}) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = hasError ? theme.colors.danger : theme.colors.primary;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.container, containerStyle]}>
      <TextInput
        aria-label={label}
        cursorColor={theme.colors.primary}
        keyboardAppearance={theme.isDark ? "dark" : "light"}
        placeholderTextColor={theme.colors.placeholder}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          getInputStyle(theme, hasError),
          { color: theme.colors.text },
          inputProps.multiline && styles.multiline,
          icon && styles.withIcon,
          accessory && styles.withAccessory,
          isFocused && [
            styles.focused,
            { borderColor: focusColor, outlineColor: focusColor },
          ],
          style,
        ]}
        {...inputProps}
      />
      {icon ? (
        <Icon icon={icon} color="secondaryText" style={styles.icon} />
      ) : null}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  // A line height shifts the text of a single-line input off centre on iOS.
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: {
    lineHeight: typography.body.lineHeight,
    textAlignVertical: "top",
  },
  focused: { outlineStyle: "solid", outlineWidth: 1 },
  withIcon: { paddingLeft: 40 },
  withAccessory: { paddingRight: CONTROL_HEIGHT },
  icon: { left: spacing.md, pointerEvents: "none", position: "absolute" },
  accessory: { position: "absolute", right: 2 },
});
