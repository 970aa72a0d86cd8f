import { addTeardown } from "../../support/teardowns.js";

// Everything but Date, since the network clients need real timers.
const TIMER_APIS = [
  "clearImmediate",
  "clearInterval",
  "clearTimeout",
  "hrtime",
  "nextTick",
  "performance",
  "queueMicrotask",
  "setImmediate",
  "setInterval",
  "setTimeout",
];

/** Stops the clock at `nowMs` for the rest of the test. */
export function setClock(nowMs) {
  jest.useFakeTimers({ now: nowMs, doNotFake: TIMER_APIS });
  addTeardown(() => jest.useRealTimers());
}

/** Overrides the functions' parameters for the rest of the test. */
export function overrideParams(params) {
  const property = jest.replaceProperty(process, "env", {
    ...process.env,
    ...params,
  });
  addTeardown(() => property.restore());
}
