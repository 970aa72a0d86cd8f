import { documentIdSchema } from "../functions/src/callables/schemas.js";

/** Returns the snapshot of a document, and throws if it does not exist. */
export async function requireDocument(collection, id) {
  const snapshot = documentIdSchema.safeParse(id).success
    ? await collection.doc(id).get()
    : null;
  if (!snapshot?.exists) {
    throw new Error(`id "${id}" does not exist in ${collection.id}`);
  }
  return snapshot;
}

/** Returns the data of every document that `query` matches. */
export async function readQuery(query) {
  const snapshot = await query.get();
  return snapshot.docs.map((document) => document.data());
}

/** Returns the name and address of a user, who may have been purged. */
export async function readUser(firestore, userId) {
  const user = await firestore.collection("users").doc(userId).get();
  return user.data() ?? { displayName: "Deleted account", email: "-" };
}

export function getAppConfigRef(firestore) {
  return firestore.doc("config/app");
}
