import { retry } from "es-toolkit";
import { collection, documentId, query, where } from "firebase/firestore";

import { getErrorReason } from "#domain/common/errors";
import { subscribeToQuery } from "#services/firebase/snapshots";
import {
  getDocumentRef,
  runTransaction,
} from "#services/firebase/transactions";

const RETRY_COUNT = 2;

function getReceiptsRef(firestore, connectionId) {
  return collection(firestore, "connections", connectionId, "readReceipts");
}

/** Returns the live query of the instant up to which `readerId` has read. */
export function createReadAtQuery({ firestore }, connectionId, readerId) {
  return {
    queryKey: ["readAt", connectionId, readerId],
    subscribe: (onValue, onError) =>
      subscribeToQuery(
        query(
          getReceiptsRef(firestore, connectionId),
          where(documentId(), "==", readerId),
        ),
        ([receipt]) => onValue(receipt?.readAt ?? null),
        onError,
      ),
  };
}

/** Advances the user's read receipt to `sentAt`. The receipt is monotonic. */
export async function markAsRead(services, connectionId, sentAt) {
  const { firestore, connectivity, timeouts, userId } = services;
  const { path } = getReceiptsRef(firestore, connectionId);
  const receiptRef = getDocumentRef(services, `${path}/${userId}`);
  const readAt = new Date(sentAt);

  async function advanceReceipt(transaction) {
    const receipt = await transaction.get(receiptRef);
    if (!receipt.exists() || receipt.get("readAt").toDate() < readAt) {
      transaction.set(receiptRef, { readAt });
    }
  }

  await retry(() => runTransaction(services, advanceReceipt), {
    retries: RETRY_COUNT,
    delay: timeouts.minRetryDelayMs,
    shouldRetry: (error) =>
      getErrorReason(error) === "unreachable" && connectivity.isOnline(),
  });
}
