// A draft is `{ id, subject, text }`. `subject` is `{ connectionId, clientId,
// sessionId }`, and for an edit also has the note's `noteId` and `baseText`.
import { pickBy } from "es-toolkit";
import { limit, where } from "firebase/firestore/lite";

import { fetchDocuments } from "#services/firebase/fetchDocuments";

const KEY_PREFIX = "privateNote/";

export function getPrivateDraftKey({ noteId, sessionId, clientId }) {
  return KEY_PREFIX + (noteId ?? sessionId ?? clientId);
}

export function selectDraftSubjects(draftsByKey) {
  return Object.values(
    pickBy(draftsByKey, (_, key) => key.startsWith(KEY_PREFIX)),
  ).map(({ subject }) => subject);
}

/** Removes the drafts on `clientId` if that account, with its connections, is gone. */
export async function removeDraftsIfDeleted(services, clientId) {
  const { drafts, userId } = services;
  const connections = await fetchDocuments(services, "connections", [
    where("therapistId", "==", userId),
    where("clientId", "==", clientId),
    limit(1),
  ]);
  if (connections.length === 0) {
    await Promise.all(
      selectDraftSubjects(drafts.store.getState())
        .filter((subject) => subject.clientId === clientId)
        .map((subject) => drafts.removeDraft(getPrivateDraftKey(subject))),
    );
  }
}
