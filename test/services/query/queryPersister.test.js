import { range } from "es-toolkit";

import { createQueryClient } from "#services/query/createQueryClient";
import {
  createQueryPersister,
  MAX_QUERY_COUNT,
  RETAINED_QUERY_COUNT,
} from "#services/query/createQueryPersister";
import { createEncryptedStorage } from "#services/storage/createEncryptedStorage";

import { createMemoryKeyStore } from "../../fakes/memoryKeyStore.js";
import { createMemoryKeyValueStorage } from "../../fakes/memoryKeyValueStorage.js";
import { createCoreAdapters } from "../../support/app/testDevice.js";

let keyValueStorage;
let storage;

beforeEach(() => {
  keyValueStorage = createMemoryKeyValueStorage();
  const keyStore = createMemoryKeyStore();
  storage = createEncryptedStorage({
    keyValueStorage,
    keyStore,
    namespace: "user",
  });
});

/** Stores a query for each of `timestamps` with a new persister, and returns that. */
async function persistQueries(timestamps) {
  const queryClient = createQueryClient();
  const persister = createQueryPersister({
    ...createCoreAdapters(),
    queryClient,
    storage,
  });
  for (const updatedAt of timestamps) {
    queryClient.setQueryData([updatedAt], "data", { updatedAt });
    persister.writeQuery([updatedAt]);
  }
  await persister.waitForWrites();
  return persister;
}

test("keeps every query up to the limit", async () => {
  await persistQueries(range(1, MAX_QUERY_COUNT));

  await persistQueries([MAX_QUERY_COUNT]);

  expect(await storage.listKeys()).toHaveLength(MAX_QUERY_COUNT);
});

test("past the limit, removes the oldest queries and nothing else", async () => {
  const timestamps = range(1, MAX_QUERY_COUNT + 2);
  await storage.setItem("drafts", {});
  await persistQueries(timestamps.slice(0, -1).reverse());

  await persistQueries(timestamps.slice(-1));

  const expectedKeys = timestamps
    .slice(-RETAINED_QUERY_COUNT)
    .map((timestamp) => `query-[${timestamp}]`);
  expect(new Set(await storage.listKeys())).toEqual(
    new Set(["drafts", ...expectedKeys]),
  );
});

test("keeps a query through a failed read", async () => {
  const persister = await persistQueries([1]);
  keyValueStorage.beforeRead = jest
    .fn()
    .mockRejectedValueOnce(new Error("Disk read failed"));

  expect(await persister.readQueryData([1])).toBeUndefined();
  expect(await persister.readQueryData([1])).toBe("data");
});
