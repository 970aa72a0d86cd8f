import { useStore } from "zustand";

import { useUserServices } from "#hooks/app/useUserServices";

/** Returns the draft under `key`, or undefined. */
export function useDraft(key) {
  const { drafts } = useUserServices();
  return useStore(drafts.store, (draftsByKey) => draftsByKey[key]);
}

/** Returns whether the newest drafts are in memory only. */
export function useHasDraftWriteFailed() {
  const { drafts } = useUserServices();
  return useStore(drafts.writeStore, ({ hasFailed }) => hasFailed);
}
