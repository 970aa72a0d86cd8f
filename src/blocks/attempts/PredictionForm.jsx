import { useTranslation } from "react-i18next";

import { FeedbackNote } from "#blocks/attempts/FeedbackNote";
import { PhaseCard } from "#blocks/attempts/PhaseCard";
import { RatingField } from "#blocks/attempts/RatingField";
import { RungPicker } from "#blocks/attempts/RungPicker";
import { FormTextField } from "#blocks/forms/FormTextField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";
import {
  getDefaultRung,
  getFeedback,
  summarizeRungs,
} from "#domain/attempts/results";
import { getTaskKind } from "#domain/tasks/taskKinds";
import { useAttemptForm } from "#hooks/attempts/useAttemptForm";

/** Edits the prediction of an attempt. `children` follow its button. */
export function PredictionForm({ item, attempts, onSaved, children }) {
  const { t } = useTranslation("attempts");
  const { hasRungs, hasTexts } = getTaskKind(item);
  const feedback = getFeedback(attempts, item.kind);
  const { form, mutation } = useAttemptForm({
    item,
    status: "planned",
    initialRung: hasRungs ? getDefaultRung(item.steps, attempts) : null,
    onSaved,
  });

  return (
    <PhaseCard phase="before">
      {feedback?.trend === "better" && (
        <FeedbackNote feedback={feedback} kind={item.kind} />
      )}
      {hasRungs && (
        <form.Field name="rung">
          {({ state, handleChange }) => (
            <RungPicker
              rungs={summarizeRungs(item.steps, attempts)}
              value={state.value}
              onChange={handleChange}
            />
          )}
        </form.Field>
      )}
      {hasTexts && (
        <FormTextField
          form={form}
          name="prediction"
          label={t("predictionQuestion")}
          placeholder={t("predictionPlaceholder")}
          multiline
        />
      )}
      <RatingField form={form} name="expectedRating" kind={item.kind} />
      <Stack gap="sm">
        <AppText variant="bodySmall" color="secondaryText">
          {t("beforeHint")}
        </AppText>
        <SubmitButton form={form} mutation={mutation} label={t("start")} />
        {children}
      </Stack>
    </PhaseCard>
  );
}
