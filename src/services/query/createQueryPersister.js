import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import { hashKey } from "@tanstack/react-query";
import { Mutex } from "async-mutex";
import { identity, noop, once, orderBy } from "es-toolkit";

const KEY_PREFIX = "query";
// Each opened attachment adds one query, and each opened session three.
export const MAX_QUERY_COUNT = 600;
// The margin spares most launches the reads of an eviction.
export const RETAINED_QUERY_COUNT = 500;

/**
 * Keeps each query's data as its own value in the encrypted `storage`. The
 * server holds this data, so a failed read or write loses nothing.
 */
export function createQueryPersister({ queryClient, storage }) {
  const writeMutex = new Mutex();
  const enqueueWrite = (write) => writeMutex.runExclusive(write).catch(noop);
  // The persister would remove a value after one failed read.
  const readQuery = (key) => storage.getItem(key).catch(() => null);
  const persister = experimental_createQueryPersister({
    prefix: KEY_PREFIX,
    maxAge: Infinity,
    serialize: identity,
    deserialize: identity,
    storage: {
      getItem: readQuery,
      setItem: storage.setItem,
      removeItem: (key) => storage.removeItems([key]),
    },
  });

  /** Removes the least recently updated queries, past MAX_QUERY_COUNT. */
  async function evictQueries() {
    const allKeys = await storage.listKeys();
    const keys = allKeys.filter((key) => key.startsWith(`${KEY_PREFIX}-`));
    if (keys.length <= MAX_QUERY_COUNT) {
      return;
    }
    const entries = [];
    for (const key of keys) {
      const query = await readQuery(key);
      entries.push({ key, updatedAt: query?.state.dataUpdatedAt ?? 0 });
    }
    const newestFirst = orderBy(entries, ["updatedAt"], ["desc"]);
    await storage.removeItems(
      newestFirst.slice(RETAINED_QUERY_COUNT).map(({ key }) => key),
    );
  }

  const enqueueEvictionOnce = once(() => enqueueWrite(evictQueries));

  function persist(queryKey) {
    enqueueWrite(() => persister.persistQueryByKey(queryKey, queryClient));
    enqueueEvictionOnce();
  }

  return {
    persist,
    retrieve: (queryKey) => persister.retrieveQuery(hashKey(queryKey)),
    waitForWrites: () => enqueueWrite(noop),
  };
}
