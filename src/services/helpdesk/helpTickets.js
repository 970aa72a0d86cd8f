import {
  collection,
  orderBy,
  query,
  serverTimestamp,
  where,
} from "firebase/firestore";

import { subscribeToQuery } from "#services/firebase/snapshots";
import { createDocumentUnlessExists } from "#services/firebase/transactions";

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

export function submitHelpTicket(services, { id, subject, message }) {
  return createDocumentUnlessExists(services, `helpTickets/${id}`, {
    id,
    userId: services.userId,
    subject,
    message,
    status: "open",
    createdAt: serverTimestamp(),
  });
}
