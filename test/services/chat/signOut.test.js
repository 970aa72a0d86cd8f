import { noop } from "es-toolkit";

import { createUserSession } from "#services/app/createUserSession";
import { pickAttachment } from "#services/media/pickAttachment";

import {
  buildPdf,
  hashBytes,
  selectInDocumentPicker,
  writePickedFile,
} from "../../support/chat/attachments.js";
import { createTestFirebaseClient } from "../../support/firebase/firebaseClient.js";
import { createTestDevice } from "../../support/app/testDevice.js";

const bytes = buildPdf();

let adapters;
let userSession;

async function openUserSession() {
  const loadedSession = createUserSession({
    firebase: createTestFirebaseClient(),
    adapters,
    connectivity: adapters.connectivity,
    userId: "user-1",
    role: "client",
    onAccessDenied: noop,
  });
  await loadedSession.load();
  return loadedSession;
}

beforeEach(async () => {
  ({ adapters } = createTestDevice());
  userSession = await openUserSession();
  selectInDocumentPicker(writePickedFile(adapters.fileSystem, bytes));
  const { attachment } = await pickAttachment(adapters.fileSystem, "files");
  await userSession.userServices.outbox.enqueue({
    connectionId: "connection-1",
    attachment,
  });
  await userSession.dispose();
});

test("a sign-out leaves no unencrypted copy of an unsent attachment", async () => {
  await userSession.removeSyncedData();

  expect(adapters.fileSystem.listUris()).toEqual([]);
});

test("an unsent attachment is back at the next sign-in", async () => {
  await userSession.removeSyncedData();

  const { outbox, queues } = (await openUserSession()).userServices;

  expect(await queues.countUnsynced()).toMatchObject({ messages: 1 });
  const [{ attachment }] = outbox.collection.getRecords();
  const uri = await outbox.getAttachmentUri(attachment);
  expect(hashBytes(adapters.fileSystem.readFile(uri))).toBe(hashBytes(bytes));
});

test("account deletion removes an unsent attachment", async () => {
  await userSession.removeAllData();

  expect(await adapters.keyValueStorage.getAllKeys()).toEqual([]);
  expect(adapters.fileSystem.listUris()).toEqual([]);
});
