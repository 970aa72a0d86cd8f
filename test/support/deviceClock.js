import { addTeardown } from "./teardowns.js";

const RealDate = Date;

/** Stops `Date` at `instant` for the rest of the test. Timers stay real. */
export function setDeviceClock(instant) {
  const getTime = () => RealDate.parse(instant);
  globalThis.Date = new Proxy(RealDate, {
    construct: (target, parameters) =>
      new target(...(parameters.length > 0 ? parameters : [getTime()])),
    get: (target, name) => (name === "now" ? getTime : target[name]),
  });
  addTeardown(() => {
    globalThis.Date = RealDate;
  });
}
