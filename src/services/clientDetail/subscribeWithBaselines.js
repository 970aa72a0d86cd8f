import { unionBy } from "es-toolkit";

import { subscribeToQuery } from "#services/firebase/snapshots";

/**
 * Listens to `query`, and to each query in the Map that
 * `getBaselineQueries(documents)` returns. Once each has a snapshot, it calls
 * `onValue({ documents, allDocuments })`. Returns the function that unsubscribes.
 */
export function subscribeWithBaselines(
  { query, getBaselineQueries },
  onValue,
  onError,
) {
  const baselinesByKey = new Map();
  let documents = [];

  function emitIfComplete() {
    const results = [...baselinesByKey.values()].map(({ result }) => result);
    if (!results.includes(null)) {
      const allDocuments = unionBy(documents, results.flat(), ({ id }) => id);
      onValue({ documents, allDocuments });
    }
  }

  function subscribeToBaseline(baselineQuery) {
    const baseline = { result: null };
    baseline.unsubscribe = subscribeToQuery(
      baselineQuery,
      (result) => {
        baseline.result = result;
        emitIfComplete();
      },
      onError,
    );
    return baseline;
  }

  function handleDocuments(newDocuments) {
    documents = newDocuments;
    for (const [key, baselineQuery] of getBaselineQueries(documents)) {
      if (!baselinesByKey.has(key)) {
        baselinesByKey.set(key, subscribeToBaseline(baselineQuery));
      }
    }
    emitIfComplete();
  }

  const unsubscribe = subscribeToQuery(query, handleDocuments, onError);
  return () => {
    unsubscribe();
    baselinesByKey.forEach((baseline) => baseline.unsubscribe());
  };
}
