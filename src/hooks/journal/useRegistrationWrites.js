import { useMutation } from "@tanstack/react-query";

import { useClientServices } from "#hooks/app/useClientServices";

/** `original` is the registration as its editor opened it. */
export function useSaveRegistration(original) {
  const { registrations } = useClientServices().collections;
  const base = original?.revision === undefined ? undefined : original;
  return useMutation({
    mutationFn: (registration) => registrations.save(registration, { base }),
  });
}

/** `revision` is the one that the user saw, so a later edit survives. */
export function useDeleteRegistration() {
  const { registrations } = useClientServices().collections;
  return useMutation({
    mutationFn: ({ id, revision }) => registrations.remove(id, { revision }),
  });
}

/** Queues a registration whose sync failed, by id, for another push. */
export function useRetryRegistrationSync() {
  const { registrations } = useClientServices().collections;
  return useMutation({ mutationFn: (id) => registrations.retry(id) });
}
