import { mapValues } from "es-toolkit";
import { getDocsFromServer, onSnapshot, Timestamp } from "firebase/firestore";

import { runWithDeadline } from "#services/firebase/deadline";

/** Returns a document's data with each Timestamp as an ISO string. */
function convertDocument(snapshot) {
  return mapValues(snapshot.data({ serverTimestamps: "estimate" }), (value) =>
    value instanceof Timestamp ? value.toDate().toISOString() : value,
  );
}

/** Resolves with the documents that the server has for `query`. */
export async function fetchQueryFromServer(
  { timeouts },
  query,
  { signal } = {},
) {
  const { docs } = await runWithDeadline(() => getDocsFromServer(query), {
    timeouts,
    signal,
  });
  return docs.map(convertDocument);
}

function subscribeToSnapshots(
  source,
  { isEmpty, convertSnapshot },
  onValue,
  onError,
) {
  let hasValue = false;
  function handleSnapshot(snapshot) {
    // Until the server has answered, a snapshot from the cache holds only what
    // other listeners have loaded, and an empty one means "unreachable".
    if (hasValue || !snapshot.metadata.fromCache) {
      hasValue = true;
      onValue(convertSnapshot(snapshot));
    } else if (isEmpty(snapshot)) {
      onError({ code: "unavailable" });
    }
  }
  const options = { includeMetadataChanges: true };
  return onSnapshot(source, options, handleSnapshot, onError);
}

/** Calls `onValue` with the query's documents. Returns the unsubscribe function. */
export function subscribeToQuery(query, onValue, onError) {
  const reader = {
    isEmpty: (snapshot) => snapshot.empty,
    convertSnapshot: (snapshot) => snapshot.docs.map(convertDocument),
  };
  return subscribeToSnapshots(query, reader, onValue, onError);
}

/** Calls `onValue` with the document, or with null if it does not exist. */
export function subscribeToDocument(reference, onValue, onError) {
  const reader = {
    isEmpty: (snapshot) => !snapshot.exists(),
    convertSnapshot: (snapshot) =>
      snapshot.exists() ? convertDocument(snapshot) : null,
  };
  return subscribeToSnapshots(reference, reader, onValue, onError);
}
