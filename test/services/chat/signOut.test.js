import { noop } from "es-toolkit";

import { createUserServices } from "#services/app/createUserServices";
import { pickAttachment } from "#services/media/pickAttachment";

import {
  buildPdf,
  hashBytes,
  selectInDocumentPicker,
  writePickedFile,
} from "../../support/attachments.js";
import { createTestFirebaseClient } from "../../support/firebaseClient.js";
import { createTestDevice } from "../../support/testDevice.js";

const bytes = buildPdf();

let adapters;
let services;

async function openUserServices() {
  const userServices = createUserServices({
    firebase: createTestFirebaseClient(),
    adapters,
    connectivity: adapters.connectivity,
    userId: "user-1",
    role: "client",
    onAccessDenied: noop,
  });
  await userServices.load();
  return userServices;
}

beforeEach(async () => {
  ({ adapters } = createTestDevice());
  services = await openUserServices();
  selectInDocumentPicker(writePickedFile(adapters.fileSystem, bytes));
  const { attachment } = await pickAttachment(adapters.fileSystem, "files");
  await services.outbox.enqueue({ connectionId: "connection-1", attachment });
  await services.dispose();
});

test("a sign-out leaves no unencrypted copy of an unsent attachment", async () => {
  await services.removeSyncedData();

  expect(adapters.fileSystem.listUris()).toEqual([]);
});

test("an unsent attachment is back at the next sign-in", async () => {
  await services.removeSyncedData();

  const { outbox } = await openUserServices();

  expect(await outbox.countUnsent()).toBe(1);
  const [{ attachment }] = outbox.collection.getRecords();
  const uri = await outbox.getAttachmentUri(attachment);
  expect(hashBytes(adapters.fileSystem.readFile(uri))).toBe(hashBytes(bytes));
});

test("account deletion removes an unsent attachment", async () => {
  await services.removeAllData();

  expect(await adapters.keyValueStorage.getAllKeys()).toEqual([]);
  expect(adapters.fileSystem.listUris()).toEqual([]);
});
