import { useMemo } from "react";
import { useStore } from "zustand";

import { omitConflictCopies } from "#domain/conflicts/conflictCopies";
import { useClientServices } from "#hooks/app/useClientServices";

/**
 * Returns the registrations as they were once the journal had loaded, so that
 * no chip that is ranked by them moves at a sync or a save.
 */
export function useRegistrationsSnapshot() {
  const { store, getRecords } = useClientServices().collections.registrations;
  const isLoading = useStore(store, ({ status }) => status === "loading");
  return useMemo(
    () => (isLoading ? [] : omitConflictCopies(getRecords())),
    [isLoading, getRecords],
  );
}
