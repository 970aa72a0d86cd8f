import { useMemo } from "react";
import { Keyboard } from "react-native";

import {
  createRegistrationFormSchema,
  getFormValues,
} from "#domain/journal/registrationForm";
import { useClock } from "#hooks/app/useClock";
import { useReportError } from "#hooks/app/useReportError";
import { useDraftForm } from "#hooks/drafts/useDraftForm";
import { useRegistrationLabels } from "#hooks/journal/useRegistrationLabels";
import {
  useDeleteRegistration,
  useSaveRegistration,
} from "#hooks/journal/useRegistrationWrites";
import { getRegistrationDraftKey } from "#services/journal/registrationDrafts";

/**
 * Returns the editor's form, which stores each change as a draft. Once a write
 * is on disk, `onFinish` receives "saved" or "deleted".
 */
export function useRegistrationForm({ original, onFinish }) {
  const reportError = useReportError();
  const getNow = useClock().getInstant;
  const { getFeelingLabel } = useRegistrationLabels();
  const saveMutation = useSaveRegistration(original);
  const deleteMutation = useDeleteRegistration();
  const schema = useMemo(
    () => createRegistrationFormSchema({ original, getNow, getFeelingLabel }),
    [original, getNow, getFeelingLabel],
  );
  const { form, closeDraft } = useDraftForm({
    draftKey: getRegistrationDraftKey(original.id),
    schema,
    defaultValues: getFormValues(original),
    toDraft: (values) => ({ original, values }),
    // Validity depends on the clock, so each press of Save validates again.
    canSubmitWhenInvalid: true,
    onSubmit: handleSubmit,
  });

  function finishEditing(mutation, registration, outcome) {
    // Unlike `onSuccess`, the promise also settles after the editor has closed.
    mutation
      .mutateAsync(registration, { onSuccess: () => onFinish(outcome) })
      .then(closeDraft, (error) => reportError("journal.write", error));
  }

  function handleSubmit(registration) {
    Keyboard.dismiss();
    finishEditing(saveMutation, registration, "saved");
  }

  function deleteOriginal() {
    finishEditing(deleteMutation, original, "deleted");
  }

  return { form, saveMutation, deleteMutation, deleteOriginal };
}
