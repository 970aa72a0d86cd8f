import {
  createRegistrationFormSchema,
  getFormValues,
} from "#domain/journal/registrationForm";
import { useClock } from "#hooks/app/useClock";
import { useHaptics } from "#hooks/app/useHaptics";
import { useReportError } from "#hooks/app/useReportError";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";
import { useRegistrationLabels } from "#hooks/journal/useRegistrationLabels";
import { useSaveRegistration } from "#hooks/journal/useRegistrationWrites";

/** Returns the editor's form for a check-in. It has no typed text, so no draft. */
export function useCheckInForm({ original, onSave }) {
  const getNow = useClock().getInstant;
  const playHaptic = useHaptics();
  const reportError = useReportError();
  const { getFeelingLabel } = useRegistrationLabels();
  const saveMutation = useSaveRegistration(original);
  const form = useSchemaForm({
    schema: createRegistrationFormSchema({ original, getNow, getFeelingLabel }),
    defaultValues: getFormValues(original),
    canSubmitWhenInvalid: true,
    onSubmit: (registration) =>
      saveMutation.mutate(registration, {
        onSuccess() {
          playHaptic();
          onSave();
        },
        onError: (error) => reportError("journal.write", error),
      }),
  });
  return { form, saveMutation };
}
