import { z } from "zod";

import { createTextSchema } from "#domain/text";

export const MAX_MESSAGE_LENGTH = 5000;
export const MAX_AVAILABILITY_NOTE_LENGTH = 500;

/** The time without progress after which an unsent message shows as failed. */
export const SEND_TIMEOUT_MS = 30_000;

export const messageBodySchema = createTextSchema(
  MAX_MESSAGE_LENGTH,
  "chat:errors.messageTooLong",
);

export const availabilityFormSchema = z.object({
  availabilityNote: createTextSchema(
    MAX_AVAILABILITY_NOTE_LENGTH,
    "chat:errors.availabilityTooLong",
  ),
});

/** Returns the `{ id, name }` of the member who is not `userId`. */
export function getOtherMember(connection, userId) {
  return connection.clientId === userId
    ? { id: connection.therapistId, name: connection.therapistName }
    : { id: connection.clientId, name: connection.clientName };
}

/** After a connection ends, only its client may read the messages. */
export function canReadMessages(connection, userId) {
  return connection?.status === "active" || connection?.clientId === userId;
}
