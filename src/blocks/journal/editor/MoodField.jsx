import { useField } from "@tanstack/react-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Row } from "#components/containers/Row";
import { AppTextInput } from "#components/inputs/AppTextInput";
import { Field } from "#components/inputs/Field";
import { MoodScale } from "#components/mood/MoodScale";
import { MAX_MOOD, MIN_MOOD } from "#domain/journal/registration";
import { fontFamilies, MIN_TOUCH_TARGET, spacing } from "#styles/tokens";

const MIN_SCALE_WIDTH = 5 * MIN_TOUCH_TARGET + 4 * spacing.sm;
const INPUT_WIDTH = 60;

/** The mood, tapped on the scale or typed beside it. */
export function MoodField({ form }) {
  const { t } = useTranslation("journal");
  const { fontScale } = useWindowDimensions();
  const { state, handleChange } = useField({ form, name: "mood" });
  const [issue] = state.meta.errors;
  const error = issue && t(issue.message);

  return (
    <Field label={t("editor.mood")} error={error}>
      <Row gap="md" wrap>
        <MoodScale
          value={Number(state.value)}
          onChange={(mood) => handleChange(String(mood))}
          style={styles.scale}
        />
        <AppTextInput
          label={t("editor.mood")}
          accessibilityHint={error}
          placeholder={`${MIN_MOOD}–${MAX_MOOD}`}
          value={state.value}
          onChangeText={handleChange}
          hasError={Boolean(error)}
          inputMode="numeric"
          selectTextOnFocus
          containerStyle={{ flexGrow: 1, width: INPUT_WIDTH * fontScale }}
          style={styles.input}
        />
      </Row>
    </Field>
  );
}

// The scale fills the remaining width. On a narrow screen the input wraps below it.
const styles = StyleSheet.create({
  scale: { flexBasis: MIN_SCALE_WIDTH, flexGrow: 100 },
  input: {
    fontFamily: fontFamilies.semibold,
    paddingHorizontal: spacing.xs,
    textAlign: "center",
  },
});
