import { range } from "es-toolkit";

import { DEFAULT_TIMEOUTS } from "#constants/timeouts";
import { createThrottle } from "#services/sessionNotes/createThrottle";

import { createTestClock } from "../../fakes/testClock.js";

const TICK_MS = 50;
const TYPING_MS = 20_000;
// Leaves 500 ms of the 2.5 s for the commit and the other member's snapshot.
const MAX_DELAY_MS = 2000;

test.each([
  ["steady", (timeMs) => timeMs % 150 === 0],
  ["hesitant", (timeMs) => timeMs % 2050 <= 50],
])(
  "20 s of %s typing cause at most 12 writes, none later than 2 s",
  (_name, hasKeystroke) => {
    const clock = createTestClock();
    clock.set(0);
    const writeTimes = [];
    const throttle = createThrottle(() => writeTimes.push(clock.getTime()), {
      clock,
      intervalMs: DEFAULT_TIMEOUTS.noteThrottleMs,
    });
    const keystrokeTimes = range(0, TYPING_MS + 1, TICK_MS).filter(
      hasKeystroke,
    );

    while (clock.getTime() < TYPING_MS + MAX_DELAY_MS) {
      if (keystrokeTimes.includes(clock.getTime())) {
        throttle.requestCall();
      }
      clock.advance(TICK_MS);
    }

    const delays = keystrokeTimes.map(
      (time) => writeTimes.find((writeTime) => writeTime >= time) - time,
    );
    expect(writeTimes.length).toBeLessThanOrEqual(12);
    expect(Math.max(...delays)).toBeLessThanOrEqual(MAX_DELAY_MS);
  },
);

test("End waits for longer than a word can be throttled", () => {
  expect(DEFAULT_TIMEOUTS.noteDeliveryMs).toBeGreaterThan(MAX_DELAY_MS);
});
