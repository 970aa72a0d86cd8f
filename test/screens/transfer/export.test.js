import Papa from "papaparse";

import { ROUTES } from "#constants/routes";
import { createNewestMessagesQuery } from "#services/chat/messageQueries";
import { createNotesQuery } from "#services/sessions/sessionQueries";

import {
  createClient,
  createTherapist,
} from "../../support/account/accounts.js";
import { interceptCallable } from "../../support/app/appServices.js";
import {
  buildConnection,
  buildSession,
} from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import {
  selectInDocumentPicker,
  writePickedFile,
} from "../../support/chat/attachments.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { writeRegistrations } from "../../support/journal/journal.js";
import { buildRegistration } from "../../support/journal/registrations.js";
import {
  launchSettings,
  lockApp,
  pressLabels,
  renderSettings,
  unlockApp,
} from "../../support/settings/settings.js";
import { buildDaylioCsv } from "../../support/transfer/daylio.js";
import { chooseFile } from "../../support/transfer/pickFile.js";

async function exportBytes(app) {
  const { fileSystem, sharing } = app.adapters;
  await app.press(/^Export as JSON/);
  await app.press("Create export");
  await app.findByText(/holds only what is on this phone/);
  return fileSystem.readFile(sharing.shareFile.mock.lastCall[0]);
}

async function exportCsvRows(app) {
  await app.press("Export 1 registration");
  await waitUntil(() =>
    expect(app.adapters.sharing.shareFile).toHaveBeenCalled(),
  );
  const bytes = app.adapters.fileSystem.readFile(
    app.adapters.sharing.shareFile.mock.lastCall[0],
  );
  const options = { header: true, skipEmptyLines: true };
  return Papa.parse(new TextDecoder().decode(bytes), options).data;
}

test("hands the JSON export to the share sheet", async () => {
  const client = await createClient();
  await writeRegistrations(client, [{ text: "Mine", isPrivate: true }]);
  const app = await launchSettings(client, "Export as JSON");

  await pressLabels(app, "Create export");

  await waitUntil(() =>
    expect(app.adapters.sharing.shareFile).toHaveBeenCalledTimes(1),
  );
  const [uri, mimeType] = app.adapters.sharing.shareFile.mock.lastCall;
  const text = new TextDecoder().decode(app.adapters.fileSystem.readFile(uri));
  expect(mimeType).toBe("application/json");
  expect(JSON.parse(text).registrations).toMatchObject([{ text: "Mine" }]);
});

test("an export that finishes while locked waits for the user", async () => {
  const app = await launchSettings(await createTherapist(), "Export as JSON");
  const { fileSystem } = app.adapters;
  interceptCallable("exportUserData", (sendRequest) =>
    lockApp(app).then(sendRequest),
  );

  await pressLabels(app, "Create export");
  await waitUntil(() =>
    JSON.parse(
      new TextDecoder().decode(fileSystem.readFile(fileSystem.listUris()[0])),
    ),
  );
  await unlockApp(app);

  await app.findByText(/Your export is ready/);
  expect(app.adapters.sharing.shareFile).not.toHaveBeenCalled();
  await pressLabels(app, "Save or share the file");
  await waitUntil(() =>
    expect(app.adapters.sharing.shareFile).toHaveBeenCalledTimes(1),
  );
});

test("an offline export holds the phone's data, and says what it lacks", async () => {
  const connection = buildConnection();
  const session = buildSession();
  const app = await renderScreen(ROUTES.SETTINGS, {
    records: {
      registrations: [buildRegistration({ text: "Synced" })],
      tasks: null,
    },
    connections: [connection],
    sessions: [session],
  });
  const { collections, outbox } = app.getClientServices();
  await collections.registrations.save(buildRegistration({ text: "Unsynced" }));
  await outbox.enqueue({ connectionId: connection.id, body: "Unsent" });
  app.setQueryValue(
    (services) => createNewestMessagesQuery(services, connection.id),
    [{ id: "message", body: "Received" }],
  );
  app.setQueryValue(
    (services) => createNotesQuery(services, session.id),
    [{ id: "note", text: "Sleep" }],
  );

  const data = JSON.parse(new TextDecoder().decode(await exportBytes(app)));

  expect(data.registrations.map(({ text }) => text)).toEqual([
    "Unsynced",
    "Synced",
  ]);
  expect(data).toMatchObject({
    incomplete: { notice: expect.stringContaining("may be missing") },
    users: [{ role: "client" }],
    connections: [{ id: connection.id }],
    sessions: [{ id: session.id }],
    notes: [{ sessionId: session.id, text: "Sleep" }],
    messages: [{ body: "Unsent" }, { body: "Received" }],
  });
  expect(data.incomplete.collections).toContain("tasks");
  expect(data.incomplete.collections).not.toContain("registrations");
});

test("an offline export imports again", async () => {
  const registration = buildRegistration({ text: "A walk" });
  const bytes = await exportBytes(
    await renderScreen(ROUTES.SETTINGS, {
      records: { registrations: [registration] },
    }),
  );
  const app = await renderScreen(ROUTES.IMPORT);
  selectInDocumentPicker(
    writePickedFile(app.adapters.fileSystem, bytes, "export.json"),
  );

  await app.press("Choose a file");
  await app.press("Import 1 registration");

  await app.findByText("1 registration imported");
  expect(app.listRecords("registrations")).toMatchObject([{ text: "A walk" }]);
});

test("an imported note has the same text in the Journal and the CSV", async () => {
  const note = 'Tea, "cake"\nand sun 😊';
  const app = await renderScreen(ROUTES.IMPORT);
  await chooseFile(app, buildDaylioCsv([{ note, activities: "work | choir" }]));
  await pressLabels(app, "Import 1 registration", "Open Journal");
  expect(await app.findByText(note)).toBeVisible();

  await app.press("Settings");
  await pressLabels(app, "Export as CSV", "Include “Only for me”");

  expect(await exportCsvRows(app)).toMatchObject([
    {
      Date: "2024-05-30",
      Time: "20:05",
      Text: note,
      Activities: "Work | choir",
      "Only for me": "Yes",
    },
  ]);
});

test("the CSV leaves out private registrations by default", async () => {
  const registrations = [
    buildRegistration({ text: "=1+1" }),
    buildRegistration({ isPrivate: true }),
  ];

  const app = await renderSettings(["Export as CSV"], {
    records: { registrations },
  });

  expect(await exportCsvRows(app)).toMatchObject([{ Text: "'=1+1" }]);
});
