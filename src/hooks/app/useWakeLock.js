import { useEffect } from "react";

import { useAppServices } from "#hooks/app/useAppServices";

/** Keeps the screen on while `isEnabled`. */
export function useWakeLock(isEnabled) {
  const { wakeLock, reportError } = useAppServices().adapters;
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    wakeLock.acquire().catch((error) => reportError("wakeLock.acquire", error));
    return () => {
      wakeLock
        .release()
        .catch((error) => reportError("wakeLock.release", error));
    };
  }, [isEnabled, wakeLock, reportError]);
}
