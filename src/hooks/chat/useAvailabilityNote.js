import { useMutation } from "@tanstack/react-query";

import { useUserServices } from "#hooks/app/useUserServices";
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

export function useSaveAvailabilityNote({ onSuccess }) {
  const services = useUserServices();
  return useMutation({
    mutationFn: ({ availabilityNote }) =>
      saveAvailabilityNote(services, availabilityNote),
    onSuccess,
  });
}
