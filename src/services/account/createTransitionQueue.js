import { Mutex } from "async-mutex";

/** Runs account transitions one at a time, as `transition(signal)`. */
export function createTransitionQueue() {
  const mutex = new Mutex();
  let abortController = new AbortController();

  function enqueue(transition) {
    const { signal } = abortController;
    return mutex.runExclusive(() => transition(signal));
  }

  /** Aborts the requests of all earlier transitions, so that it waits for none. */
  function preempt(transition) {
    abortController.abort();
    abortController = new AbortController();
    return enqueue(transition);
  }

  return { enqueue, preempt };
}
