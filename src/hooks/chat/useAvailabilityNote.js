import { useMutation } from "@tanstack/react-query";

import { availabilityFormSchema } from "#domain/chat/message";
import { useUserServices } from "#hooks/app/useUserServices";
import { useDraftForm } from "#hooks/drafts/useDraftForm";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import {
  createAvailabilityNoteQuery,
  saveAvailabilityNote,
} from "#services/chat/availabilityNote";

/** Returns a therapist's note: "" if there is none, undefined until known. */
export function useAvailabilityNote(therapistId) {
  const services = useUserServices();
  return useLiveQuery(createAvailabilityNoteQuery(services, therapistId)).data;
}

/** Returns the form of the user's own note. Unsaved text is kept as a draft. */
export function useAvailabilityForm({ savedNote, onSaved }) {
  const services = useUserServices();
  const saveMutation = useMutation({
    mutationFn: ({ availabilityNote }) =>
      saveAvailabilityNote(services, availabilityNote),
    onSuccess() {
      closeDraft();
      onSaved();
    },
  });
  const { form, closeDraft } = useDraftForm({
    draftKey: "availabilityNote",
    schema: availabilityFormSchema,
    defaultValues: { availabilityNote: savedNote },
    onSubmit: (values) => saveMutation.mutate(values),
  });
  return { form, saveMutation };
}
