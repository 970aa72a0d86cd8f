import { createStore, useStore } from "zustand";

import { useAccountState } from "#hooks/account/useAccount";

const SIGNED_OUT_STORE = createStore(() => null);

/** Returns "suspension", "secondFactor" or null. */
export function useRestriction() {
  const { userServices } = useAccountState();
  return useStore(userServices?.restriction.store ?? SIGNED_OUT_STORE);
}
