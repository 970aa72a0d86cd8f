import { pick } from "es-toolkit";
import { doc } from "firebase/firestore";

import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";
import { fetchSharedRecords } from "#services/clientDetail/fetchSharedRecords";
import { subscribeToDocument } from "#services/firebase/snapshots";

async function fetchBulkRecords(
  services,
  collectionName,
  criteria,
  { version, signal },
) {
  const { bulkFields } = COLLECTION_DEFINITIONS[collectionName].therapistRead;
  const result = await fetchSharedRecords(services, collectionName, criteria, {
    // A record above the version can be unshared again without changing it.
    maxRevision: version?.revision,
    signal,
  });
  const records = result.records.map((record) => pick(record, bulkFields));
  return { ...result, records, criteria };
}

/**
 * Returns a live query of the shared records, without their texts. It listens
 * only to the client's unshare signal, and then drops the records and reads them
 * again. Any other change, and an unshare by release 1.0.0, arrives through a
 * trigger as a new `version`, from the connection's summary.
 */
export function createBulkRecordsQuery(
  services,
  collectionName,
  criteria,
  version,
) {
  const signalPath = `users/${criteria.clientId}/unshareSignals/${collectionName}`;

  function subscribe(onValue, onError) {
    let request = null;

    function startRequest(unshareId) {
      const controller = new AbortController();
      const { signal } = controller;
      request = { unshareId, controller };
      fetchBulkRecords(services, collectionName, criteria, {
        version,
        signal,
      }).then(
        (result) => signal.aborted || onValue(result),
        // "unavailable" implies an automatic retry, which only a listener
        // performs.
        ({ code }) =>
          signal.aborted || onError(code === "unavailable" ? {} : { code }),
      );
    }

    function handleUnshareSignal(unshare) {
      if (!request) {
        startRequest(unshare?.id);
      } else if (request.unshareId !== unshare?.id) {
        request.controller.abort();
        onValue(undefined);
        startRequest(unshare?.id);
      }
    }

    const unsubscribe = subscribeToDocument(
      doc(services.firestore, signalPath),
      handleUnshareSignal,
      onError,
    );
    return () => {
      unsubscribe();
      request?.controller.abort();
    };
  }

  return {
    queryKey: ["bulkRecords", collectionName, criteria, version],
    isPersisted: false,
    subscribe,
  };
}
