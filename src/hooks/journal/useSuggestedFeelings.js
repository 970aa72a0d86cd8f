import { useMemo } from "react";

import { suggestFeelings } from "#domain/journal/feelings";
import { useRegistrationsSnapshot } from "#hooks/journal/useRegistrationsSnapshot";

/** Returns the feelings to offer at `mood`, which may be undefined. */
export function useSuggestedFeelings(mood) {
  const registrations = useRegistrationsSnapshot();
  return useMemo(
    () => suggestFeelings(registrations, mood),
    [registrations, mood],
  );
}
