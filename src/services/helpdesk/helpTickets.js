import { collection, limit, orderBy, query, where } from "firebase/firestore";
import { serverTimestamp } from "firebase/firestore/lite";

import { subscribeToQuery } from "#services/firebase/snapshots";
import { createDocumentUnlessExists } from "#services/firebase/transactions";

const MAX_TICKET_COUNT = 50;

/** Returns the live query of the user's latest tickets, newest first. */
export function createHelpTicketsQuery({ firestore, userId }) {
  return {
    queryKey: ["helpTickets"],
    subscribe(onValue, onError) {
      const ticketsQuery = query(
        collection(firestore, "helpTickets"),
        where("userId", "==", userId),
        orderBy("createdAt", "desc"),
        limit(MAX_TICKET_COUNT),
      );
      return subscribeToQuery(ticketsQuery, onValue, onError);
    },
  };
}

export function submitHelpTicket(services, { id, subject, message, errorLog }) {
  return createDocumentUnlessExists(services, `helpTickets/${id}`, {
    id,
    userId: services.userId,
    subject,
    message,
    ...(errorLog && { errorLog }),
    status: "open",
    createdAt: serverTimestamp(),
  });
}
