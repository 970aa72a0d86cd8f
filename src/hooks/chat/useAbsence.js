import { useMutation } from "@tanstack/react-query";

import { createAbsenceSchema, toAbsenceValues } from "#domain/chat/absence";
import { useToday } from "#hooks/app/useClock";
import { useUserServices } from "#hooks/app/useUserServices";
import { useCrisisCountry } from "#hooks/crisis/useCrisisCountry";
import { useDraftForm } from "#hooks/drafts/useDraftForm";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { createAbsenceQuery, saveAbsence } from "#services/chat/absence";

/** Returns a therapist's last Absence: null if there is none, undefined until known. */
export function useAbsence(therapistId) {
  return useLiveQuery(createAbsenceQuery(useUserServices(), therapistId)).data;
}

/** Returns the form of the user's own absence. `mutation.mutate(null)` removes it. */
export function useAbsenceForm({ savedAbsence, onSaved }) {
  const services = useUserServices();
  const today = useToday();
  const { dialingCountry } = useCrisisCountry();
  const mutation = useMutation({
    mutationFn: (absence) => saveAbsence(services, absence),
    onSuccess() {
      closeDraft();
      onSaved();
    },
  });
  const { form, closeDraft } = useDraftForm({
    draftKey: "absence",
    schema: createAbsenceSchema({ today, countryCode: dialingCountry }),
    defaultValues: toAbsenceValues(savedAbsence, today),
    onSubmit: (absence) => mutation.mutate(absence),
  });
  return { form, mutation };
}
