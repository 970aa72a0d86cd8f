import { isEqual } from "es-toolkit/predicate";

import { updateIfUnchanged } from "../database/updateIfUnchanged.js";
import { queryUnreadMessages } from "./unreadMessages.js";

async function countUnreadMessages(connection, readerId) {
  const unreadMessages = await queryUnreadMessages(connection, readerId);
  return (await unreadMessages.count().get()).data().count;
}

async function calculateChatSummary(connection) {
  const { clientId, therapistId } = connection.data();
  const [newestMessages, clientCount, therapistCount] = await Promise.all([
    connection.ref
      .collection("messages")
      .orderBy("sentAt", "desc")
      .limit(1)
      .get(),
    countUnreadMessages(connection, clientId),
    countUnreadMessages(connection, therapistId),
  ]);
  return {
    lastMessageAt: newestMessages.docs[0]?.get("sentAt") ?? null,
    unreadCounts: { [clientId]: clientCount, [therapistId]: therapistCount },
  };
}

/**
 * Recomputes `lastMessageAt` and `unreadCounts` of an active connection until
 * the stored values are right, so repeated and reordered events do no harm.
 * A transaction would lock the messages, and delay whoever is sending one.
 */
export async function updateChatSummary(connectionRef) {
  const connection = await connectionRef.get();
  if (connection.get("status") !== "active") {
    return;
  }
  const { lastMessageAt, unreadCounts } = connection.data();
  const summary = await calculateChatSummary(connection);
  if (!isEqual(summary, { lastMessageAt, unreadCounts })) {
    await updateIfUnchanged(connection, summary);
    await updateChatSummary(connectionRef);
  }
}
