import { isEqual } from "es-toolkit/predicate";

import { updateIfUnchanged } from "../database/updateIfUnchanged.js";
import { queryUnreadMessages } from "./unreadMessages.js";

async function countUnreadMessages(connection, readerId) {
  const unreadMessages = await queryUnreadMessages(connection, readerId);
  return (await unreadMessages.count().get()).data().count;
}

async function calculateChatSummary(connection) {
  const { clientId, therapistId, status } = connection.data();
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
    unreadCounts: {
      [clientId]: clientCount,
      // Only the client can read the chat of an ended connection.
      ...(status === "active" && { [therapistId]: therapistCount }),
    },
  };
}

/**
 * Recomputes `lastMessageAt` and `unreadCounts` of a connection until
 * the stored values match. Idempotent, and independent of the order of events.
 * A transaction would lock the messages, and delay concurrent sends.
 */
export async function updateChatSummary(connectionRef) {
  const connection = await connectionRef.get();
  if (!connection.exists) {
    return;
  }
  const { lastMessageAt, unreadCounts } = connection.data();
  const summary = await calculateChatSummary(connection);
  if (!isEqual(summary, { lastMessageAt, unreadCounts })) {
    await updateIfUnchanged(connection, summary);
    await updateChatSummary(connectionRef);
  }
}
