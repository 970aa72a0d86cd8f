import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useUserServices } from "#hooks/app/useUserServices";
import { selectProfile } from "#services/account/createProfileService";

/** Returns `[profile, updateProfile]`. Both work offline. */
export function useProfile() {
  const { profile } = useUserServices();
  return [useStore(profile.store, useShallow(selectProfile)), profile.update];
}
