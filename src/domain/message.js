import { z } from "zod";

import { createTextSchema } from "#domain/text";

const MAX_MESSAGE_LENGTH = 5000;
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
