import { withTimeout } from "es-toolkit";
import {
  collection,
  getDocs,
  getFirestore,
  query,
} from "firebase/firestore/lite";

// Firestore Lite has no timeout of its own.
const FETCH_TIMEOUT_MS = 120_000;

/**
 * Resolves with the data of a query on the collection at `path`. `constraints`
 * come from "firebase/firestore/lite". For bulk reads: the full SDK passes each
 * document and query through its cache, which takes milliseconds without a JIT.
 */
export async function fetchDocuments(firestore, path, constraints) {
  const liteQuery = query(
    collection(getFirestore(firestore.app), path),
    ...constraints,
  );
  const { docs } = await withTimeout(
    () => getDocs(liteQuery),
    FETCH_TIMEOUT_MS,
  );
  return docs.map((document) => document.data());
}
