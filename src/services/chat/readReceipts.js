import {
  collection,
  doc,
  documentId,
  query,
  runTransaction,
  where,
} from "firebase/firestore";

import { subscribeToQuery } from "#services/firebase/snapshots";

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

/** Moves the user's receipt to `sentAt`, unless it is there or later already. */
export async function markAsRead({ firestore, userId }, connectionId, sentAt) {
  const receiptRef = doc(getReceiptsRef(firestore, connectionId), userId);
  const readAt = new Date(sentAt);
  await runTransaction(firestore, async (transaction) => {
    const receipt = await transaction.get(receiptRef);
    if (!receipt.exists() || receipt.get("readAt").toDate() < readAt) {
      transaction.set(receiptRef, { readAt });
    }
  });
}
