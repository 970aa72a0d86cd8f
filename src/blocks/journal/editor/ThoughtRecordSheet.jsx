import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "#components/buttons/Button";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { ProgressBar } from "#components/feedback/ProgressBar";
import { useAnnouncement } from "#components/feedback/useAnnouncement";
import { Field } from "#components/inputs/Field";
import { TextField } from "#components/inputs/TextField";
import { MoodScale } from "#components/mood/MoodScale";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { AppText } from "#components/texts/AppText";
import {
  textSchema,
  THOUGHT_RECORD_TEXT_FIELDS,
  thoughtRecordSchema,
} from "#domain/journal/registration";
import { fontFamilies } from "#styles/tokens";

const ANSWER_STEPS = [...THOUGHT_RECORD_TEXT_FIELDS, "moodAfter"];
const SCHEMAS_BY_STEP = { thought: textSchema, ...thoughtRecordSchema.shape };

function TextAnswer({ step, value, onChange, ...fieldProps }) {
  const { t } = useTranslation("journal");
  const { error } = SCHEMAS_BY_STEP[step].safeParse(value);
  return (
    <TextField
      multiline
      value={value}
      onChangeText={onChange}
      error={error && t(error.issues[0].message, { length: value.length })}
      {...fieldProps}
    />
  );
}

/** A second tap on the selected mood clears it. */
function MoodAnswer({ label, hint, value, onChange }) {
  return (
    <Field label={label} hint={hint}>
      <MoodScale
        value={value}
        onChange={(mood) => onChange(mood === value ? null : mood)}
      />
    </Field>
  );
}

/**
 * Asks the thought record's questions about `thought`, one at a time. Each is
 * optional, and each keystroke reaches `onChange`, so closing loses nothing.
 * A blank `thought` is asked for first.
 */
export function ThoughtRecordSheet({
  thought,
  onThoughtChange,
  value,
  onChange,
  onClose,
}) {
  const { t } = useTranslation("journal");
  const [stepIndex, setStepIndex] = useState(0);
  const [steps] = useState(
    thought.trim() ? ANSWER_STEPS : ["thought", ...ANSWER_STEPS],
  );
  const step = steps[stepIndex];
  const isThoughtStep = step === "thought";
  const isLastStep = stepIndex === steps.length - 1;
  const Answer = step === "moodAfter" ? MoodAnswer : TextAnswer;
  const question = t(`thoughtRecord.questions.${step}`);
  const progressLabel = t("thoughtRecord.progress", {
    stepNumber: stepIndex + 1,
    stepCount: steps.length,
  });
  useAnnouncement(question);

  return (
    <BottomSheet isVisible title={question} onClose={onClose}>
      <Stack gap="xs">
        <ProgressBar
          label={progressLabel}
          progress={(stepIndex + 1) / steps.length}
        />
        <AppText variant="caption" color="secondaryText">
          {progressLabel}
        </AppText>
      </Stack>
      {thought.trim() && !isThoughtStep ? (
        <AppText color="secondaryText" numberOfLines={3} style={styles.thought}>
          “{thought.trim()}”
        </AppText>
      ) : null}
      <Answer
        key={step}
        step={step}
        label={t(`thoughtRecord.labels.${step}`)}
        hint={t(`thoughtRecord.hints.${step}`)}
        value={isThoughtStep ? thought : value[step]}
        onChange={
          isThoughtStep
            ? onThoughtChange
            : (answer) => onChange({ ...value, [step]: answer })
        }
      />
      <Row>
        {stepIndex > 0 && (
          <Button
            label={t("thoughtRecord.previous")}
            variant="secondary"
            onPress={() => setStepIndex(stepIndex - 1)}
            style={styles.button}
          />
        )}
        <Button
          label={isLastStep ? t("common:done") : t("thoughtRecord.next")}
          onPress={isLastStep ? onClose : () => setStepIndex(stepIndex + 1)}
          style={styles.button}
        />
      </Row>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  thought: { fontFamily: fontFamilies.italic },
  button: { flex: 1 },
});
