// Every array of messages has the newest first.
import { uniqBy } from "es-toolkit";

export const MESSAGE_PAGE_SIZE = 30;

/** Returns whether the chat has a message that is newer than `newestPage`. */
export function isOutdated(newestPage, lastMessageAt) {
  return (lastMessageAt ?? "") > (newestPage[0]?.sentAt ?? "");
}

/**
 * Returns `unsentMessages` and `history` as one list. A message that is in
 * both appears once, as the server has it.
 */
export function listMessages(history, unsentMessages) {
  const messages = [...unsentMessages, ...history];
  return uniqBy(messages.reverse(), ({ id }) => id).reverse();
}
