// Each test acts as a later release, which adds `energy` and renames `note`.
import { omit } from "es-toolkit";

import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";
import { openJsonExport } from "#domain/transfer/jsonImport";
import { EXPORT_FORMAT } from "#domain/transfer/exportFormat";
import { createLocalCollection } from "#services/collections/createLocalCollection";
import { getContent } from "#services/collections/recordContent";
import { planWrite } from "#services/sync/planWrite";
import { storeDocuments } from "#services/sync/storeDocuments";

import { createCoreAdapters } from "../../support/app/testDevice.js";
import { buildRegistration } from "../../support/journal/registrations.js";
import { createTestStorage } from "./testStorage.js";

const definition = {
  ...COLLECTION_DEFINITIONS.registrations,
  shardCount: 1,
  fields: [...COLLECTION_DEFINITIONS.registrations.fields, "energy"],
  defaults: { energy: 5 },
  upgradeRecord: ({ note, ...record }) => ({ text: note, ...record }),
};
const OLD_RECORD = {
  ...omit(buildRegistration({ id: "a" }), ["text"]),
  note: "One",
  isDeleted: false,
};
const OLD_DOCUMENT = { ...OLD_RECORD, revision: 2, saveIds: ["remote"] };
const UPGRADED_FIELDS = { text: "One", energy: 5 };

let storage;

async function loadCollection(options) {
  const collection = createLocalCollection({
    ...createCoreAdapters(),
    storage,
    name: "registrations",
    definition,
    ...options,
  });
  await collection.load();
  return collection;
}

beforeEach(() => {
  ({ storage } = createTestStorage());
});

afterEach(() => jest.restoreAllMocks());

test("upgrades a record at shard load", async () => {
  const oldCollection = await loadCollection({ definition: { shardCount: 1 } });
  await oldCollection.save(OLD_RECORD);

  expect((await loadCollection()).getRecords()).toMatchObject([
    UPGRADED_FIELDS,
  ]);
});

test("upgrades a pulled document", async () => {
  const collection = await loadCollection();

  await storeDocuments({ collection }, [OLD_DOCUMENT]);

  expect(collection.getRecords()).toMatchObject([UPGRADED_FIELDS]);
});

test("upgrades a saved record, such as one from an old draft", async () => {
  const collection = await loadCollection();

  expect(await collection.save(OLD_RECORD)).toMatchObject(UPGRADED_FIELDS);
});

test("upgrades the server's side of a conflict", () => {
  const record = buildRegistration({
    id: "a",
    text: "Two",
    revision: 1,
    saveId: "local",
  });

  const [, copy] = planWrite({
    record,
    document: OLD_DOCUMENT,
    deviceId: "phone",
    definition,
  });

  expect(copy).toMatchObject(UPGRADED_FIELDS);
});

test("upgrades an imported record before validating it", () => {
  jest.replaceProperty(COLLECTION_DEFINITIONS, "registrations", definition);

  const { rows, parseRow } = openJsonExport(
    JSON.stringify({ format: EXPORT_FORMAT, registrations: [OLD_RECORD] }),
  );

  expect(parseRow(rows[0])).toMatchObject({ entry: { text: "One" } });
});

test("a default does not replace null", async () => {
  const collection = await loadCollection();

  const record = await collection.save({ ...OLD_RECORD, energy: null });

  expect(record.energy).toBeNull();
});

test("a tombstone gets no defaults", async () => {
  const collection = await loadCollection();
  await collection.save(OLD_RECORD);

  await collection.remove("a");

  expect(
    (await loadCollection()).getUnsyncedRecords().map(getContent),
  ).toStrictEqual([{ id: "a", isDeleted: true }]);
});
