import { randomUUID } from "node:crypto";

const SERVER_DEVICE_ID = "server";
export const MAX_SAVE_ID_COUNT = 20;

/**
 * Reads the sync counter of a collection under `users/{uid}`, and returns
 * writers that give each document the next revision, so that devices pull it.
 * Call it before the transaction's first write.
 */
export async function openSyncedCollection(transaction, collectionRef) {
  const counterRef = collectionRef.parent
    .collection("syncCounters")
    .doc(collectionRef.id);
  let revision = (await transaction.get(counterRef)).get("revision") ?? 0;

  function writeDocument(snapshot, fields) {
    const saveIds = [...(snapshot.get("saveIds") ?? []), randomUUID()];
    revision += 1;
    transaction.set(counterRef, { revision });
    transaction.set(snapshot.ref, {
      ...fields,
      id: snapshot.id,
      revision,
      deviceId: SERVER_DEVICE_ID,
      saveIds: saveIds.slice(-MAX_SAVE_ID_COUNT),
    });
  }

  return {
    writeRecord: (snapshot, fields) =>
      writeDocument(snapshot, { ...fields, isDeleted: false }),
    writeTombstone: (snapshot, keptFields) =>
      writeDocument(snapshot, { ...keptFields, isDeleted: true }),
  };
}
