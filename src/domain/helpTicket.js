import { z } from "zod";

import { createTextSchema } from "#domain/text";

const MAX_SUBJECT_LENGTH = 120;
export const MAX_TICKET_MESSAGE_LENGTH = 5000;

export const helpTicketFormSchema = z.object({
  subject: createTextSchema(
    MAX_SUBJECT_LENGTH,
    "settings:helpdesk.errors.subjectTooLong",
  ).min(1, "settings:helpdesk.errors.subjectRequired"),
  message: createTextSchema(
    MAX_TICKET_MESSAGE_LENGTH,
    "settings:helpdesk.errors.messageTooLong",
  ).min(1, "settings:helpdesk.errors.messageRequired"),
});
