/** Follows the counter of `remote` from `start(signal)` until an abort or an error. */
export function createCounterListener({ remote, onRevision, onError }) {
  let isListening = false;

  function start(signal) {
    if (isListening) {
      return;
    }
    const unsubscribe = remote.subscribeToRevision(onRevision, () => {
      stop();
      onError();
    });
    function stop() {
      signal.removeEventListener("abort", stop);
      unsubscribe();
      isListening = false;
    }
    signal.addEventListener("abort", stop);
    isListening = true;
  }

  return { start };
}
