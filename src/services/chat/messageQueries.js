import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
} from "firebase/firestore";

import { MESSAGE_PAGE_SIZE } from "#domain/chat/messageHistory";
import { assertOnline } from "#services/app/connectivity";
import {
  fetchQueryFromServer,
  subscribeToDocument,
  subscribeToQuery,
} from "#services/firebase/snapshots";

function queryPage(firestore, connectionId, ...constraints) {
  return query(
    collection(firestore, "connections", connectionId, "messages"),
    orderBy("sentAt", "desc"),
    orderBy(documentId(), "desc"),
    limit(MESSAGE_PAGE_SIZE),
    ...constraints,
  );
}

/** Returns the live query of a chat's newest page, with the newest first. */
export function createNewestMessagesQuery({ firestore }, connectionId) {
  return {
    queryKey: ["messages", connectionId],
    subscribe: (onValue, onError) =>
      subscribeToQuery(queryPage(firestore, connectionId), onValue, onError),
  };
}

async function fetchMessages(services, connectionId, constraint) {
  assertOnline(services.connectivity);
  return fetchQueryFromServer(
    services,
    queryPage(services.firestore, connectionId, constraint),
  );
}

/** Resolves with the page of messages before the message `cursor`. */
export function fetchOlderMessages(services, connectionId, cursor) {
  // A server timestamp has millisecond precision, so `sentAt` is exact.
  const constraint = startAfter(new Date(cursor.sentAt), cursor.id);
  return fetchMessages(services, connectionId, constraint);
}

export async function fetchLastMessage(services, connectionId) {
  const [message] = await fetchMessages(services, connectionId, limit(1));
  return message ?? null;
}

/** Returns the live query of an attachment's name, type and size. */
export function createAttachmentQuery(
  { firestore },
  { connectionId, attachmentId },
) {
  const path = `connections/${connectionId}/attachments/${attachmentId}`;
  return {
    queryKey: ["attachment", connectionId, attachmentId],
    subscribe: (onValue, onError) =>
      subscribeToDocument(doc(firestore, path), onValue, onError),
  };
}
