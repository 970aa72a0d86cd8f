import { useCallback } from "react";

import { useAppServices } from "#hooks/app/useAppServices";

/** Returns a stable function that plays a light haptic, and never throws. */
export function useHaptics() {
  const { haptics, reportError } = useAppServices().adapters;
  return useCallback(() => {
    haptics
      .playLightImpact()
      .catch((error) => reportError("haptics.play", error));
  }, [haptics, reportError]);
}
