import { doc, runTransaction } from "firebase/firestore";

import { subscribeToDocument } from "#services/firebase/snapshots";

function getReceiptRef(firestore, connectionId, readerId) {
  return doc(firestore, "connections", connectionId, "readReceipts", readerId);
}

/** Returns the live query of the instant up to which `readerId` has read. */
export function createReadAtQuery({ firestore }, connectionId, readerId) {
  return {
    queryKey: ["readAt", connectionId, readerId],
    subscribe: (onValue, onError) =>
      subscribeToDocument(
        getReceiptRef(firestore, connectionId, readerId),
        (receipt) => onValue(receipt?.readAt ?? null),
        onError,
      ),
  };
}

/** Moves the user's receipt to `sentAt`, unless it is there or later already. */
export async function markAsRead({ firestore, userId }, connectionId, sentAt) {
  const receiptRef = getReceiptRef(firestore, connectionId, userId);
  const readAt = new Date(sentAt);
  await runTransaction(firestore, async (transaction) => {
    const receipt = await transaction.get(receiptRef);
    if (!receipt.exists() || receipt.get("readAt").toDate() < readAt) {
      transaction.set(receiptRef, { readAt });
    }
  });
}
