import { identity, noop, range } from "es-toolkit";

import {
  buildExportHeader,
  serializePages,
} from "#domain/transfer/exportFormat";
import { getContent } from "#services/collections/recordContent";
import { writeJsonExport } from "#services/transfer/writeJsonExport";
import { importFile } from "#services/transfer/importRegistrations";
import { MAX_IMPORT_BYTES } from "#domain/transfer/importLimits";

import { createMemoryFileSystem } from "../../../dev/standIns/memoryFileSystem.js";
import { createClient } from "../../support/account/accounts.js";
import { startServices } from "../../support/app/appServices.js";
import { buildDaylioCsv } from "../../support/transfer/daylio.js";
import { pickFile } from "../../support/transfer/pickFile.js";
import { buildRegistration } from "../../support/journal/registrations.js";
import { writeSyncedRecords } from "../../support/firebase/syncedRecords.js";
import {
  createOneDevice,
  createTwoDevices,
  editRecord,
  getValues,
  readRegistrations,
  syncInOrder,
} from "../sync/support/devices.js";
import { createFirestoreServer } from "../sync/support/firestoreServer.js";
import { createMemoryServer } from "../sync/support/memoryServer.js";

const COLLECTION_NAMES = ["activities", "registrations"];
const ROWS = [{ note: "First\nday" }, { note: "Second" }];
const DAYLIO_CSV = buildDaylioCsv(ROWS);

async function importText({ client, device }, text, options) {
  const fileSystem = createMemoryFileSystem();
  await importFile(
    { collections: device.sync.collections, userId: client.id },
    await pickFile(text, fileSystem),
    { isShared: false, getActivityLabel: identity, ...options },
  );
  return fileSystem;
}

async function createImporter(createServer = createMemoryServer) {
  const { server, client, phone } = await createOneDevice(
    createServer,
    COLLECTION_NAMES,
  );
  return { server, client, device: phone, collection: phone.registrations };
}

/** Returns the JSON export of a new account with `registrations`. */
async function createJsonExport(registrations) {
  const account = await createClient();
  await writeSyncedRecords(account, "registrations", registrations);
  const { userServices, adapters } = await startServices({ account });
  const { uri } = await writeJsonExport(userServices, {
    fileSystem: adapters.fileSystem,
    signal: new AbortController().signal,
    onProgress: noop,
  });
  return new TextDecoder().decode(adapters.fileSystem.readFile(uri));
}

/** Returns the same format without a server. */
async function serializeExport(recordsByName) {
  const header = buildExportHeader("exporter", "2027-02-10T09:00:00.000Z");
  const pages = Object.entries(recordsByName).map(
    ([collectionName, records]) => ({ collectionName, records }),
  );
  let text = "";
  for await (const part of serializePages(header, pages, noop)) {
    text += part;
  }
  return text;
}

test("removes the picker's copy of the file", async () => {
  const fileSystem = await importText(await createImporter(), DAYLIO_CSV);

  expect(fileSystem.listUris()).toEqual([]);
});

test("adds only the new row of a later, re-saved export", async () => {
  const importer = await createImporter();
  await importText(importer, DAYLIO_CSV);
  const laterRows = [{ note: "Third" }, ...ROWS].map((row) => ({
    ...row,
    full_date: "30-5-2024",
    time: "8:05 PM",
  }));

  await importText(
    importer,
    buildDaylioCsv(laterRows, { delimiter: ";" }).replaceAll("\n", "\r\n"),
  );

  expect(getValues(importer.collection, "text")).toEqual([
    "First\nday",
    "Second",
    "Third",
  ]);
});

test("keeps identical rows of one minute separate", async () => {
  const importer = await createImporter();

  await importText(importer, buildDaylioCsv([{}, {}]));
  await importText(importer, buildDaylioCsv([{}, {}, {}]));

  expect(importer.collection.getRecords()).toHaveLength(3);
});

test("a device that has not pulled undoes no edit, deletion or privacy", async () => {
  const { server, client, phone, tablet } = await createTwoDevices(
    createMemoryServer,
    COLLECTION_NAMES,
  );
  await importText({ client, device: phone }, DAYLIO_CSV);
  const [edited, deleted] = phone.registrations.getRecords();
  await editRecord(phone.registrations, edited.id, { text: "Edited" });
  await phone.registrations.remove(deleted.id);
  await syncInOrder(phone);
  const expected = await readRegistrations(server);

  await importText({ client, device: tablet }, DAYLIO_CSV, { isShared: true });
  await syncInOrder(tablet);

  expect(await readRegistrations(server)).toEqual(expected);
  expect(tablet.registrations.getRecords()).toMatchObject([
    { text: "Edited", isPrivate: true },
  ]);
});

test("writes each shard once, with progress up to 1", async () => {
  const importer = await createImporter();
  const rows = range(1000).map((index) => ({ note: `Entry ${index}` }));
  const writtenKeys = [];
  const onProgress = jest.fn();
  importer.device.keyValueStorage.beforeWrite = (key) => writtenKeys.push(key);

  await importText(importer, buildDaylioCsv(rows), { onProgress });

  expect(importer.collection.getRecords()).toHaveLength(1000);
  expect(writtenKeys).toEqual([...new Set(writtenKeys)]);
  expect(onProgress.mock.calls[0][0]).toBeLessThan(1);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test("a JSON export gives another account the same registrations", async () => {
  const thoughtRecord = {
    evidenceFor: "For",
    evidenceAgainst: "",
    balancedThought: "Balanced",
    moodAfter: 7,
  };
  const registrations = [
    buildRegistration({ id: "a", utcOffsetMinutes: 540, thoughtRecord }),
    buildRegistration({ id: "b", feelings: ["calm"], isPrivate: true }),
  ];
  const importer = await createImporter(createFirestoreServer);

  await importText(importer, await createJsonExport(registrations), {
    isShared: true,
  });
  await syncInOrder(importer.device);

  expect(await readRegistrations(importer.server)).toMatchObject(
    registrations.map((record) => ({
      ...record,
      clientId: importer.client.id,
    })),
  );
});

test("a Daylio file adds nothing to a journal that moved to another account", async () => {
  const first = await createImporter();
  await importText(first, DAYLIO_CSV);
  const second = await createImporter();
  const registrations = first.collection.getRecords().map(getContent);
  await importText(second, await serializeExport({ registrations }));

  await importText(second, DAYLIO_CSV);

  expect(second.collection.getRecords()).toHaveLength(ROWS.length);
});

test("imports a JSON export whose attachments take it over 20 MB", async () => {
  const text = 'Not the end: ],\n"tasks":[';
  const largeText = await serializeExport({
    registrations: [buildRegistration({ text })],
    chunks: [{ data: "A".repeat(MAX_IMPORT_BYTES) }],
  });
  const importer = await createImporter();

  await importText(importer, largeText);

  expect(largeText.length).toBeGreaterThan(MAX_IMPORT_BYTES);
  expect(getValues(importer.collection, "text")).toEqual([text]);
});
