import { useMutation } from "@tanstack/react-query";
import { difference, uniq } from "es-toolkit";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useIsOnline } from "#hooks/app/useIsOnline";
import { useUserServices } from "#hooks/app/useUserServices";
import { useConnections } from "#hooks/connections/useConnections";
import { useDraft } from "#hooks/drafts/useDraft";
import { useTextDraft } from "#hooks/drafts/useTextDraft";
import {
  getPrivateDraftKey,
  removeDraftsIfDeleted,
  selectDraftSubjects,
} from "#services/privateNotes/privateNoteDrafts";
import { savePrivateNote } from "#services/privateNotes/privateNoteWrites";

/** Returns the draft `text` on `subject`, and the `mutation` that saves it. */
export function usePrivateDraft(subject) {
  const services = useUserServices();
  const draftKey = getPrivateDraftKey(subject);
  // The stored subject has the `baseText` with which the edit began.
  const draftSubject = useDraft(draftKey)?.subject ?? subject;
  const { text, draftId, setText, removeUnchangedDraft } = useTextDraft(
    draftKey,
    { subject: draftSubject },
  );

  async function saveDraft() {
    const draft = { id: draftId, subject: draftSubject, text: text.trim() };
    await savePrivateNote(services, draft);
    removeUnchangedDraft(draftId);
  }

  return { text, setText, mutation: useMutation({ mutationFn: saveDraft }) };
}

/**
 * Returns the `{ key, subject }` of each draft within `subject` that neither its
 * own form nor one of `notes` shows: on another session, or of a deleted note.
 */
export function useOtherPrivateDrafts(subject, notes) {
  const { drafts } = useUserServices();
  const shownKeys = [subject, ...notes.map(({ id }) => ({ noteId: id }))].map(
    getPrivateDraftKey,
  );
  const scopeField = subject.sessionId ? "sessionId" : "clientId";

  return useStore(drafts.store, useShallow(selectDraftSubjects))
    .filter((other) => other[scopeField] === subject[scopeField])
    .map((other) => ({ key: getPrivateDraftKey(other), subject: other }))
    .filter(({ key }) => !shownKeys.includes(key));
}

/** Removes a therapist's drafts on clients who have deleted their account. */
export function usePrivateDraftCleanup() {
  const services = useUserServices();
  const { data: connections, status } = useConnections();
  const canCheck = useIsOnline() && status === "ready";
  const getClientId = ({ clientId }) => clientId;
  const unlistedClientIds = useStore(
    services.drafts.store,
    useShallow((draftsByKey) =>
      difference(
        uniq(selectDraftSubjects(draftsByKey).map(getClientId)),
        connections.map(getClientId),
      ),
    ),
  );

  useEffect(() => {
    for (const clientId of canCheck ? unlistedClientIds : []) {
      // After a failure, the next launch or reconnect checks again.
      removeDraftsIfDeleted(services, clientId).catch((error) =>
        services.reportError("privateNotes.removeDrafts", error),
      );
    }
  }, [services, canCheck, unlistedClientIds]);
}
