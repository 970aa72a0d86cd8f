import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";

import { PhaseCard } from "#blocks/attempts/PhaseCard";
import { RatingField } from "#blocks/attempts/RatingField";
import { FormTextField } from "#blocks/forms/FormTextField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { KIND_ICONS } from "#blocks/tasks/kindIcons";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { useAnnouncement } from "#components/feedback/useAnnouncement";
import { getTaskKind } from "#domain/tasks/taskKinds";
import { useAttemptForm } from "#hooks/attempts/useAttemptForm";
import { useFormatters } from "#hooks/locale/useFormatters";

/**
 * Edits the outcome of `plannedAttempt`. It omits `expectedRating`, which would
 * anchor the answer. `children` follow its button.
 */
export function OutcomeForm({ item, plannedAttempt, children }) {
  const { t } = useTranslation("attempts");
  const { formatInstant } = useFormatters();
  const { rung, prediction, recordedAt } = plannedAttempt;
  const { form, mutation } = useAttemptForm({
    item,
    status: "done",
    plannedAttempt,
  });
  useAnnouncement(t("afterHint"));

  return (
    <PhaseCard phase="after">
      <Notice
        icon={KIND_ICONS[item.kind]}
        title={rung?.text || prediction || formatInstant(recordedAt)}
        message={t("afterHint")}
      />
      {getTaskKind(item).hasTexts && (
        <FormTextField
          form={form}
          name="outcome"
          label={t("outcomeQuestion")}
          placeholder={t("outcomePlaceholder")}
          multiline
        />
      )}
      <RatingField form={form} name="actualRating" kind={item.kind} />
      <Stack gap="sm">
        <SubmitButton
          form={form}
          mutation={mutation}
          label={t("finish")}
          icon={Check}
        />
        {children}
      </Stack>
    </PhaseCard>
  );
}
