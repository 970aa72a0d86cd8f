import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { Keyboard } from "react-native";

import { createRegistrationFormSchema } from "#domain/registrationForm";
import { useUserServices } from "#hooks/app/useUserServices";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";
import { useRegistrationLabels } from "#hooks/journal/useRegistrationLabels";
import {
  useDeleteRegistration,
  useSaveRegistration,
} from "#hooks/journal/useRegistrationWrites";
import { removeDraft, storeDraft } from "#services/journal/registrationDrafts";

const getNow = () => new Date().toISOString();

/**
 * Returns the editor's form, which stores each change as a draft. Once a write
 * is on disk, `onFinish` receives "saved" or "deleted".
 */
export function useRegistrationForm({ draft, onFinish }) {
  const services = useUserServices();
  const navigation = useNavigation();
  const { getFeelingLabel } = useRegistrationLabels();
  const saveMutation = useSaveRegistration();
  const deleteMutation = useDeleteRegistration();
  const { original } = draft;
  const schema = useMemo(
    () => createRegistrationFormSchema({ original, getNow, getFeelingLabel }),
    [original, getFeelingLabel],
  );

  function finishEditing(outcome) {
    removeDraft(services, original.id);
    onFinish(outcome);
  }

  function handleChange({ formApi }) {
    // A keyboard can commit a correction while the finished editor slides away.
    if (navigation.isFocused()) {
      storeDraft(services, { original, values: formApi.state.values });
    }
  }

  function handleSubmit(registration) {
    Keyboard.dismiss();
    saveMutation.mutate(registration, {
      onSuccess: () => finishEditing("saved"),
    });
  }

  function deleteOriginal() {
    deleteMutation.mutate(original, {
      onSuccess: () => finishEditing("deleted"),
    });
  }

  const form = useSchemaForm({
    schema,
    defaultValues: draft.values,
    // Validity depends on the clock, so each press of Save validates again.
    canSubmitWhenInvalid: true,
    listeners: { onChange: handleChange },
    onSubmit: handleSubmit,
  });

  return { form, saveMutation, deleteMutation, deleteOriginal };
}
