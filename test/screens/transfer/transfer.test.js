import { Buffer } from "node:buffer";

import { range } from "es-toolkit";
import { shareAsync } from "expo-sharing";
import Papa from "papaparse";

import { createClient } from "../../support/accounts.js";
import {
  selectInDocumentPicker,
  writePickedFile,
} from "../../support/attachments.js";
import { buildDaylioCsv } from "../../support/daylio.js";
import {
  readRegistrations,
  SHARD_KEY_PREFIX,
  writeRegistrations,
} from "../../support/journal.js";
import { launchApp } from "../../support/launchApp.jsx";
import { launchSettings, pressLabels } from "../../support/settings.js";
import { createTestDevice } from "../../support/testDevice.js";
import { waitUntil } from "../../support/waitUntil.js";

async function chooseFile(app, text) {
  const { fileSystem } = app.adapters;
  selectInDocumentPicker(
    writePickedFile(fileSystem, Buffer.from(text), "daylio.csv"),
  );
  await app.press("Choose a file");
}

async function launchWithFile(text) {
  const client = await createClient();
  const app = await launchSettings(client, "Import");
  await chooseFile(app, text);
  return { app, client };
}

function waitForRegistrations(client, expectedCount) {
  return waitUntil(async () => {
    const registrations = await readRegistrations(client);
    expect(registrations).toHaveLength(expectedCount);
    return registrations;
  });
}

async function exportCsvRows(app) {
  shareAsync.mockClear();
  await app.press("Export 1 registration");
  await waitUntil(() => expect(shareAsync).toHaveBeenCalled());
  const bytes = app.adapters.fileSystem.readFile(shareAsync.mock.lastCall[0]);
  const options = { header: true, skipEmptyLines: true };
  return Papa.parse(new TextDecoder().decode(bytes), options).data;
}

test("asks once about a custom mood, and imports privately", async () => {
  const rows = ["good", "drained", "Drained"].map((mood) => ({ mood }));
  const { app, client } = await launchWithFile(buildDaylioCsv(rows));
  await app.findByText("Where does “drained” belong?");
  expect(app.getByLabelText("Import 3 registrations")).toBeDisabled();

  await app.press("Mood 3 of 10");
  await app.press("Import 3 registrations");

  const registrations = await waitForRegistrations(client, 3);
  expect(registrations.map(({ mood }) => mood).sort()).toEqual([3, 3, 8]);
  expect(registrations.every(({ isPrivate }) => isPrivate)).toBe(true);
});

test("shares the imported registrations with one switch", async () => {
  const { app, client } = await launchWithFile(buildDaylioCsv([{}]));

  await pressLabels(app, "Share with my therapist", "Import 1 registration");

  expect(await waitForRegistrations(client, 1)).toMatchObject([
    { isPrivate: false },
  ]);
});

test("previews the count and the rows that it cannot read", async () => {
  const rows = [{}, { time: "evening" }, { full_date: "2999-01-01" }];

  const { app } = await launchWithFile(buildDaylioCsv(rows));

  expect(await app.findByText("1 new registration")).toBeVisible();
  expect(app.getByText(/Row 3: “evening” is not a time/)).toBeVisible();
  expect(app.getByText("Row 4: the date is in the future.")).toBeVisible();
});

test("finds nothing new in a file that was imported before", async () => {
  const csvText = buildDaylioCsv([{}]);
  const { app } = await launchWithFile(csvText);
  await app.press("Import 1 registration");
  await app.findByText("1 registration imported");
  await app.press("Back");
  await app.press("Import");

  await chooseFile(app, csvText);

  expect(await app.findByText("Nothing new to import")).toBeVisible();
});

test("names the missing column of a bank statement", async () => {
  const { app, client } = await launchWithFile("Date,Amount\n2024-05-30,-4.20");

  expect(
    await app.findByText(/This is not a Daylio export: the column “full_date”/),
  ).toBeVisible();
  expect(await readRegistrations(client)).toEqual([]);
});

test("imports the rest after a storage failure halfway", async () => {
  const rows = range(20).map((index) => ({ note: `Entry ${index}` }));
  const { app, client } = await launchWithFile(buildDaylioCsv(rows));
  let shardWriteCount = 0;
  app.adapters.keyValueStorage.beforeWrite = (key) => {
    if (key.includes(SHARD_KEY_PREFIX) && ++shardWriteCount === 5) {
      throw new Error("Storage is full");
    }
  };
  await app.press("Import 20 registrations");
  await app.findByText(/Not everything could be saved/);

  await app.press(/^Import \d+ registrations/);

  expect(await waitForRegistrations(client, 20)).toHaveLength(20);
});

test("offers no import before the first pull is complete", async () => {
  const device = createTestDevice();
  device.adapters.keyValueStorage.beforeWrite = (key) => {
    if (key.includes("sync/cursors/registrations")) {
      throw new Error("Storage is full");
    }
  };
  const app = await launchApp({ account: await createClient(), device });

  await pressLabels(app, "Settings", "Import");

  await app.findByText("From Daylio");
  expect(app.getByLabelText("Choose a file")).toBeDisabled();
});

test("an imported note has the same text in the Journal and the CSV", async () => {
  const note = 'Tea, "cake"\nand sun 😊';
  const { app } = await launchWithFile(buildDaylioCsv([{ note }]));
  await pressLabels(app, "Import 1 registration", "Open Journal");
  expect(await app.findByText(note)).toBeVisible();

  await app.press("Settings");
  await pressLabels(app, "Export as CSV", "Include “Only for me”");

  expect(await exportCsvRows(app)).toMatchObject([
    { Date: "2024-05-30", Time: "20:05", Text: note, "Only for me": "Yes" },
  ]);
});

test("the CSV leaves out private registrations by default", async () => {
  const client = await createClient();
  await writeRegistrations(client, [{ text: "=1+1" }, { isPrivate: true }]);

  const app = await launchSettings(client, "Export as CSV");

  expect(await exportCsvRows(app)).toMatchObject([{ Text: "'=1+1" }]);
});
