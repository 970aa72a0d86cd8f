import { randomUUID } from "node:crypto";

import { keyBy, range, sortBy } from "es-toolkit";

import { waitUntil } from "../common/waitUntil.js";
import {
  readCollection,
  readDocument,
  updateDocument,
  writeDocuments,
} from "../firebase/adminFirestore.js";

/** Returns "Message 1" to "Message 3" for a `start` of 1 and an `end` of 3. */
export function buildBodies(start, end) {
  return range(start, end + 1).map((number) => `Message ${number}`);
}

/** Returns a message as a listener delivers it, by default the offline therapist's. */
export function buildMessage(overrides) {
  return {
    id: randomUUID(),
    connectionId: "connection",
    senderId: "therapist",
    body: null,
    attachmentId: null,
    sentAt: new Date().toISOString(),
    ...overrides,
  };
}

/**
 * Writes a message with `fields` for each of `bodies`, oldest first, and waits
 * until the trigger has counted them.
 */
export async function writeMessages(connectionId, sender, bodies, fields) {
  const connectionPath = `connections/${connectionId}`;
  const firstSentTime = Date.now() - bodies.length;
  const messages = bodies.map((body, index) =>
    buildMessage({
      connectionId,
      senderId: sender.id,
      body,
      sentAt: new Date(firstSentTime + index),
      ...fields,
    }),
  );
  await writeDocuments(
    keyBy(messages, ({ id }) => `${connectionPath}/messages/${id}`),
  );
  await waitUntil(async () => {
    const { lastMessageAt } = await readDocument(connectionPath);
    expect(lastMessageAt?.toDate()).toEqual(messages.at(-1).sentAt);
  });
}

/** Resolves with the bodies of a chat's messages on the server, oldest first. */
export async function readMessageBodies(connectionId) {
  const messages = await readCollection(`connections/${connectionId}/messages`);
  return sortBy(messages, [({ sentAt }) => sentAt.toMillis()]).map(
    ({ body }) => body,
  );
}

export function readAttachments(connectionId) {
  return readCollection(`connections/${connectionId}/attachments`);
}

export function markConnectionEnded(connectionId) {
  return updateDocument(`connections/${connectionId}`, {
    status: "ended",
    endedAt: new Date(),
    endedBy: "operator",
    unreadCounts: {},
  });
}
