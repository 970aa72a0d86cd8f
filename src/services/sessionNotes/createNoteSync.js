import { uniq } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { AppError } from "#domain/common/errors";
import { hasText, MAX_NOTE_LENGTH } from "#domain/sessionNotes/sessionNotes";
import { createQueue } from "#services/queues/createQueue";
import { createThrottle } from "#services/sessionNotes/createThrottle";
import {
  getNoteDraftKey,
  selectNoteDrafts,
} from "#services/sessions/sessionDrafts";
import { writeNote } from "#services/sessionNotes/writeNote";
import { throwIfAborted } from "#services/sync/abort";
import { createScheduler } from "#services/sync/createScheduler";

function isSendable(draft) {
  return !draft.isRejected && draft.text.length <= MAX_NOTE_LENGTH;
}

/**
 * Keeps each edited note as a draft until the server has its text.
 * `isSessionClosed(sessionId)` distinguishes a permanent denial from a
 * transient one, such as that of an expired token.
 */
export function createNoteSync({ drafts, isSessionClosed, ...dependencies }) {
  const { clock, timeouts } = dependencies;
  const store = createStore(() => ({
    lastCommitsByNoteId: {},
    hasError: false,
  }));
  const scheduler = createScheduler({
    ...dependencies,
    runTask: sendDrafts,
    name: "notes",
  });
  scheduler.store.subscribe(({ error }) =>
    store.setState({ hasError: error !== null }),
  );
  const sendThrottle = createThrottle(scheduler.requestRun, {
    clock,
    intervalMs: timeouts.noteThrottleMs,
  });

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

    // After a lost response, `knownTexts` prevents a false conflict in the
    // retry.
    async function recordAttempt() {
      throwIfAborted(signal);
      await updateDraft(noteId, { knownTexts: uniq([...knownTexts, text]) });
    }

    try {
      const replacedUpdatedAt = await writeNote(dependencies, draft, {
        beforeCommit: recordAttempt,
        signal,
      });
      await handleCommit(draft, replacedUpdatedAt);
    } catch (error) {
      if (
        error.code !== "permission-denied" ||
        !(await isSessionClosed(sessionId))
      ) {
        throw error;
      }
      await handleRejection(noteId);
    }
  }

  // A failing draft does not block the others.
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
    sendThrottle.requestCall();
  }

  /** Resolves once the server has all of the user's text for `sessionId`. */
  async function flush(sessionId) {
    await scheduler.requestRun();
    if (listDrafts().some((draft) => draft.sessionId === sessionId)) {
      throw new AppError("notes-not-saved");
    }
  }

  function stop() {
    sendThrottle.cancel();
    return scheduler.stop();
  }

  function getStatus() {
    const noteDrafts = listDrafts();
    return {
      unsyncedCount: noteDrafts.length,
      pendingCount: noteDrafts.filter(isSendable).length,
    };
  }

  // An unsent note is a draft, which a sign-out keeps and the export includes.
  const queue = createQueue({
    kind: "notes",
    scheduler,
    stores: [drafts.store],
    getStatus,
    stop,
  });

  return { store, editNote, flush, queue };
}
