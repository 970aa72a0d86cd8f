import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import { hashKey } from "@tanstack/react-query";
import { Mutex } from "async-mutex";
import { identity, noop } from "es-toolkit";

/** Keeps each query's data as its own value in the encrypted `storage`. */
export function createQueryPersister({ queryClient, storage }) {
  const writeMutex = new Mutex();
  const persister = experimental_createQueryPersister({
    prefix: "query",
    maxAge: Infinity,
    serialize: identity,
    deserialize: identity,
    storage: {
      getItem: storage.getItem,
      setItem: storage.setItem,
      removeItem: (key) => storage.removeItems([key]),
    },
  });

  return {
    // The server holds this data, so a failed write loses nothing.
    persist: (queryKey) =>
      writeMutex
        .runExclusive(() => persister.persistQueryByKey(queryKey, queryClient))
        .catch(noop),
    retrieve: (queryKey) => persister.retrieveQuery(hashKey(queryKey)),
    waitForWrites: () => writeMutex.runExclusive(noop),
  };
}
