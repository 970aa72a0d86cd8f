/** The `timeouts` that the phone's entry point hands to <App>. */
export const DEFAULT_TIMEOUTS = {
  // The time without progress after which an unsent message shows as failed.
  sendMs: 30_000,
  // The deadlines of a request, of one that carries a page of documents or a
  // file's chunk, and of a callable. A retry still fits within a minute.
  requestMs: 20_000,
  transferMs: 50_000,
  callableMs: 40_000,
  // A page of the export holds up to 3 MiB.
  exportPageMs: 70_000,
  // Starts the timer of one of those deadlines. Returns its cancel function.
  startDeadlineTimer(onExpire, timeoutMs) {
    const timeoutId = setTimeout(onExpire, timeoutMs);
    return () => clearTimeout(timeoutId);
  },
  minRetryDelayMs: 1000,
  maxRetryDelayMs: 60_000,
  storageRetryDelayMs: 500,
  // The minimum interval between writes of a live note, and the time within
  // which a typed word reaches the server.
  noteThrottleMs: 1900,
  noteDeliveryMs: 2500,
  reminderDebounceMs: 200,
  doubleTapMs: 350,
  toastMs: 4000,
  actionToastMs: 8000,
};
