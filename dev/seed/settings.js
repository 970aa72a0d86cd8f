import dayjs from "dayjs";

import { LOGINS } from "./logins.js";

const HELP_TICKETS = [
  {
    subject: "Moving to a new phone",
    message:
      "I get a new phone next week. Do I need to export my journal first, or does it come along when I sign in?",
    status: "open",
    isMailUnsent: true,
    ageInDays: 1,
  },
  {
    subject: "Evening reminder",
    message: "Can the journal reminder come a little later than eight?",
    status: "closed",
    ageInDays: 24,
  },
];

/** Needs the triggers disabled, because the mail trigger clears `isMailUnsent`. */
export async function seedHelpTickets({ firestore }) {
  for (const [index, { ageInDays, ...ticket }] of HELP_TICKETS.entries()) {
    const id = `help-ticket-${index}`;
    await firestore.doc(`helpTickets/${id}`).set({
      ...ticket,
      id,
      userId: LOGINS.client.id,
      createdAt: dayjs().subtract(ageInDays, "day").toDate(),
    });
  }
}
