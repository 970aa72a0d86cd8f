import { useSyncExternalStore } from "react";

import { useAppServices } from "#hooks/app/useAppServices";

export function useIsOnline() {
  const { connectivity } = useAppServices().adapters;
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
