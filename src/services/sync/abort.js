import { AbortError } from "es-toolkit";

// React Native's AbortSignal has no throwIfAborted method.
export function throwIfAborted(signal) {
  if (signal.aborted) {
    throw new AbortError();
  }
}

/**
 * Settles as `sendRequest()` does, or rejects as soon as `signal` aborts.
 * Firestore requests cannot be cancelled, so a late result is discarded.
 */
export function runAbortable(sendRequest, signal) {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const handleAbort = () => reject(new AbortError());
    signal.addEventListener("abort", handleAbort);
    sendRequest()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener("abort", handleAbort));
  });
}
