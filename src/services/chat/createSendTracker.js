import { difference, omit } from "es-toolkit";
import { createStore } from "zustand/vanilla";

/**
 * Tracks the messages that are being sent. Its `store` has, by message id,
 * `{ isTimedOut, progress }`, where `progress` is an upload's fraction.
 */
export function createSendTracker({ clock, timeouts }) {
  const store = createStore(() => ({}));
  const cancelTimerById = new Map();

  function update(id, changes) {
    store.setState((state) => ({ [id]: { ...state[id], ...changes } }));
  }

  function startTimeout(id) {
    cancelTimerById.get(id)?.();
    cancelTimerById.set(
      id,
      clock.startTimer(() => update(id, { isTimedOut: true }), timeouts.sendMs),
    );
    update(id, { isTimedOut: false });
  }

  function stopTracking(id) {
    cancelTimerById.get(id)?.();
    cancelTimerById.delete(id);
    store.setState((state) => omit(state, [id]), true);
  }

  function setTrackedIds(ids) {
    const trackedIds = [...cancelTimerById.keys()];
    difference(trackedIds, ids).forEach(stopTracking);
    difference(ids, trackedIds).forEach(startTimeout);
  }

  function restartTimeouts() {
    [...cancelTimerById.keys()].forEach(startTimeout);
  }

  /** Upload progress restarts the timeout of every tracked message. */
  function reportProgress(id, progress) {
    if (cancelTimerById.has(id)) {
      update(id, { progress });
      restartTimeouts();
    }
  }

  return { store, setTrackedIds, restartTimeouts, reportProgress };
}
