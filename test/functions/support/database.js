import { firestore } from "./functions.js";

export async function readData(path) {
  return (await firestore.doc(path).get()).data();
}

/** Returns every document's snapshot, also those under a missing parent. */
export async function listAllDocuments(parent = firestore) {
  const snapshots = [];
  for (const collection of await parent.listCollections()) {
    for (const documentRef of await collection.listDocuments()) {
      snapshots.push(
        await documentRef.get(),
        ...(await listAllDocuments(documentRef)),
      );
    }
  }
  return snapshots.filter((snapshot) => snapshot.exists);
}

export async function clearDatabase() {
  for (const { ref } of await listAllDocuments()) {
    await ref.delete();
  }
}
