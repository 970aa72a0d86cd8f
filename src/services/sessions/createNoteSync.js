import { uniq } from "es-toolkit";
import throttle from "es-toolkit/compat/throttle";
import { createStore } from "zustand/vanilla";

import { AppError } from "#domain/errors";
import { hasText, MAX_NOTE_LENGTH } from "#domain/sessionNotes";
import {
  getNoteDraftKey,
  selectNoteDrafts,
} from "#services/sessions/sessionDrafts";
import { writeNote } from "#services/sessions/writeNote";
import { runAbortable, throwIfAborted } from "#services/sync/abort";
import { createScheduler } from "#services/sync/createScheduler";

const SEND_INTERVAL_MS = 400;

function isSendable(draft) {
  return !draft.isRejected && draft.text.length <= MAX_NOTE_LENGTH;
}

/**
 * Keeps each edited note as a draft until the server has its text, whichever
 * screen is open. `isSessionClosed(sessionId)` tells a final denial from one
 * that a retry can overcome, such as that of an outdated token.
 */
export function createNoteSync({
  firestore,
  connectivity,
  userId,
  drafts,
  isSessionClosed,
}) {
  const store = createStore(() => ({
    lastCommitsByNoteId: {},
    hasError: false,
  }));
  const scheduler = createScheduler({
    connectivity,
    runTask: sendDrafts,
    onError: () => store.setState({ hasError: true }),
  });
  const requestSend = throttle(scheduler.requestRun, SEND_INTERVAL_MS);

  const listDrafts = () => selectNoteDrafts(drafts.store.getState());
  const getDraft = (noteId) => drafts.getDraft(getNoteDraftKey(noteId));
  const removeDraft = (noteId) => drafts.removeDraft(getNoteDraftKey(noteId));

  /** Does nothing if the user has dismissed the draft. */
  async function updateDraft(noteId, changes) {
    const draft = getDraft(noteId);
    if (draft) {
      await drafts.saveDraft(getNoteDraftKey(noteId), { ...draft, ...changes });
    }
  }

  function handleCommit({ sessionId, noteId, text }, replacedUpdatedAt) {
    store.setState(({ lastCommitsByNoteId }) => ({
      lastCommitsByNoteId: {
        ...lastCommitsByNoteId,
        [noteId]: { sessionId, noteId, text, replacedUpdatedAt },
      },
    }));
    return getDraft(noteId)?.text === text
      ? removeDraft(noteId)
      : updateDraft(noteId, { knownTexts: [text] });
  }

  function handleRejection(noteId) {
    const draft = getDraft(noteId);
    return draft && hasText(draft)
      ? updateDraft(noteId, { isRejected: true })
      : removeDraft(noteId);
  }

  async function sendDraft(draft, signal) {
    const { sessionId, noteId, text, knownTexts } = draft;

    // If the reply is lost, the next attempt must know this text as its own.
    async function recordAttempt() {
      throwIfAborted(signal);
      await updateDraft(noteId, { knownTexts: uniq([...knownTexts, text]) });
    }

    try {
      const replacedUpdatedAt = await runAbortable(
        () => writeNote({ firestore, userId }, draft, recordAttempt),
        signal,
      );
      await handleCommit(draft, replacedUpdatedAt);
    } catch (error) {
      if (error.code !== "permission-denied" || !isSessionClosed(sessionId)) {
        throw error;
      }
      await handleRejection(noteId);
    }
  }

  // One failing draft does not hold up the others.
  async function sendDrafts(signal) {
    const results = await Promise.allSettled(
      listDrafts()
        .filter(isSendable)
        .map((draft) => sendDraft(draft, signal)),
    );
    const failure = results.find(({ status }) => status === "rejected");
    if (failure) {
      throw failure.reason;
    }
    store.setState({ hasError: false });
  }

  /** `previousText` is what the input showed before this change. */
  function editNote({ sessionId, noteId, text, previousText }) {
    const knownTexts = getDraft(noteId)?.knownTexts ?? [previousText];
    drafts.saveDraft(getNoteDraftKey(noteId), {
      sessionId,
      noteId,
      text,
      knownTexts,
    });
    requestSend();
  }

  /** Resolves once the server has all of the user's text for `sessionId`. */
  async function flush(sessionId) {
    await scheduler.requestRun();
    if (listDrafts().some((draft) => draft.sessionId === sessionId)) {
      throw new AppError("notes-not-saved");
    }
  }

  function stop() {
    requestSend.cancel();
    return scheduler.stop();
  }

  return { store, start: scheduler.start, stop, editNote, flush };
}
