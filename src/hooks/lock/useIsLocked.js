import { createStore, useStore } from "zustand";

import { useUserServices } from "#hooks/app/useUserServices";
import { useAccountState } from "#hooks/account/useAccount";

const SIGNED_OUT_STORE = createStore(() => ({ isLocked: false }));

/** Returns whether the app lock hides the user's content. False if signed out. */
export function useIsLocked() {
  const { userServices } = useAccountState();
  // A screen that is closing after a sign-out keeps the lock of its own user.
  const appLock = (useUserServices() ?? userServices)?.appLock;
  return useStore(
    appLock?.store ?? SIGNED_OUT_STORE,
    (state) => state.isLocked,
  );
}
