import { useFocusEffect } from "@react-navigation/native";
import { memoize } from "es-toolkit";
import { useCallback, useDeferredValue, useMemo, useState } from "react";

import { omitConflictCopies } from "#domain/conflicts/conflictCopies";
import { useCollection } from "#hooks/collections/useCollection";

// All callers share one pass over the journal for each change.
const getCountedRegistrations = memoize(omitConflictCopies, {
  cache: new WeakMap(),
});

/**
 * Returns the client's registrations, in no particular order. An empty array
 * means an empty journal only if `isComplete`. The result does not change while
 * the calling screen is unfocused, so a save recomputes nothing on hidden
 * screens. Only a caller that computes no figure may `includeConflictCopies`.
 */
export function useRegistrations({ includeConflictCopies = false } = {}) {
  const { data, status, retry, isComplete } = useCollection("registrations");
  const latest = useMemo(
    () => ({ data, status, retry, isComplete }),
    [data, status, retry, isComplete],
  );
  const [result, setResult] = useState(latest);
  // Unlike useIsFocused, this renders nothing when only the focus changes.
  useFocusEffect(useCallback(() => setResult(latest), [latest]));
  // Deferred, so that the editor closes before the screen beneath it recomputes.
  const journal = useDeferredValue(result);
  return useMemo(
    () =>
      includeConflictCopies
        ? journal
        : { ...journal, data: getCountedRegistrations(journal.data) },
    [journal, includeConflictCopies],
  );
}
