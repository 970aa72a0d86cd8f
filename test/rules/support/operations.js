import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  updateDoc,
  where,
  writeBatch,
} from "firebase/firestore/lite";

import { STORED_REVISION } from "./documents.js";
import { keyByPath } from "./fixtures.js";

const writtenPaths = new Set();

/** Returns the paths that were written since the previous call. */
export function takeWrittenPaths() {
  const paths = [...writtenPaths];
  writtenPaths.clear();
  return paths;
}

/** Records `paths` unless the rules deny `commit`, which then writes nothing. */
async function trackCommit(paths, commit) {
  const error = await commit.catch((commitError) => commitError);
  if (error?.code !== "permission-denied") {
    paths.forEach((path) => writtenPaths.add(path));
  }
  return commit;
}

export const getDocument = (caller, path) =>
  getDoc(doc(caller.firestore, path));

export const setDocument = (caller, path, data) =>
  setDocuments(caller, { [path]: data });

export const updateDocument = (caller, path, changes) =>
  trackCommit([path], updateDoc(doc(caller.firestore, path), changes));

export const deleteDocument = (caller, path) =>
  setDocuments(caller, { [path]: null });

/** Queries the documents whose fields equal the values in `filter`. */
export function listDocuments(caller, collectionPath, filter = {}) {
  const constraints = Object.entries(filter).map(([field, value]) =>
    where(field, "==", value),
  );
  return getDocs(
    query(collection(caller.firestore, collectionPath), ...constraints),
  );
}

/** Writes every document of `documentsByPath` in one atomic commit. Null deletes one. */
export function setDocuments(caller, documentsByPath) {
  const batch = writeBatch(caller.firestore);
  for (const [path, data] of Object.entries(documentsByPath)) {
    if (data === null) {
      batch.delete(doc(caller.firestore, path));
    } else {
      batch.set(doc(caller.firestore, path), data);
    }
  }
  return trackCommit(Object.keys(documentsByPath), batch.commit());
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
