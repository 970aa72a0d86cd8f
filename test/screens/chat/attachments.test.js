import { Mutex } from "async-mutex";
import { getDocumentAsync } from "expo-document-picker";
import { getMediaLibraryPermissionsAsync } from "expo-image-picker";
import { shareAsync } from "expo-sharing";

import { CHUNK_BYTES } from "#services/media/attachmentFiles";

import { createMemoryMediaServer } from "../../fakes/memoryMediaStore.js";
import { createConnectedUsers } from "../../support/accounts.js";
import { buildPdf, buildZip, hashBytes } from "../../support/attachments.js";
import {
  attachFile,
  attachPhoto,
  launchChat,
  openChat,
} from "../../support/chatScreen.js";
import { launchApp } from "../../support/launchApp.jsx";
import { lockApp } from "../../support/settings.js";
import { createTestDevice } from "../../support/testDevice.js";
import { waitUntil } from "../../support/waitUntil.js";

let client;
let therapist;

beforeEach(async () => {
  ({ client, therapist } = await createConnectedUsers());
});

test("shows a PDF by name, and downloads it when tapped", async () => {
  const bytes = buildPdf();
  const clientApp = await launchChat(client);
  await attachFile(clientApp, bytes, "../Café plan (1).pdf");
  await clientApp.press("Send");
  await clientApp.findByText("Sent");
  const app = await launchChat(therapist);
  const { fileSystem } = app.adapters;
  await app.findByText("../Café plan (1).pdf");
  expect(fileSystem.listUris()).toEqual([]);

  await app.press("Open ../Café plan (1).pdf");

  await waitUntil(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:\/\/\/cache\/attachments\/[\w-]+\/\w+\.pdf$/);
  expect(hashBytes(fileSystem.readFile(uri))).toBe(hashBytes(bytes));
});

test("opens no PDF whose download ends while the app is locked", async () => {
  const therapistApp = await launchChat(therapist);
  await attachFile(therapistApp, buildPdf(), "plan.pdf");
  await therapistApp.press("Send");
  const app = await launchApp({ account: client });
  await app.press("Turn on app lock");
  await app.findByText("App lock is on");
  await openChat(app, client.role);
  const writeMutex = new Mutex();
  await writeMutex.acquire();
  app.adapters.fileSystem.appendBytes = () => writeMutex.waitForUnlock();
  shareAsync.mockClear();
  await app.press("Open plan.pdf");
  const button = app.getByLabelText("Open plan.pdf");
  await waitUntil(() => expect(button).toBeBusy());

  await lockApp(app);
  writeMutex.release();

  await waitUntil(() => expect(button).not.toBeBusy());
  expect(shareAsync).not.toHaveBeenCalled();
});

test.each([
  [/This file is empty/, () => buildPdf(0)],
  [/This file is not a picture or a PDF/, buildZip],
  [/This file is 20\.1 MB/, () => buildPdf(20 * 1_048_576 + 1)],
])("refuses a file with the reason %s", async (reason, buildBytes) => {
  const app = await launchChat(client);

  await attachFile(app, buildBytes(), "notes.pdf");

  expect(await app.findByText(reason)).toBeVisible();
  expect(app.getByLabelText("Send")).toBeDisabled();
});

test("denied photo access disables photos with a hint, and not files", async () => {
  getMediaLibraryPermissionsAsync.mockResolvedValueOnce({ status: "denied" });
  const app = await launchChat(client);

  await app.press("Add an attachment");

  expect(await app.findByText(/no access to your photos/)).toBeVisible();
  expect(app.getByLabelText("Photo")).toBeDisabled();
  expect(app.getByLabelText("File")).toBeEnabled();
});

test("gives a hint when access to a file is denied", async () => {
  getDocumentAsync.mockRejectedValueOnce(new Error("Permission denied"));
  const app = await launchChat(client);

  await app.press("Add an attachment");
  await app.press("File");

  expect(await app.findByText(/that Tidenote may access it/)).toBeVisible();
});

test("shows the progress of an upload", async () => {
  const { createMediaStore, holdChunk } = createMemoryMediaServer();
  const app = await launchChat(client, createTestDevice({ createMediaStore }));
  holdChunk(1);

  await attachFile(app, buildPdf(2 * CHUNK_BYTES));
  await app.press("Send");

  expect(
    await app.findByRole("progressbar", {
      name: "Uploading",
      value: { now: 50 },
    }),
  ).toBeVisible();
});

test("opens an unsent picture full screen after a restart offline", async () => {
  const firstApp = await launchChat(client);
  firstApp.setOnline(false);
  await attachPhoto(firstApp);
  await firstApp.press("Send");
  await firstApp.findByText("Sending");
  const app = await openChat(await firstApp.restart());

  await app.press("Open picture");

  expect(await app.findByLabelText("Picture, full screen")).toBeVisible();
});

test("leaves nothing of a client's message on a therapist's disk", async () => {
  const clientApp = await launchChat(client);
  await attachPhoto(clientApp);
  await clientApp.press("Send");
  await clientApp.findByText("Sent");
  const firstApp = await launchChat(therapist);
  await firstApp.findByLabelText("Open picture");

  const app = await firstApp.restart();

  const { fileSystem, keyValueStorage } = app.adapters;
  await waitUntil(() => expect(fileSystem.listUris()).toEqual([]));
  const keys = await keyValueStorage.getAllKeys();
  expect(keys.filter((key) => key.startsWith(therapist.id))).toEqual([
    `${therapist.id}:profile`,
  ]);
});
