import { useMutation } from "@tanstack/react-query";

import { availabilityFormSchema } from "#domain/message";
import { useUserServices } from "#hooks/app/useUserServices";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import {
  createAvailabilityNoteQuery,
  saveAvailabilityNote,
} from "#services/chat/availabilityNote";

const DRAFT_KEY = "availabilityNote";

/** Returns a therapist's note: "" if there is none, undefined until known. */
export function useAvailabilityNote(therapistId) {
  const services = useUserServices();
  return useLiveQuery(createAvailabilityNoteQuery(services, therapistId)).data;
}

/** Returns the form of the user's own note. Unsaved text is kept as a draft. */
export function useAvailabilityForm({ savedNote, onSaved }) {
  const services = useUserServices();
  const { drafts } = services;
  const save = useMutation({
    mutationFn: ({ availabilityNote }) =>
      saveAvailabilityNote(services, availabilityNote),
    onSuccess() {
      drafts.removeDraft(DRAFT_KEY);
      onSaved();
    },
  });
  const form = useSchemaForm({
    schema: availabilityFormSchema,
    defaultValues: {
      availabilityNote: drafts.getDraft(DRAFT_KEY) ?? savedNote,
    },
    listeners: {
      onChange: ({ fieldApi: { state } }) =>
        state.value === savedNote
          ? drafts.removeDraft(DRAFT_KEY)
          : drafts.saveDraft(DRAFT_KEY, state.value),
    },
    onSubmit: (values) => save.mutate(values),
  });
  return { form, save };
}
