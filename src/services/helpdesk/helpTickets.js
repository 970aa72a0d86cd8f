import {
  collection,
  doc,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  where,
} from "firebase/firestore";

import { assertOnline } from "#services/app/connectivity";
import { subscribeToQuery } from "#services/firebase/snapshots";

/** Returns the live query of the user's tickets, newest first. */
export function createHelpTicketsQuery({ firestore, userId }) {
  return {
    queryKey: ["helpTickets"],
    subscribe(onValue, onError) {
      const ticketsQuery = query(
        collection(firestore, "helpTickets"),
        where("userId", "==", userId),
        orderBy("createdAt", "desc"),
      );
      return subscribeToQuery(ticketsQuery, onValue, onError);
    },
  };
}

/** Stores a ticket unless its `id` exists, so a retry cannot duplicate it. */
export async function submitHelpTicket(
  { firestore, connectivity, userId },
  { id, subject, message },
) {
  assertOnline(connectivity);
  const reference = doc(firestore, "helpTickets", id);
  await runTransaction(firestore, async (transaction) => {
    if (!(await transaction.get(reference)).exists()) {
      transaction.set(reference, {
        id,
        userId,
        subject,
        message,
        status: "open",
        createdAt: serverTimestamp(),
      });
    }
  });
}
