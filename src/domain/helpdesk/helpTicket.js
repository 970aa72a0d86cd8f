import { z } from "zod";

import { createTextSchema } from "#domain/common/text";

export const MAX_SUBJECT_LENGTH = 120;
export const MAX_TICKET_MESSAGE_LENGTH = 5000;
export const MAX_ERROR_LOG_LENGTH = 2500;

export const helpTicketFormSchema = z.object({
  subject: createTextSchema(
    MAX_SUBJECT_LENGTH,
    "helpdesk:errors.subjectTooLong",
  ).min(1, "helpdesk:errors.subjectRequired"),
  message: createTextSchema(
    MAX_TICKET_MESSAGE_LENGTH,
    "helpdesk:errors.messageTooLong",
  ).min(1, "helpdesk:errors.messageRequired"),
  isErrorLogAttached: z.boolean(),
});

/** Returns a ticket's `errorLog` field: one entry a line. */
export function formatErrorLog(entries) {
  return entries.join("\n").slice(0, MAX_ERROR_LOG_LENGTH);
}
