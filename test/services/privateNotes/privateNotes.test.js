import {
  getPrivateDraftKey,
  removeDraftsIfDeleted,
} from "#services/privateNotes/privateNoteDrafts";
import { savePrivateNote } from "#services/privateNotes/privateNoteWrites";

import { createConnectedUsers } from "../../support/account/accounts.js";
import { readCollection } from "../../support/firebase/adminFirestore.js";
import { createSessionServices } from "../sessions/createSessionServices.js";

let services;
let subject;

beforeEach(async () => {
  const { client, therapist, connectionId } = await createConnectedUsers();
  services = await createSessionServices(therapist);
  subject = { connectionId, clientId: client.id, sessionId: null };
});

test("concurrent edits of one note keep both texts, also when repeated", async () => {
  await savePrivateNote(services, { id: "note", subject, text: "Plan" });
  const editSubject = { ...subject, noteId: "note", baseText: "Plan" };

  for (const text of ["Walk", "Walk", "Swim", "Swim"]) {
    await savePrivateNote(services, { id: text, subject: editSubject, text });
  }

  const notes = await readCollection(`users/${services.userId}/privateNotes`);
  expect(notes.map(({ text }) => text).sort()).toEqual(["Swim", "Walk"]);
});

test("only the drafts on a deleted client are removed", async () => {
  const subjects = [subject, { ...subject, clientId: "deleted" }];
  for (const draftSubject of subjects) {
    await services.drafts.saveDraft(getPrivateDraftKey(draftSubject), {
      subject: draftSubject,
      text: "Plan",
    });
    await removeDraftsIfDeleted(services, draftSubject.clientId);
  }

  expect(Object.values(services.drafts.store.getState())).toMatchObject([
    { subject },
  ]);
});
