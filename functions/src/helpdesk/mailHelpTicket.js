import { FieldValue, getFirestore } from "firebase-admin/firestore";
import { onDocumentCreated } from "firebase-functions/firestore";

import { HELPDESK_EMAIL, SMTP_PASSWORD } from "../config/params.js";
import { renderMail } from "../mail/renderMail.js";
import { sendNotificationMail } from "../mail/sendNotificationMail.js";

/** A ticket whose mail is not sent gets `isMailUnsent`, and still shows in the back office. */
export const mailHelpTicket = onDocumentCreated(
  { document: "helpTickets/{ticketId}", retry: true, secrets: [SMTP_PASSWORD] },
  async (event) => {
    const ticketRef = event.data.ref;
    const ticket = (await ticketRef.get()).data();
    const author =
      ticket && (await getFirestore().doc(`users/${ticket.userId}`).get());
    if (!author?.exists) {
      return;
    }
    const { email, preferences } = author.data();
    const isSent = await sendNotificationMail(
      "mailHelpTicket",
      { subject: author.id },
      {
        to: HELPDESK_EMAIL.value(),
        replyTo: email,
        ...renderMail("helpTicket", preferences.language, { ...ticket, email }),
      },
      () => ticketRef.update({ isMailUnsent: true }),
    );
    if (isSent && ticket.isMailUnsent) {
      await ticketRef.update({ isMailUnsent: FieldValue.delete() });
    }
  },
);
