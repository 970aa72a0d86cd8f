import { useMutation } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { useUserServices } from "#hooks/app/useUserServices";
import {
  countPendingUnshares,
  deleteRegistration,
  isSharedOnServer,
  saveRegistration,
} from "#services/journal/registrationWrites";

export function useSaveRegistration() {
  const services = useUserServices();
  return useMutation({
    mutationFn: (registration) => saveRegistration(services, registration),
  });
}

export function useDeleteRegistration() {
  const services = useUserServices();
  return useMutation({
    mutationFn: (registration) => deleteRegistration(services, registration),
  });
}

/** Queues a registration whose sync failed, by id, for another push. */
export function useRetryRegistrationSync() {
  const { registrations } = useUserServices().collections;
  return useMutation({ mutationFn: (id) => registrations.retry(id) });
}

export function useIsSharedOnServer(registrationId) {
  const services = useUserServices();
  return useSyncExternalStore(
    services.collections.registrations.subscribe,
    () => isSharedOnServer(services, registrationId),
  );
}

/** Counts what is private or deleted here, but still shared on the server. */
export function usePendingUnshareCount() {
  const services = useUserServices();
  return useSyncExternalStore(
    services.collections.registrations.subscribe,
    () => countPendingUnshares(services),
  );
}
