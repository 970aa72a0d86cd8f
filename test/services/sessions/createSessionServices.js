import { createNoteSync } from "#services/sessionNotes/createNoteSync";
import { selectNoteDrafts } from "#services/sessions/sessionDrafts";
import { createDraftStore } from "#services/drafts/createDraftStore";

import { createConnectivitySwitch } from "../../fakes/connectivitySwitch.js";
import { createCoreAdapters } from "../../support/app/testDevice.js";
import { createSignedInClient } from "../../support/firebase/firebaseClient.js";
import { addTeardown } from "../../support/common/teardowns.js";
import { createTestStorage } from "../collections/testStorage.js";

export const NOTE_ID = "note";

/** Returns one device's running services, and `typeNote` for `sessionId`. */
export async function createSessionServices(
  account,
  sessionId,
  { isSessionClosed = () => true, timeouts } = {},
) {
  const { firestore } = await createSignedInClient(account);
  const { storage } = createTestStorage();
  const adapters = createCoreAdapters();
  const drafts = createDraftStore({ ...adapters, storage });
  await drafts.load();
  const dependencies = {
    ...adapters,
    timeouts: { ...adapters.timeouts, minRetryDelayMs: 20, ...timeouts },
    firestore,
    connectivity: createConnectivitySwitch(),
    userId: account.id,
  };
  const noteSync = createNoteSync({ ...dependencies, drafts, isSessionClosed });
  noteSync.queue.start();
  addTeardown(noteSync.queue.stop);

  return {
    ...dependencies,
    storage,
    drafts,
    noteSync,
    listDrafts: () => selectNoteDrafts(drafts.store.getState()),
    typeNote: (text, { previousText = "", noteId = NOTE_ID } = {}) =>
      noteSync.editNote({ sessionId, noteId, text, previousText }),
  };
}
