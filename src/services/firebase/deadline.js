import { AbortError } from "es-toolkit";
import { FirebaseError } from "firebase/app";

/**
 * Settles as `sendRequest(requestSignal)` does. Rejects with the code
 * "deadline-exceeded" after `timeoutMs`, and with an AbortError when `signal`
 * aborts; both abort `requestSignal`. Firebase cannot cancel a request that it
 * has sent, so a write may still commit after the rejection.
 */
export function runWithDeadline(
  sendRequest,
  { timeouts, timeoutMs = timeouts.requestMs, signal },
) {
  if (signal?.aborted) {
    return Promise.reject(new AbortError());
  }
  const controller = new AbortController();
  let cancelTimer;
  let handleAbort;

  return new Promise((resolve, reject) => {
    function rejectAndAbortRequest(error) {
      reject(error);
      controller.abort();
    }
    const message = `No response within timeoutMs ${timeoutMs}`;
    cancelTimer = timeouts.startDeadlineTimer(
      () =>
        rejectAndAbortRequest(new FirebaseError("deadline-exceeded", message)),
      timeoutMs,
    );
    handleAbort = () => rejectAndAbortRequest(new AbortError());
    signal?.addEventListener("abort", handleAbort);
    sendRequest(controller.signal).then(resolve, reject);
  }).finally(() => {
    cancelTimer();
    signal?.removeEventListener("abort", handleAbort);
  });
}
