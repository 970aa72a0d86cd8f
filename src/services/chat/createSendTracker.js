import { difference, omit } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { SEND_TIMEOUT_MS } from "#domain/message";

/**
 * Tracks the messages that are being sent. Its `store` has, by message id,
 * `{ isTimedOut, progress }`, where `progress` is an upload's fraction.
 */
export function createSendTracker() {
  const store = createStore(() => ({}));
  const timersById = new Map();

  function update(id, changes) {
    store.setState((state) => ({ [id]: { ...state[id], ...changes } }));
  }

  function startTimeout(id) {
    clearTimeout(timersById.get(id));
    timersById.set(
      id,
      setTimeout(() => update(id, { isTimedOut: true }), SEND_TIMEOUT_MS),
    );
    update(id, { isTimedOut: false });
  }

  function stopTracking(id) {
    clearTimeout(timersById.get(id));
    timersById.delete(id);
    store.setState((state) => omit(state, [id]), true);
  }

  function setTrackedIds(ids) {
    const trackedIds = [...timersById.keys()];
    difference(trackedIds, ids).forEach(stopTracking);
    difference(ids, trackedIds).forEach(startTimeout);
  }

  function restartTimeouts() {
    [...timersById.keys()].forEach(startTimeout);
  }

  /** An upload that advances has not failed, nor has a message behind it. */
  function reportProgress(id, progress) {
    if (timersById.has(id)) {
      update(id, { progress });
      restartTimeouts();
    }
  }

  return { store, setTrackedIds, restartTimeouts, reportProgress };
}
