import { randomUUID } from "node:crypto";

import { range, sortBy } from "es-toolkit";

import {
  readCollection,
  readDocument,
  updateDocument,
  writeDocument,
} from "./adminFirestore.js";
import { waitUntil } from "./waitUntil.js";

/** Returns "Message 1" to "Message 3" for a `start` of 1 and an `end` of 3. */
export function buildBodies(start, end) {
  return range(start, end + 1).map((number) => `Message ${number}`);
}

/**
 * Writes a message for each of `bodies`, and waits for its trigger: the emulator
 * would start a process for each trigger that runs at the same time.
 */
export async function writeMessages(connectionId, sender, bodies) {
  const connectionPath = `connections/${connectionId}`;
  for (const body of bodies) {
    const id = randomUUID();
    const sentAt = new Date();
    await writeDocument(`${connectionPath}/messages/${id}`, {
      id,
      connectionId,
      senderId: sender.id,
      body,
      attachmentId: null,
      sentAt,
    });
    await waitUntil(async () => {
      const { lastMessageAt } = await readDocument(connectionPath);
      expect(lastMessageAt?.toDate()).toEqual(sentAt);
    });
  }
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
