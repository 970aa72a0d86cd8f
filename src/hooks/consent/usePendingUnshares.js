import { useContext, useSyncExternalStore } from "react";

import {
  ClientServicesContext,
  useClientServices,
} from "#hooks/app/useClientServices";
import { useUserServices } from "#hooks/app/useUserServices";

export function useIsSharedOnServer(collectionName, id) {
  const collection = useClientServices().collections[collectionName];
  return useSyncExternalStore(collection.subscribe, () =>
    collection.isSharedOnServer(id),
  );
}

/** Returns whether any collection has a pending unshare. False for a therapist. */
export function useHasPendingUnshares() {
  const { queues } = useUserServices();
  const collections = useContext(ClientServicesContext)?.collections ?? {};
  return useSyncExternalStore(queues.subscribe, () =>
    Object.values(collections).some(
      (collection) => collection.getPendingUnshares().length > 0,
    ),
  );
}

/** Counts the records that are private or deleted here, and shared on the server. */
export function usePendingUnshareCount(collectionName) {
  const collection = useClientServices().collections[collectionName];
  return useSyncExternalStore(
    collection.subscribe,
    () => collection.getPendingUnshares().length,
  );
}
