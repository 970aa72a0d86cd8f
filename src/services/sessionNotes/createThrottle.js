/**
 * Calls `callback` at once, and then at most once every `intervalMs` while calls
 * are requested. A lodash-style throttle has no such bound: after a pause, its
 * leading call can directly follow a trailing one.
 */
export function createThrottle(callback, { clock, intervalMs }) {
  let cancelTimer = null;
  let isCallPending = false;

  function handleIntervalEnd() {
    cancelTimer = null;
    if (isCallPending) {
      requestCall();
    }
  }

  function requestCall() {
    isCallPending = cancelTimer !== null;
    if (!isCallPending) {
      cancelTimer = clock.startTimer(handleIntervalEnd, intervalMs);
      callback();
    }
  }

  function cancel() {
    cancelTimer?.();
    cancelTimer = null;
  }

  return { requestCall, cancel };
}
