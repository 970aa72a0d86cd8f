// The part of a chat that has been loaded. Every list has the newest first.
import { uniqBy } from "es-toolkit";

export const MESSAGE_PAGE_SIZE = 30;

export function createHistory(newestPage) {
  return {
    newestPage,
    olderMessages: [],
    confirmedMessages: [],
    isComplete: newestPage.length < MESSAGE_PAGE_SIZE,
  };
}

export function getOldestMessage({ newestPage, olderMessages }) {
  return olderMessages.at(-1) ?? newestPage.at(-1);
}

/** Returns whether the chat has a message that is newer than the history. */
export function isOutdated({ newestPage }, lastMessageAt) {
  return (lastMessageAt ?? "") > (newestPage[0]?.sentAt ?? "");
}

/**
 * Replaces the live page. Older messages stay only if `newestPage` overlaps the
 * history; otherwise messages could be missing between the two.
 */
export function replaceNewestPage(history, newestPage) {
  const messages = [...history.newestPage, ...history.olderMessages];
  const overlapIndex = messages.findIndex(
    ({ id }) => id === newestPage.at(-1)?.id,
  );
  if (overlapIndex === -1 || history.olderMessages.length === 0) {
    return createHistory(newestPage);
  }
  return {
    ...createHistory(newestPage),
    olderMessages: messages.slice(overlapIndex + 1),
    isComplete: history.isComplete,
  };
}

/** Adds the `page` before `cursor`, unless the history no longer ends there. */
export function addOlderPage(history, { cursor, page }) {
  if (getOldestMessage(history)?.id !== cursor.id) {
    return history;
  }
  return {
    ...history,
    olderMessages: [...history.olderMessages, ...page],
    isComplete: page.length < MESSAGE_PAGE_SIZE,
  };
}

/** Holds a message that has left the outbox, until the next live page. */
export function addConfirmedMessage(history, message) {
  return {
    ...history,
    confirmedMessages: [
      { ...message, state: "sent" },
      ...history.confirmedMessages,
    ],
  };
}

/**
 * Returns `unsentMessages` and the history as one list. A message that is in
 * both appears once, as the server has it.
 */
export function listMessages(history, unsentMessages) {
  const messages = [
    ...unsentMessages,
    ...history.confirmedMessages,
    ...history.newestPage,
    ...history.olderMessages,
  ];
  return uniqBy(messages.reverse(), ({ id }) => id).reverse();
}
