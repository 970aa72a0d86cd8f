import { HOUR_MS, SECOND_MS } from "../../../functions/src/config/durations.js";
import { addMessage, setReadReceipt } from "./documents.js";
import { functions } from "./functions.js";
import { seedConnection } from "./seededUsers.js";

/**
 * Returns a connection with chat actions that also run their triggers.
 * Messages are dated an hour back, so that no trigger waits for a receipt.
 */
export async function createChat() {
  const connection = await seedConnection();
  const { connectionId } = connection;
  const params = { connectionId };
  let lastSentAt = new Date(Date.now() - HOUR_MS);

  /** Returns the event that the message causes. */
  async function storeMessage(sender) {
    lastSentAt = new Date(lastSentAt.getTime() + SECOND_MS);
    const messageRef = await addMessage(connectionId, sender, {
      sentAt: lastSentAt,
    });
    return { params, data: await messageRef.get() };
  }

  async function sendMessage(sender) {
    await functions.handleNewMessage.run(await storeMessage(sender));
  }

  async function readMessages(reader, readAt = lastSentAt) {
    await setReadReceipt(connectionId, reader, readAt);
    await functions.handleReadReceipt.run({ params });
  }

  return { ...connection, storeMessage, sendMessage, readMessages };
}
