import { clamp } from "es-toolkit/math";
import { FieldValue } from "firebase-admin/firestore";

import { SECOND_MS } from "../config/durations.js";
import { updateIfUnchanged } from "../database/updateIfUnchanged.js";
import { renderMail } from "../mail/renderMail.js";
import { sendNotificationMail } from "../mail/sendNotificationMail.js";
import { getOtherMemberId, queryUnreadMessages } from "./unreadMessages.js";

// The maximum wait for the read receipt of an open chat.
const READ_RECEIPT_TIMEOUT_MS = 5 * SECOND_MS;

/** Returns the `sentAt` of the oldest unread message, or null. */
async function getUnreadSince(connection, readerId) {
  const unreadMessages = await queryUnreadMessages(connection, readerId);
  const { docs } = await unreadMessages.limit(1).get();
  return docs[0]?.get("sentAt") ?? null;
}

async function findMailRecipient(connection, senderId) {
  if (connection.get("status") !== "active") {
    return null;
  }
  const user = await connection.ref.firestore
    .doc(`users/${getOtherMemberId(connection, senderId)}`)
    .get();
  const isMailAllowed =
    user.get("preferences.isUnreadMailEnabled") && !user.get("suspendedAt");
  return isMailAllowed ? user.data() : null;
}

/**
 * Reserves the one mail for the recipient's oldest unread message, by storing
 * its `sentAt` in `unreadMailSince`. Returns null if no mail is due.
 */
async function reserveMail(connectionRef, senderId) {
  const connection = await connectionRef.get();
  const recipient = await findMailRecipient(connection, senderId);
  if (!recipient) {
    return null;
  }
  const fieldPath = `unreadMailSince.${recipient.id}`;
  const unreadSince = await getUnreadSince(connection, recipient.id);
  if (!unreadSince || connection.get(fieldPath)?.isEqual(unreadSince)) {
    return null;
  }
  const isReserved = await updateIfUnchanged(connection, {
    [fieldPath]: unreadSince,
  });
  return isReserved
    ? { connection, recipient, unreadSince, fieldPath }
    : reserveMail(connectionRef, senderId);
}

async function waitForReadReceipt(
  { connection, recipient, unreadSince },
  sleep,
) {
  const elapsedMs = Date.now() - unreadSince.toMillis();
  await sleep(
    clamp(READ_RECEIPT_TIMEOUT_MS - elapsedMs, 0, READ_RECEIPT_TIMEOUT_MS),
  );
  const currentUnreadSince = await getUnreadSince(connection, recipient.id);
  return { isRead: !currentUnreadSince?.isEqual(unreadSince) };
}

/**
 * Mails the member other than `senderId` about an unread message: at most
 * once until they have read the chat, and not while they have it open.
 * `sleep(delayMs)` is the wait for their read receipt.
 */
export async function mailUnreadMessage(connectionRef, senderId, sleep) {
  const reservation = await reserveMail(connectionRef, senderId);
  if (!reservation) {
    return;
  }
  const { isRead } = await waitForReadReceipt(reservation, sleep);
  if (isRead) {
    // A message that arrived under this reservation can still be unread.
    await mailUnreadMessage(connectionRef, senderId, sleep);
    return;
  }
  const { recipient, fieldPath } = reservation;
  await sendNotificationMail(
    "mailUnreadMessage",
    { subject: `${connectionRef.id}/${recipient.id}` },
    {
      to: recipient.email,
      ...renderMail("unreadMessage", recipient.preferences.language),
    },
    () => connectionRef.update({ [fieldPath]: FieldValue.delete() }),
  );
}
