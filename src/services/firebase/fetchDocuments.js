import {
  collection,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
} from "firebase/firestore/lite";

import { runWithDeadline } from "#services/firebase/deadline";

/**
 * Resolves with the data of a query on the collection at `path`. `constraints`
 * come from "firebase/firestore/lite". For bulk reads: the full SDK passes each
 * document and query through its cache, which takes milliseconds without a JIT.
 */
export async function fetchDocuments(
  { firestore, timeouts },
  path,
  constraints,
  { signal } = {},
) {
  const liteQuery = query(
    collection(getFirestore(firestore.app), path),
    ...constraints,
  );
  const { docs } = await runWithDeadline(() => getDocs(liteQuery), {
    timeouts,
    timeoutMs: timeouts.transferMs,
    signal,
  });
  return docs.map((document) => document.data());
}

/** Resolves with the data at `path`, or null. It needs no signed-in user. */
export async function fetchDocument({ app, timeouts, signal }, path) {
  const snapshot = await runWithDeadline(
    () => getDoc(doc(getFirestore(app), path)),
    { timeouts, signal },
  );
  return snapshot.data() ?? null;
}
