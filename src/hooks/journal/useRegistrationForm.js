import { useNavigation } from "@react-navigation/native";
import { noop } from "es-toolkit";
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

  function finishEditing(mutation, registration, outcome) {
    // Unlike `onSuccess`, the promise also settles after the editor has closed.
    mutation
      .mutateAsync(registration, { onSuccess: () => onFinish(outcome) })
      .then(() => removeDraft(services, original.id), noop);
  }

  function handleChange({ formApi }) {
    // A keyboard can commit a correction while the finished editor slides away.
    if (navigation.isFocused()) {
      storeDraft(services, { original, values: formApi.state.values });
    }
  }

  function handleSubmit(registration) {
    Keyboard.dismiss();
    finishEditing(saveMutation, registration, "saved");
  }

  function deleteOriginal() {
    finishEditing(deleteMutation, original, "deleted");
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
