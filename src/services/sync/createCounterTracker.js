import { createCounterListener } from "#services/sync/createCounterListener";
import { assertNoRegression } from "#services/sync/reconciliation";

/**
 * Tracks the revision of the counter of `remote`, and requests a run of
 * `scheduler` when it differs from `cursor`. Only `refresh` can lower it.
 */
export function createCounterTracker({ remote, cursor, scheduler }) {
  const listener = createCounterListener({
    remote,
    onRevision: handleRevision,
    onError: handleListenerError,
  });
  let knownRevision = 0;
  let isStale = false;

  function invalidate() {
    isStale = true;
  }

  function raiseRevision(revision) {
    knownRevision = Math.max(knownRevision, revision);
  }

  function handleRevision(revision) {
    // A lower revision can also come from the cache, or precede a push.
    isStale ||= revision < cursor.getRevision();
    raiseRevision(revision);
    if (revision !== cursor.getRevision()) {
      scheduler.requestRun();
    }
  }

  function handleListenerError() {
    // The forced read reports the cause, and keeps the backoff growing.
    invalidate();
    scheduler.scheduleRetry();
  }

  /** Reads the counter. Throws a CounterRegressionError if it has gone back. */
  async function refresh(context) {
    isStale = false;
    const previousRevision = knownRevision;
    try {
      const revision = await remote.fetchRevision(context);
      assertNoRegression(context, revision);
      // The listener can have reported a later revision meanwhile.
      knownRevision =
        knownRevision === previousRevision
          ? revision
          : Math.max(knownRevision, revision);
    } catch (error) {
      invalidate();
      throw error;
    }
  }

  return {
    startListening: listener.start,
    getRevision: () => knownRevision,
    raiseRevision,
    isStale: () => isStale,
    invalidate,
    refresh,
  };
}
