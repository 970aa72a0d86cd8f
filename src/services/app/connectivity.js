import { createStore } from "zustand/vanilla";

import { AppError } from "#domain/common/errors";

/** Returns a `connectivity` object whose listeners run on each change. */
export function createConnectivityState(isInitiallyOnline) {
  const store = createStore(() => isInitiallyOnline);
  return {
    isOnline: store.getState,
    subscribe: store.subscribe,
    setOnline: (isOnline) => store.setState(isOnline),
  };
}

/**
 * Calls `subscribe` each time `connectivity` goes online, and the function that
 * it returns each time it goes offline. Returns a function that ends both.
 */
export function subscribeWhileOnline(connectivity, subscribe) {
  let unsubscribe = null;

  function updateSubscription(isOnline) {
    unsubscribe?.();
    unsubscribe = isOnline ? subscribe() : null;
  }

  const unsubscribeFromConnectivity =
    connectivity.subscribe(updateSubscription);
  updateSubscription(connectivity.isOnline());

  return () => {
    unsubscribeFromConnectivity();
    updateSubscription(false);
  };
}

/** Throws an AppError with reason "offline" unless `connectivity` is online. */
export function assertOnline(connectivity) {
  if (!connectivity.isOnline()) {
    throw new AppError("offline");
  }
}
