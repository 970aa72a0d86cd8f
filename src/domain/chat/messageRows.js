import dayjs from "dayjs";

import { toDeviceDate } from "#domain/common/calendar";

function getState(message, { userId, recipientReadAt }) {
  if (message.senderId !== userId) {
    return "received";
  }
  const isRead = Boolean(recipientReadAt) && message.sentAt <= recipientReadAt;
  return message.state ?? (isRead ? "read" : "sent");
}

function findFirstUnreadMessage(
  messages,
  { userId, unreadCount, lastMessageAt },
) {
  const newestIndex = messages.findIndex(
    ({ sentAt }) => sentAt === lastMessageAt,
  );
  const countedMessages = newestIndex === -1 ? [] : messages.slice(newestIndex);
  return countedMessages.filter(({ senderId }) => senderId !== userId)[
    unreadCount - 1
  ];
}

function canShareFooter(row, newerRow) {
  return (
    row.state === newerRow?.state &&
    !["sending", "failed"].includes(row.state) &&
    !newerRow.isFirstUnread &&
    dayjs(row.message.sentAt).isSame(newerRow.message.sentAt, "minute")
  );
}

/**
 * Returns a list row for each of `messages`, which have the newest first.
 * `context` has `userId`, `recipientReadAt`, and the connection's `unreadCount`
 * and `lastMessageAt` at the time that the chat was opened. A row's `state` is
 * "received", "sending", "failed", "sent" or "read".
 */
export function buildMessageRows(messages, context) {
  const firstUnread = findFirstUnreadMessage(messages, context);
  const rows = messages.map((message) => ({
    message,
    date: toDeviceDate(message.sentAt),
    state: getState(message, context),
    isFirstUnread: message === firstUnread,
  }));
  return rows.map((row, index) => ({
    ...row,
    isFirstOfDay: row.date !== rows[index + 1]?.date,
    hasFooter: !canShareFooter(row, rows[index - 1]),
  }));
}
