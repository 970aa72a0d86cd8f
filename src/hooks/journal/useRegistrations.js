import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, useState } from "react";
import { shallow } from "zustand/shallow";

import { useUserServices } from "#hooks/app/useUserServices";
import { useRecords } from "#hooks/collections/useRecords";
import { useSyncProgress } from "#hooks/collections/useSyncProgress";

/**
 * Returns the client's registrations, in no particular order. An empty array
 * means an empty journal only if `isComplete`. The result does not change while
 * the calling screen is unfocused, so a save recomputes nothing on hidden
 * screens.
 */
export function useRegistrations() {
  const collection = useUserServices().collections.registrations;
  const { status, records, reload } = useRecords(collection);
  const { hasCompletedFirstPull } = useSyncProgress(collection);
  const isFocused = useIsFocused();
  const latest = {
    registrations: records,
    status,
    isComplete: status === "ready" && hasCompletedFirstPull,
    reload,
  };
  const [result, setResult] = useState(latest);

  if (isFocused && !shallow(result, latest)) {
    setResult(latest);
  }
  // Deferred, so that the editor closes before the screen beneath it recomputes.
  return useDeferredValue(result);
}
