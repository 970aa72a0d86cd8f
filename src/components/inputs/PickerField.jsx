import ChevronDown from "lucide-react-native/icons/chevron-down";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "#components/buttons/IconButton";
import { Touchable } from "#components/buttons/Touchable";
import { Icon } from "#components/icons/Icon";
import { Field } from "#components/inputs/Field";
import { getInputStyle } from "#components/inputs/getInputStyle";
import { AppText } from "#components/texts/AppText";
import { CONTROL_HEIGHT, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/**
 * A button, named by `label`, that looks like a field and opens a picker.
 * With `onClear` and a `valueText` it also shows a clear button.
 */
export function PickerField({
  label,
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  error,
  hint,
  isDisabled,
  style,
}) {
  const { t } = useTranslation("common");
  const theme = useTheme();
  const isClearable = Boolean(onClear && valueText);
  const displayText = valueText || placeholder;

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={styles.container}>
        <Touchable
          aria-label={label}
          aria-valuetext={displayText}
          isDisabled={isDisabled}
          onPress={onPress}
          style={[
            styles.button,
            getInputStyle(theme, Boolean(error)),
            isClearable && styles.clearable,
          ]}
        >
          {icon ? <Icon icon={icon} color="primary" /> : null}
          <AppText
            color={valueText ? "text" : "placeholder"}
            style={styles.value}
          >
            {displayText}
          </AppText>
          {isClearable ? null : <Icon icon={ChevronDown} color="inputBorder" />}
        </Touchable>
        {isClearable ? (
          <IconButton
            icon={X}
            label={t("clearField", { label })}
            color="secondaryText"
            isDisabled={isDisabled}
            onPress={onClear}
            style={styles.clearButton}
          />
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  button: { alignItems: "center", flexDirection: "row", gap: spacing.sm },
  clearable: { paddingRight: CONTROL_HEIGHT },
  value: { flex: 1 },
  clearButton: { position: "absolute", right: 2 },
});
