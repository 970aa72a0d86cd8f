import { mapValues } from "es-toolkit";
import { onSnapshot, Timestamp } from "firebase/firestore";

/** Returns a document's data with each Timestamp as an ISO string. */
export function convertDocument(snapshot) {
  return mapValues(snapshot.data({ serverTimestamps: "estimate" }), (value) =>
    value instanceof Timestamp ? value.toDate().toISOString() : value,
  );
}

function subscribeToSnapshots(source, { isEmpty, convert }, onValue, onError) {
  let hasValue = false;
  function handleSnapshot(snapshot) {
    // At first, an empty snapshot from the cache means "unreachable", not "no
    // data". After a value, it means that the last document was removed.
    if (!hasValue && snapshot.metadata.fromCache && isEmpty(snapshot)) {
      onError({ code: "unavailable" });
    } else {
      hasValue = true;
      onValue(convert(snapshot));
    }
  }
  const options = { includeMetadataChanges: true };
  return onSnapshot(source, options, handleSnapshot, onError);
}

/** Calls `onValue` with the query's documents. Returns the unsubscribe function. */
export function subscribeToQuery(query, onValue, onError) {
  const reader = {
    isEmpty: (snapshot) => snapshot.empty,
    convert: (snapshot) => snapshot.docs.map(convertDocument),
  };
  return subscribeToSnapshots(query, reader, onValue, onError);
}

/** Calls `onValue` with the document, or with null if it does not exist. */
export function subscribeToDocument(reference, onValue, onError) {
  const reader = {
    isEmpty: (snapshot) => !snapshot.exists(),
    convert: (snapshot) =>
      snapshot.exists() ? convertDocument(snapshot) : null,
  };
  return subscribeToSnapshots(reference, reader, onValue, onError);
}
