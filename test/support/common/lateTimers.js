// A retry's or a deadline's timer can outlive its test file. It would keep the Jest
// worker alive, and its callback would throw, because modules load lazily.
const timers = [];
let isFileFinished = false;

/** Returns a `setTimeout` whose timers do nothing after `disableTimers`. */
export function guardTimers(setNodeTimeout) {
  return (callback, delayMs, ...parameters) => {
    const timer = setNodeTimeout(callback, delayMs, ...parameters);
    timers.push(timer);
    return isFileFinished ? timer.close() : timer;
  };
}

export function disableTimers() {
  isFileFinished = true;
  for (const timer of timers.splice(0)) {
    timer.close();
  }
}
