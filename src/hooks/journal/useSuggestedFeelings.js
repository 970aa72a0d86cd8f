import { useMemo } from "react";
import { useStore } from "zustand";

import { suggestFeelings } from "#domain/feelings";
import { useUserServices } from "#hooks/app/useUserServices";

/**
 * Returns the feelings to offer, most used first. They are ranked once the
 * journal has loaded, and not again: no chip moves at a sync or a save.
 */
export function useSuggestedFeelings() {
  const { store, getRecords } = useUserServices().collections.registrations;
  const isLoading = useStore(store, ({ status }) => status === "loading");
  return useMemo(
    () => suggestFeelings(isLoading ? [] : getRecords()),
    [isLoading, getRecords],
  );
}
