import { hashKey } from "@tanstack/react-query";

import { subscribeWhileOnline } from "#services/app/connectivity";

const DENIAL_CODE = "permission-denied";

/**
 * Feeds `queryClient` from listeners, one for each query key however many
 * observers it has. A query's data is `{ value, errorCode }`. Without a
 * `persister`, or for a query whose `isPersisted` is false, data is dropped as
 * soon as its last observer leaves.
 */
export function createLiveQueries({ queryClient, connectivity, persister }) {
  const listenersByHash = new Map();

  function setResult(queryKey, result) {
    queryClient.setQueryData(queryKey, result);
    if (listenersByHash.get(hashKey(queryKey))?.isPersisted !== false) {
      persister?.writeQuery(queryKey);
    }
  }

  function setValue(queryKey, value) {
    setResult(queryKey, { value, errorCode: null });
  }

  function setError(queryKey, { code = "unknown" }) {
    if (code === DENIAL_CODE) {
      setResult(queryKey, { value: undefined, errorCode: code });
    } else {
      // Not persisted: the stored value may not have been restored yet.
      const value = queryClient.getQueryData(queryKey)?.value;
      queryClient.setQueryData(queryKey, { value, errorCode: code });
    }
  }

  async function readStoredValue(queryKey) {
    return (await persister.readQueryData(queryKey))?.value;
  }

  async function restoreValue(queryKey) {
    const stored = await persister.readQueryData(queryKey);
    const { value, errorCode = null } =
      queryClient.getQueryData(queryKey) ?? {};
    if (stored && value === undefined && errorCode !== DENIAL_CODE) {
      queryClient.setQueryData(queryKey, { value: stored.value, errorCode });
    }
  }

  function startListener({ queryKey, subscribe }) {
    return subscribeWhileOnline(connectivity, () =>
      subscribe(
        (value) => setValue(queryKey, value),
        (error) => setError(queryKey, error),
      ),
    );
  }

  /**
   * Keeps `liveQuery`, a `{ queryKey, subscribe(onValue, onError) }`, up to date
   * until the returned function is called.
   */
  function observeQuery(liveQuery) {
    const { queryKey } = liveQuery;
    const hash = hashKey(queryKey);
    const isPersisted = Boolean(persister) && liveQuery.isPersisted !== false;
    if (!listenersByHash.has(hash)) {
      const stop = startListener(liveQuery);
      listenersByHash.set(hash, { observerCount: 0, isPersisted, stop });
      if (isPersisted) {
        restoreValue(queryKey);
      }
    }
    const listener = listenersByHash.get(hash);
    listener.observerCount += 1;

    return () => {
      listener.observerCount -= 1;
      if (listener.observerCount > 0) {
        return;
      }
      listener.stop();
      listenersByHash.delete(hash);
      if (!isPersisted) {
        queryClient.resetQueries({ queryKey, exact: true });
      }
    };
  }

  /** Replaces a listener that has ended with an error. */
  function restartListener(liveQuery) {
    const listener = listenersByHash.get(hashKey(liveQuery.queryKey));
    listener.stop();
    listener.stop = startListener(liveQuery);
  }

  async function stop() {
    listenersByHash.forEach((listener) => listener.stop());
    await persister?.waitForWrites();
  }

  return {
    observeQuery,
    restartListener,
    setValue,
    readStoredValue,
    listStoredQueries: async () => persister?.listQueries() ?? [],
    stop,
  };
}
