import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppTextInput } from "#components/inputs/AppTextInput";
import { Field } from "#components/inputs/Field";
import { AppText } from "#components/texts/AppText";

function CharacterCounter({ length, limit }) {
  const { t } = useTranslation("common");
  const isOverLimit = length > limit;

  return (
    <AppText
      aria-label={t("characterCountLabel", { length, limit })}
      variant={isOverLimit ? "captionStrong" : "caption"}
      color={isOverLimit ? "danger" : "secondaryText"}
      style={styles.counter}
    >
      {t("characterCount", { length, limit })}
    </AppText>
  );
}

/**
 * A labelled text input. `characterLimit` shows a counter and never truncates.
 * `ref`, `style` and other props go to `TextInput`; `containerStyle` lays out
 * the whole field.
 */
export function TextField({
  label,
  value,
  error,
  hint,
  multiline = false,
  characterLimit,
  style,
  containerStyle,
  ...inputProps
}) {
  const counter = characterLimit ? (
    <CharacterCounter length={value?.length ?? 0} limit={characterLimit} />
  ) : null;

  return (
    <Field
      label={label}
      error={error}
      hint={hint}
      counter={counter}
      style={containerStyle}
    >
      <AppTextInput
        label={label}
        value={value}
        multiline={multiline}
        hasError={Boolean(error)}
        accessibilityHint={error || hint}
        style={[multiline && styles.multiline, style]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { maxHeight: 240, minHeight: 120 },
  counter: { fontVariant: ["tabular-nums"] },
});
