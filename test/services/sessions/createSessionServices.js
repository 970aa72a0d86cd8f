import { createNoteSync } from "#services/sessions/createNoteSync";
import { selectNoteDrafts } from "#services/sessions/sessionDrafts";
import { createDraftStore } from "#services/storage/createDraftStore";

import { createConnectivitySwitch } from "../../fakes/connectivitySwitch.js";
import { createSignedInClient } from "../../support/firebaseClient.js";
import { addTeardown } from "../../support/teardowns.js";
import { createTestStorage } from "../collections/testStorage.js";

export const NOTE_ID = "note";

/** Returns one device's running services, and `typeNote` for `sessionId`. */
export async function createSessionServices(
  account,
  sessionId,
  { isSessionClosed = () => true } = {},
) {
  const { firestore } = await createSignedInClient(account);
  const { storage } = createTestStorage();
  const drafts = createDraftStore({ storage });
  await drafts.load();
  const dependencies = {
    firestore,
    connectivity: createConnectivitySwitch(),
    userId: account.id,
  };
  const noteSync = createNoteSync({ ...dependencies, drafts, isSessionClosed });
  noteSync.start();
  addTeardown(noteSync.stop);

  return {
    ...dependencies,
    storage,
    noteSync,
    listDrafts: () => selectNoteDrafts(drafts.store.getState()),
    typeNote: (text, { previousText = "", noteId = NOTE_ID } = {}) =>
      noteSync.editNote({ sessionId, noteId, text, previousText }),
  };
}
