import { useTranslation } from "react-i18next";

import { FormTextField } from "#blocks/forms/FormTextField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { createActivityFormSchema } from "#domain/activities/activities";
import {
  useActivities,
  useSaveActivity,
} from "#hooks/activities/useActivities";
import { useActivityLabels } from "#hooks/activities/useActivityLabels";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";

/** Renames `activity`, or without it adds one. `onSave` gets the stored record. */
export function ActivityNameSheet({ activity, onSave, onClose }) {
  const { t } = useTranslation("activities");
  const { data: activities } = useActivities();
  const { getActivityLabel } = useActivityLabels();
  const saveMutation = useSaveActivity();
  const takenLabels = activities
    .filter(({ id }) => id !== activity?.id)
    .map(({ id }) => getActivityLabel(id));
  const form = useSchemaForm({
    schema: createActivityFormSchema(takenLabels),
    defaultValues: { name: activity?.name ?? "" },
    onSubmit: (changes) =>
      saveMutation.mutate({ activity, changes }, { onSuccess: handleSuccess }),
  });

  function handleSuccess(savedActivity) {
    onSave?.(savedActivity);
    onClose();
  }

  return (
    <BottomSheet
      isVisible
      title={activity ? t("renameTitle") : t("add")}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        label={t("name")}
        hint={activity ? t("renameHint") : t("sharingHint")}
        returnKeyType="done"
        onSubmitEditing={() => form.handleSubmit()}
        autoFocus
      />
      <SubmitButton form={form} mutation={saveMutation} label={t("save")} />
    </BottomSheet>
  );
}
