import { useStore } from "zustand";

import { useAppServices } from "#hooks/app/useAppServices";
import { useIsOnline } from "#hooks/app/useIsOnline";

/** Returns `{ config, isUpdateRequired }`. `config` is the last copy of `config/app`. */
export function useAppConfig() {
  return useStore(useAppServices().appConfig.store);
}

/** Returns false while offline, and in an app below the minimum version. */
export function useCanSync() {
  const { isUpdateRequired } = useAppConfig();
  return useIsOnline() && !isUpdateRequired;
}
