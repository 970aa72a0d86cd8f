import { createLocalCollection } from "#services/collections/createLocalCollection";
import { getContent } from "#services/collections/recordContent";

import { createCoreAdapters } from "../../support/app/testDevice.js";
import { createTestStorage } from "./testStorage.js";

let storage;
let notes;

async function loadNotes(options) {
  const collection = createLocalCollection({
    ...createCoreAdapters(),
    storage,
    name: "notes",
    definition: { shardCount: 1, ...options },
  });
  await collection.load();
  return collection;
}

beforeEach(async () => {
  ({ storage } = createTestStorage());
  notes = await loadNotes();
});

test("keeps a saved record, as local, after a restart", async () => {
  await notes.save({ id: "a", text: "One" });

  expect((await loadNotes()).getRecords()).toMatchObject([
    { id: "a", text: "One", syncState: "local", revision: 0 },
  ]);
});

test("keeps concurrent saves to one shard, in call order", async () => {
  await Promise.all(["c", "a", "b"].map((id) => notes.save({ id })));

  const records = (await loadNotes()).getRecords();
  expect(records.map((record) => record.id)).toEqual(["c", "a", "b"]);
});

test("gives each save a new saveId and keeps the editor's revision", async () => {
  const first = await notes.save({ id: "a", revision: 7 });

  const second = await notes.save({ ...first, revision: 3 });

  expect(second.saveId).not.toBe(first.saveId);
  expect(second.revision).toBe(3);
});

test("returns the same array until a record changes", async () => {
  await notes.save({ id: "a" });
  const records = notes.getRecords();

  await notes.remove("absent");
  expect(notes.getRecords()).toBe(records);

  await notes.save({ id: "b" });
  expect(notes.getRecords()).not.toBe(records);
});

test("keeps the identity of an unchanged record", async () => {
  const record = await notes.save({ id: "a" });

  await notes.save({ id: "b" });

  expect(notes.getRecord("a")).toBe(record);
});

test("notifies a subscriber once for a saveMany across shards", async () => {
  notes = await loadNotes({ shardCount: 4 });
  const listener = jest.fn();
  notes.subscribe(listener);

  await notes.saveMany([{ id: "a" }, { id: "b" }, { id: "c" }]);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(notes.store.getState().unsyncedCount).toBe(3);
});

test("replaces a removed record with a tombstone that keeps only tombstoneFields", async () => {
  notes = await loadNotes({ tombstoneFields: ["seriesId"] });
  await notes.save({ id: "a", text: "One", seriesId: "s" });

  await notes.remove("a");

  expect(notes.getRecord("a")).toBeNull();
  expect(notes.getRecords()).toEqual([]);
  expect(notes.getUnsyncedRecords().map(getContent)).toEqual([
    { id: "a", seriesId: "s", isDeleted: true },
  ]);
});

test("leaves nothing in storage of a purged record", async () => {
  await notes.save({ id: "a" });

  await notes.updateRecords(["a"], () => undefined);

  expect(notes.getUnsyncedRecords()).toEqual([]);
  expect(await storage.listKeys()).toEqual([]);
});

test("does not replace a record or a tombstone with a generated record", async () => {
  await notes.saveMany([{ id: "a", text: "Edited" }, { id: "b" }]);
  await notes.remove("b");

  await notes.saveManyGenerated([
    { id: "a", text: "Generated" },
    { id: "b", text: "Generated" },
  ]);

  expect(notes.getRecords()).toMatchObject([{ id: "a", text: "Edited" }]);
});
