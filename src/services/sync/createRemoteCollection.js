import { chunk } from "es-toolkit";
import {
  collection,
  documentId,
  onSnapshot,
  query,
  where,
} from "firebase/firestore";
import * as lite from "firebase/firestore/lite";

import { createId } from "#domain/common/ids";
import {
  fetchDocument,
  fetchDocuments,
} from "#services/firebase/fetchDocuments";
import {
  getDocumentRef,
  isRejection,
  runTransaction,
} from "#services/firebase/transactions";

// The limit of Firestore's "in" operator.
const MAX_IDS_PER_QUERY = 30;
const CONTENTION_CODES = ["aborted", "already-exists"];

const getRevision = (counterSnapshot) => counterSnapshot?.data()?.revision ?? 0;

/**
 * The Firestore side of one collection. `parentPath` is the path of the
 * document that holds it, or "" for a top-level collection.
 */
export function createRemoteCollection({
  firestore,
  timeouts,
  parentPath,
  name,
  definition,
}) {
  const collectionRef = collection(firestore, `${parentPath}/${name}`);
  const services = { firestore, timeouts };
  const countersRef = collection(firestore, `${parentPath}/syncCounters`);
  const counterRef = getDocumentRef(services, `${countersRef.path}/${name}`);
  const getRecordRef = (id) =>
    getDocumentRef(services, `${collectionRef.path}/${id}`);

  async function fetchRevision({ signal }) {
    const { app } = firestore;
    const counter = await fetchDocument(
      { app, timeouts, signal },
      counterRef.path,
    );
    return counter?.revision ?? 0;
  }

  async function fetchByIds(ids, options) {
    const pages = await Promise.all(
      chunk(ids, MAX_IDS_PER_QUERY).map((pageIds) => {
        const constraint = lite.where(lite.documentId(), "in", pageIds);
        return fetchDocuments(
          services,
          collectionRef.path,
          [constraint],
          options,
        );
      }),
    );
    return pages.flat();
  }

  function writeDocuments(transaction, writes, baseRevision) {
    const documents = writes.map((write, index) => ({
      ...write,
      revision: baseRevision + index + 1,
    }));
    for (const document of documents) {
      transaction.set(getRecordRef(document.id), document);
    }
    if (documents.length > 0) {
      transaction.set(counterRef, { revision: documents.at(-1).revision });
    }
    return documents;
  }

  /** Invalidates a therapist's bulk reads if `written` unshares a document. */
  function signalUnshare(transaction, documentsById, written) {
    const isShared = (document) =>
      document && !document.isDeleted && definition.isShared(document);
    const isUnshare = (document) =>
      isShared(documentsById.get(document.id)) && !isShared(document);

    if (definition.therapistRead?.bulkFields && written.some(isUnshare)) {
      transaction.set(
        getDocumentRef(services, `${parentPath}/unshareSignals/${name}`),
        { id: createId() },
      );
    }
  }

  /**
   * In one transaction, reads the documents of `ids` and writes
   * `getWrites(documentsById, revision)`, each with the counter's next revision.
   * Resolves with the documents read and then written, and the counter before and after;
   * or with `{ isRejected: true }` if the writes themselves are refused.
   */
  async function commitBatch(ids, getWrites, { signal }) {
    let baseRevision = null;

    async function updateDocuments(transaction) {
      // Every writer raises the counter, so its read guards the documents too.
      baseRevision = getRevision(await transaction.get(counterRef));
      const existing = await fetchByIds(ids, { signal });
      const documentsById = new Map(
        existing.map((document) => [document.id, document]),
      );
      const writes = getWrites(documentsById, baseRevision);
      const written = writeDocuments(transaction, writes, baseRevision);
      signalUnshare(transaction, documentsById, written);
      return {
        isRejected: false,
        documents: [...existing, ...written],
        baseRevision,
        revision: baseRevision + written.length,
      };
    }

    try {
      return await runTransaction(services, updateDocuments, {
        signal,
        maxAttempts: 1,
        timeoutMs:
          ids.length > MAX_IDS_PER_QUERY
            ? timeouts.transferMs
            : timeouts.requestMs,
      });
    } catch (error) {
      const isContended = CONTENTION_CODES.includes(error.code);
      if (baseRevision === null || !(isRejection(error) || isContended)) {
        throw error;
      }
      // The rules also deny a revision that another writer took first, and
      // every request of a revoked session, for which this read throws.
      if ((await fetchRevision({ signal })) !== baseRevision) {
        return commitBatch(ids, getWrites, { signal });
      }
      if (isContended) {
        throw error;
      }
      return { isRejected: true };
    }
  }

  function fetchPage(afterRevision, pageSize, options) {
    return fetchDocuments(
      { firestore, timeouts },
      collectionRef.path,
      [
        lite.where("revision", ">", afterRevision),
        lite.orderBy("revision"),
        lite.limit(pageSize),
      ],
      options,
    );
  }

  function subscribeToRevision(onRevision, onError) {
    // A query, because a listener on an absent document can miss its creation.
    return onSnapshot(
      query(countersRef, where(documentId(), "==", name)),
      (snapshot) => onRevision(getRevision(snapshot.docs[0])),
      onError,
    );
  }

  return { commitBatch, fetchRevision, fetchPage, subscribeToRevision };
}
