import { onDocumentWritten } from "firebase-functions/firestore";

import { SMTP_PASSWORD } from "../config/params.js";
import { renderMail } from "../mail/renderMail.js";
import { sendNotificationMail } from "../mail/sendNotificationMail.js";

const queryMailedNotice = (noticeRef) =>
  noticeRef.parent.where("isMailed", "==", true).limit(1);

/**
 * Reserves the recipient's one mail by setting `isMailed`, which their app clears
 * when it shows the notice. Returns the recipient, or null if no mail is due.
 */
function reserveMail(noticeRef) {
  return noticeRef.firestore.runTransaction(async (transaction) => {
    const user = await transaction.get(noticeRef.parent.parent);
    if (
      user.get("deletedAt") ||
      user.get("suspendedAt") ||
      !user.get("preferences.isUnreadMailEnabled")
    ) {
      return null;
    }
    const notice = await transaction.get(noticeRef);
    const mailedNotices = await transaction.get(queryMailedNotice(noticeRef));
    if (!notice.exists || notice.get("isSeen") || !mailedNotices.empty) {
      return null;
    }
    transaction.update(noticeRef, { isMailed: true });
    return user.data();
  });
}

// The end of a connection can have moved the reservation to another notice.
async function releaseMail(noticeRef) {
  const { docs } = await queryMailedNotice(noticeRef).get();
  await docs[0]?.ref.update({ isMailed: false });
}

/** Mails the owner of a new notice, at most once until they set `isSeen`. */
export const mailNotice = onDocumentWritten(
  {
    document: "users/{userId}/notices/{noticeId}",
    retry: true,
    secrets: [SMTP_PASSWORD],
  },
  async ({ data: { before, after } }) => {
    if (!after.exists || after.get("versionId") === before.get("versionId")) {
      return;
    }
    const recipient = await reserveMail(after.ref);
    if (recipient) {
      await sendNotificationMail(
        "mailNotice",
        { subject: recipient.id },
        {
          to: recipient.email,
          ...renderMail("notice", recipient.preferences.language),
        },
        () => releaseMail(after.ref),
      );
    }
  },
);
