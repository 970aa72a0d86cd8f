import { useField } from "@tanstack/react-form";
import { useTranslation } from "react-i18next";

import { ActivitiesField } from "#blocks/activities/ActivitiesField";
import { FeelingsField } from "#blocks/journal/editor/FeelingsField";
import { PrivacyField } from "#blocks/journal/editor/PrivacyField";
import { SaveFooter } from "#blocks/journal/editor/SaveFooter";
import { MoodStepper } from "#components/mood/MoodStepper";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { useCheckInForm } from "#hooks/checkIn/useCheckInForm";
import { useOpenRegistrationEditor } from "#hooks/journal/useOpenRegistrationEditor";

/** Saves the blank registration `original` with a mood, feelings and activities. */
export function CheckInSheet({ original, onClose }) {
  const { t } = useTranslation("checkIn");
  const { openWithFields } = useOpenRegistrationEditor();
  const { form, saveMutation } = useCheckInForm({ original, onSave: onClose });
  const moodField = useField({ form, name: "mood" });
  const mood = Number(moodField.state.value);

  function handleWriteMore() {
    const { feelings, activities, isPrivate } = form.state.values;
    onClose();
    openWithFields({ id: original.id, mood, feelings, activities, isPrivate });
  }

  return (
    <BottomSheet
      isVisible
      title={t("title")}
      onClose={onClose}
      footer={
        <SaveFooter
          form={form}
          mutation={saveMutation}
          secondaryAction={{
            label: t("writeMore"),
            isDisabled: saveMutation.isPending,
            onPress: handleWriteMore,
          }}
        />
      }
    >
      <MoodStepper
        value={mood}
        onChange={(newMood) => moodField.handleChange(String(newMood))}
      />
      <FeelingsField form={form} isCompact />
      <ActivitiesField form={form} isCompact />
      <PrivacyField form={form} original={original} />
    </BottomSheet>
  );
}
