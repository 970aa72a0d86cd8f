import { FieldValue } from "firebase-admin/firestore";
import { z } from "zod";

import { createTextSchema, documentIdSchema } from "../callables/schemas.js";

export const MAX_MESSAGE_LENGTH = 5000;

export const closingMessageSchema = z.object({
  id: documentIdSchema,
  body: createTextSchema(MAX_MESSAGE_LENGTH),
});

/** Adds the therapist's last message to the chat of the snapshot `connection`. */
export function writeClosingMessage(transaction, connection, { id, body }) {
  transaction.create(connection.ref.collection("messages").doc(id), {
    id,
    connectionId: connection.id,
    senderId: connection.get("therapistId"),
    body,
    attachmentId: null,
    sentAt: FieldValue.serverTimestamp(),
  });
  transaction.update(connection.ref, {
    // Confirms the delivery to a therapist who can no longer read the chat.
    closingMessageId: id,
    // The ending's notice shows this count, and must not wait for the trigger.
    [`unreadCounts.${connection.get("clientId")}`]: FieldValue.increment(1),
  });
}
