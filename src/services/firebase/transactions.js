// Every write uses Firestore Lite. The full SDK commits inside its single async
// queue, so one unanswered commit would block all of its requests and listeners.
// Field values such as serverTimestamp() must come from Lite too.
import { getAuth } from "firebase/auth";
import {
  doc,
  getFirestore,
  runTransaction as runLiteTransaction,
} from "firebase/firestore/lite";

import { assertOnline } from "#services/app/connectivity";
import { runWithDeadline } from "#services/firebase/deadline";
import { throwIfAborted } from "#services/sync/abort";

// Lite derives a code from the HTTP status, so on a phone the server's
// INVALID_ARGUMENT (400) arrives as "failed-precondition".
const REJECTION_CODES = [
  "permission-denied",
  "invalid-argument",
  "failed-precondition",
];

/**
 * True if the server refused a write. That includes a transaction whose last
 * attempt read a document that another writer then changed.
 */
export function isRejection(error) {
  return REJECTION_CODES.includes(error.code);
}

/** Returns the Lite reference of the document at `path`. */
export function getDocumentRef({ firestore }, path) {
  return doc(getFirestore(firestore.app), path);
}

/**
 * Runs `updateFunction(transaction)` under one deadline for all attempts. No
 * commit starts after the deadline or after `signal` aborts. A commit that
 * arrives late fails if a document that it read has changed since.
 */
export function runTransaction(
  { firestore, timeouts },
  updateFunction,
  { signal, timeoutMs = timeouts.requestMs, ...transactionOptions } = {},
) {
  async function sendRequest(requestSignal) {
    async function runAttempt(transaction) {
      throwIfAborted(requestSignal);
      const result = await updateFunction(transaction);
      throwIfAborted(requestSignal);
      return result;
    }
    // A Lite transaction never settles if its own token refresh fails.
    await getAuth(firestore.app).currentUser?.getIdToken();
    const liteFirestore = getFirestore(firestore.app);
    return runLiteTransaction(liteFirestore, runAttempt, transactionOptions);
  }
  return runWithDeadline(sendRequest, { timeouts, timeoutMs, signal });
}

/** Calls `write(transaction, snapshot)` for the document at `path`. */
export async function changeDocument(services, path, write, options) {
  assertOnline(services.connectivity);
  const reference = getDocumentRef(services, path);
  await runTransaction(
    services,
    async (transaction) => {
      write(transaction, await transaction.get(reference));
    },
    options,
  );
}

/** Insert-if-absent, so a retry after a lost response is idempotent. */
export function createDocumentUnlessExists(services, path, data) {
  return changeDocument(services, path, (transaction, snapshot) => {
    if (!snapshot.exists()) {
      transaction.set(snapshot.ref, data);
    }
  });
}
