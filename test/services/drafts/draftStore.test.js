import { createDraftStore } from "#services/drafts/createDraftStore";
import { splitDrafts } from "#services/storage/migrations/splitDrafts";

import {
  createTestStorage,
  throwStorageError,
} from "../collections/testStorage.js";

let storage;
let keyValueStorage;

async function loadDraftStore() {
  const drafts = createDraftStore({ storage, reportError: jest.fn() });
  await drafts.load();
  return drafts;
}

async function readStoredDrafts() {
  return (await loadDraftStore()).store.getState();
}

beforeEach(() => {
  ({ storage, keyValueStorage } = createTestStorage());
});

test("a change writes only its own draft", async () => {
  const drafts = await loadDraftStore();
  await drafts.saveDraft("chat/1", { text: "First" });
  keyValueStorage.beforeWrite = jest.fn();

  await drafts.saveDraft("chat/2", { text: "Second" });

  expect(keyValueStorage.beforeWrite.mock.calls).toEqual([
    ["user:drafts/chat/2", expect.any(String)],
  ]);
});

test("loads drafts in order of creation, whatever the order of the storage keys", async () => {
  const drafts = await loadDraftStore();
  await drafts.saveDraft("b", { text: "First" });
  await drafts.saveDraft("a", { text: "Second" });
  await drafts.saveDraft("b", { text: "First, edited" });
  keyValueStorage.getAllKeys = async () =>
    [...keyValueStorage.values.keys()].sort();

  expect(Object.keys(await readStoredDrafts())).toEqual(["b", "a"]);
});

test("a draft that is removed during its write leaves no stored value", async () => {
  const drafts = await loadDraftStore();
  keyValueStorage.beforeWrite = () => {
    drafts.removeDraft("chat/1");
  };

  await drafts.saveDraft("chat/1", { text: "First" });
  await drafts.waitForWrites();

  expect(await storage.listKeys()).toEqual([]);
});

test("a failed write is retried at the next change of any draft", async () => {
  const drafts = await loadDraftStore();
  keyValueStorage.beforeWrite = throwStorageError;
  await drafts.saveDraft("chat/1", { text: "First" });
  keyValueStorage.beforeWrite = null;

  await drafts.saveDraft("chat/2", { text: "Second" });

  expect(Object.keys(await readStoredDrafts())).toEqual(["chat/1", "chat/2"]);
});

test("a draft that cannot be written blocks no other", async () => {
  const drafts = await loadDraftStore();
  keyValueStorage.beforeWrite = (key) =>
    key.endsWith("chat/1") && throwStorageError();

  await drafts.saveDraft("chat/1", { text: "First" });
  await drafts.saveDraft("chat/2", { text: "Second" });

  expect(await readStoredDrafts()).toEqual({ "chat/2": { text: "Second" } });
});

describe("splitDrafts", () => {
  test("keeps the ids that make a retried submit idempotent", async () => {
    await storage.setItem("drafts", {
      "assignedTask/1": { newTaskId: "task", edits: { base: {}, edited: {} } },
      "session/topic/1": { sessionId: "1", topicId: "topic", text: "Sleep" },
      helpTicket: { id: "ticket", values: {} },
    });

    await splitDrafts(storage);

    const ids = Object.values(await readStoredDrafts()).map(({ id }) => id);
    expect(ids).toEqual(["task", "topic", "ticket"]);
  });

  test("loses no draft if a run is interrupted", async () => {
    await storage.setItem("drafts", { "chat/1": "First", "chat/2": "Second" });
    keyValueStorage.beforeWrite = (key) =>
      key.endsWith("chat/2") && throwStorageError();
    await expect(splitDrafts(storage)).rejects.toThrow();
    keyValueStorage.beforeWrite = null;

    await splitDrafts(storage);

    expect(await readStoredDrafts()).toMatchObject({
      "chat/1": { text: "First" },
      "chat/2": { text: "Second" },
    });
  });
});
