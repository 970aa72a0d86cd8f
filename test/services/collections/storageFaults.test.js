import { Mutex } from "async-mutex";

import { createLocalCollection } from "#services/collections/createLocalCollection";

import { allowErrors } from "../../support/app/reportedErrors.js";
import { createCoreAdapters } from "../../support/app/testDevice.js";
import { createTestStorage, throwStorageError } from "./testStorage.js";

// With two shards, the ids "a" and "c" are in shard 1, and "b" in shard 0.
const SHARD_1_KEY = "user:collections/notes/1";

let storage;
let keyValueStorage;

const createNotes = () =>
  createLocalCollection({
    ...createCoreAdapters(),
    storage,
    name: "notes",
    definition: { shardCount: 2 },
  });
const getIds = (notes) =>
  notes
    .getRecords()
    .map((record) => record.id)
    .sort();

beforeEach(async () => {
  ({ storage, keyValueStorage } = createTestStorage());
  await createNotes().saveMany([{ id: "a", text: "One" }, { id: "b" }]);
});

test("stays loading during a slow read, and applies a save after it", async () => {
  const readLock = new Mutex();
  const releaseRead = await readLock.acquire();
  keyValueStorage.beforeRead = () => readLock.waitForUnlock();
  const notes = createNotes();
  const load = notes.load();
  const save = notes.save({ id: "c" });
  expect(notes.store.getState().status).toBe("loading");

  releaseRead();
  await Promise.all([load, save]);

  expect(getIds(notes)).toEqual(["a", "b", "c"]);
});

test("reports a failed read, writes nothing, and loads everything at the next launch", async () => {
  const expectedValues = new Map(keyValueStorage.values);
  keyValueStorage.beforeRead = throwStorageError;
  const notes = createNotes();

  expect(await notes.load()).toBe("error");
  await expect(notes.save({ id: "c" })).rejects.toThrow("unreadable");
  expect(keyValueStorage.values).toEqual(expectedValues);

  keyValueStorage.beforeRead = null;
  const restartedNotes = createNotes();
  await restartedNotes.load();
  expect(getIds(restartedNotes)).toEqual(["a", "b"]);
});

test("recovers from a failed read when load is called again", async () => {
  keyValueStorage.beforeRead = throwStorageError;
  const notes = createNotes();
  await notes.load();
  keyValueStorage.beforeRead = null;

  expect(await notes.load()).toBe("ready");
  expect(getIds(notes)).toEqual(["a", "b"]);
});

test("reads a damaged shard as empty, and accepts writes to it", async () => {
  keyValueStorage.values.set(SHARD_1_KEY, "corrupt");
  const notes = createNotes();

  expect(await notes.load()).toBe("ready");
  await notes.save({ id: "c" });

  expect(getIds(notes)).toEqual(["b", "c"]);
  expect([...keyValueStorage.values.values()]).toContain("corrupt");
});

test("leaves a damaged shard unread while its damage handler fails", async () => {
  allowErrors("storage.read.notes");
  keyValueStorage.values.set(SHARD_1_KEY, "corrupt");
  const notes = createNotes();
  notes.setDamageHandler(throwStorageError);

  expect(await notes.load()).toBe("error");
  await expect(notes.save({ id: "c" })).rejects.toThrow("unreadable");
  expect(keyValueStorage.values.get(SHARD_1_KEY)).toBe("corrupt");
});

test("lists an unreadable shard among the keys that hold data", async () => {
  keyValueStorage.beforeRead = throwStorageError;
  const notes = createNotes();

  await notes.purgeSynced();

  expect(notes.getStorageKeys()).toContain("collections/notes/1");
});

test("rejects a save whose write fails, and keeps the earlier record", async () => {
  const notes = createNotes();
  keyValueStorage.beforeWrite = throwStorageError;

  await expect(notes.save({ id: "a", text: "Two" })).rejects.toThrow(
    "Storage failed",
  );

  keyValueStorage.beforeWrite = null;
  await notes.save({ id: "c" });
  expect(notes.getRecord("a").text).toBe("One");
});

test("markSharedOnServer reports a write that fails only once", async () => {
  const reportError = jest.fn();
  const notes = createLocalCollection({
    storage,
    name: "notes",
    definition: { shardCount: 2, isShared: () => true },
    reportError,
  });
  await notes.load();
  keyValueStorage.beforeWrite = jest
    .fn()
    .mockImplementationOnce(throwStorageError);

  await notes.markSharedOnServer([{ id: "a" }]);

  expect(notes.isSharedOnServer("a")).toBe(true);
  expect(reportError.mock.calls).toEqual([
    ["storage.write.notes", expect.any(Error)],
  ]);
});
