import { compact } from "es-toolkit";
import {
  collection,
  doc,
  documentId,
  onSnapshot,
  query,
  runTransaction,
  where,
} from "firebase/firestore";
import * as lite from "firebase/firestore/lite";

import { fetchDocuments } from "#services/firebase/fetchDocuments";

const REJECTION_CODES = ["permission-denied", "invalid-argument"];

const getRevision = (counterSnapshot) => counterSnapshot?.data()?.revision ?? 0;

/**
 * The Firestore side of one collection. `parentPath` is the path of the
 * document that holds it, or "" for a top-level collection.
 */
export function createRemoteCollection({ firestore, parentPath, name }) {
  const collectionRef = collection(firestore, `${parentPath}/${name}`);
  const counterRef = doc(firestore, `${parentPath}/syncCounters/${name}`);

  async function readRevision(transaction) {
    return getRevision(await transaction.get(counterRef));
  }

  async function readDocuments(transaction, ids) {
    const snapshots = await Promise.all(
      ids.map((id) => transaction.get(doc(collectionRef, id))),
    );
    return snapshots.map((snapshot) => snapshot.data());
  }

  function writeDocuments(transaction, writes, baseRevision) {
    const documents = writes.map((write, index) => ({
      ...write,
      revision: baseRevision + index + 1,
    }));
    for (const document of documents) {
      transaction.set(doc(collectionRef, document.id), document);
    }
    if (documents.length > 0) {
      transaction.set(counterRef, { revision: documents.at(-1).revision });
    }
    return documents;
  }

  /**
   * In one transaction, reads the documents of `ids` and writes
   * `getWrites(documents)`, each with the counter's next revision. Resolves
   * with the documents read and then written, and the counter before and after;
   * or with `{ isRejected: true }` if the writes themselves are refused.
   */
  async function commitBatch(ids, getWrites) {
    let baseRevision = null;
    try {
      return await runTransaction(firestore, async (transaction) => {
        baseRevision = await readRevision(transaction);
        const existing = await readDocuments(transaction, ids);
        const writes = getWrites(existing);
        const written = writeDocuments(transaction, writes, baseRevision);
        return {
          isRejected: false,
          documents: [...compact(existing), ...written],
          baseRevision,
          revision: baseRevision + written.length,
        };
      });
    } catch (error) {
      if (baseRevision === null || !REJECTION_CODES.includes(error.code)) {
        throw error;
      }
      // The rules also deny a revision that another writer took first, and
      // every request of a revoked session, for which this read throws.
      const revision = await runTransaction(firestore, readRevision);
      return revision === baseRevision
        ? { isRejected: true }
        : commitBatch(ids, getWrites);
    }
  }

  function fetchPage(afterRevision, pageSize) {
    return fetchDocuments(firestore, collectionRef.path, [
      lite.where("revision", ">", afterRevision),
      lite.orderBy("revision"),
      lite.limit(pageSize),
    ]);
  }

  function subscribeToRevision(onRevision, onError) {
    // A query, because a listener on an absent document can miss its creation.
    return onSnapshot(
      query(counterRef.parent, where(documentId(), "==", name)),
      (snapshot) => onRevision(getRevision(snapshot.docs[0])),
      onError,
    );
  }

  return { commitBatch, fetchPage, subscribeToRevision };
}
