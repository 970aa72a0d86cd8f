import { hashKey } from "@tanstack/react-query";
import { Mutex } from "async-mutex";
import { noop, once, orderBy } from "es-toolkit";

const KEY_PREFIX = "query-";
// Each opened attachment adds one query, and each opened session three.
export const MAX_QUERY_COUNT = 600;
// Below MAX_QUERY_COUNT, so that most launches need no eviction.
export const RETAINED_QUERY_COUNT = 500;

const getStorageKey = (queryKey) => KEY_PREFIX + hashKey(queryKey);

/**
 * Stores each query as `{ state: { data, dataUpdatedAt } }` in the encrypted
 * `storage`. The server holds this data, so a failed read or write loses nothing.
 */
export function createQueryPersister({ queryClient, storage, reportError }) {
  const writeMutex = new Mutex();
  const enqueueWrite = (write) =>
    writeMutex
      .runExclusive(write)
      .catch((error) => reportError("storage.writeQuery", error));
  const readEntry = (key) =>
    storage.getItem(key).catch((error) => {
      reportError("storage.readQuery", error);
      return null;
    });

  async function listStorageKeys() {
    const keys = await storage.listKeys();
    return keys.filter((key) => key.startsWith(KEY_PREFIX));
  }

  /** Removes the least recently updated queries, past MAX_QUERY_COUNT. */
  async function evictQueries() {
    const keys = await listStorageKeys();
    if (keys.length <= MAX_QUERY_COUNT) {
      return;
    }
    const entries = [];
    for (const key of keys) {
      const query = await readEntry(key);
      entries.push({ key, updatedAt: query?.state.dataUpdatedAt ?? 0 });
    }
    const newestFirst = orderBy(entries, ["updatedAt"], ["desc"]);
    await storage.removeItems(
      newestFirst.slice(RETAINED_QUERY_COUNT).map(({ key }) => key),
    );
  }

  const enqueueEvictionOnce = once(() => enqueueWrite(evictQueries));

  function writeQuery(queryKey) {
    const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey);
    const entry = { state: { data, dataUpdatedAt } };
    enqueueWrite(() => storage.setItem(getStorageKey(queryKey), entry));
    enqueueEvictionOnce();
  }

  async function readQueryData(queryKey) {
    return (await readEntry(getStorageKey(queryKey)))?.state.data;
  }

  /** Resolves with each `{ queryKey, value }`, the most recently updated first. */
  async function listQueries() {
    await writeMutex.waitForUnlock();
    const queries = [];
    for (const key of await listStorageKeys()) {
      const { data, dataUpdatedAt = 0 } = (await readEntry(key))?.state ?? {};
      const queryKey = JSON.parse(key.slice(KEY_PREFIX.length));
      queries.push({ queryKey, value: data?.value, dataUpdatedAt });
    }
    return orderBy(queries, ["dataUpdatedAt"], ["desc"]);
  }

  return {
    writeQuery,
    readQueryData,
    listQueries,
    waitForWrites: () => enqueueWrite(noop),
  };
}
