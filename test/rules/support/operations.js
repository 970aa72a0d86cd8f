import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from "firebase/firestore/lite";

import { STORED_REVISION } from "./documents.js";
import { keyByPath } from "./fixtures.js";

export const getDocument = (caller, path) =>
  getDoc(doc(caller.firestore, path));

export const setDocument = (caller, path, data) =>
  setDoc(doc(caller.firestore, path), data);

export const updateDocument = (caller, path, changes) =>
  updateDoc(doc(caller.firestore, path), changes);

export const deleteDocument = (caller, path) =>
  deleteDoc(doc(caller.firestore, path));

/** Queries the documents whose fields equal the values in `filter`. */
export function listDocuments(caller, collectionPath, filter = {}) {
  const constraints = Object.entries(filter).map(([field, value]) =>
    where(field, "==", value),
  );
  return getDocs(
    query(collection(caller.firestore, collectionPath), ...constraints),
  );
}

/** Writes every document of `documentsByPath` in one atomic commit. */
export function setDocuments(caller, documentsByPath) {
  const batch = writeBatch(caller.firestore);
  for (const [path, data] of Object.entries(documentsByPath)) {
    batch.set(doc(caller.firestore, path), data);
  }
  return batch.commit();
}

/** Writes to a synced collection of `client`, and raises its counter. */
export function pushDocuments(caller, collectionName, documents) {
  return setDocuments(caller, {
    ...keyByPath(`users/client/${collectionName}`, documents),
    [`users/client/syncCounters/${collectionName}`]: {
      revision: STORED_REVISION + documents.length,
    },
  });
}
