import { createStore, useStore } from "zustand";

import { useAccountState } from "#hooks/account/useAccount";
import { selectProfile } from "#services/account/createProfileService";

const SIGNED_OUT_STORE = createStore(() => ({}));

/** Returns the profile's field `name`, or undefined while nobody is signed in. */
export function useProfileValue(name) {
  const { userServices } = useAccountState();
  return useStore(
    userServices?.profile.store ?? SIGNED_OUT_STORE,
    (state) => selectProfile(state)[name],
  );
}
