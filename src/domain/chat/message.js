import { z } from "zod";

import { createTextSchema } from "#domain/common/text";

/**
 * What a message is about. It holds only ids, so that unsharing or deleting the
 * record also removes it from the chat.
 *
 * @typedef {object} Reference
 * @property {"registration"|"attempt"|"article"} type
 * @property {string} id
 * @property {string} [occurrenceId] The record that holds an attempt.
 */

export const MAX_MESSAGE_LENGTH = 5000;
export const MAX_AVAILABILITY_NOTE_LENGTH = 500;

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
