import { DEFAULT_TIMEOUTS } from "#constants/timeouts";
import { createSendTracker } from "#services/chat/createSendTracker";

import { createTestClock } from "../../fakes/testClock.js";

let clock;
let tracker;

const isTimedOut = (id) => tracker.store.getState()[id].isTimedOut;

beforeEach(() => {
  clock = createTestClock();
  tracker = createSendTracker({ clock, timeouts: DEFAULT_TIMEOUTS });
  tracker.setTrackedIds(["first"]);
});

test.each([
  [29_999, false],
  [30_000, true],
])("after %i ms, isTimedOut is %s", (elapsedMs, expected) => {
  clock.advance(elapsedMs);

  expect(isTimedOut("first")).toBe(expected);
});

test("gives each message its own 30 seconds", () => {
  clock.advance(20_000);
  tracker.setTrackedIds(["first", "second"]);
  clock.advance(10_000);

  expect(["first", "second"].map(isTimedOut)).toEqual([true, false]);
});

test("does not time out an advancing upload, or a message behind it", () => {
  tracker.setTrackedIds(["first", "second"]);

  clock.advance(20_000);
  tracker.reportProgress("first", 0.5);
  clock.advance(20_000);

  expect(["first", "second"].map(isTimedOut)).toEqual([false, false]);
});

test("ignores late progress of a message that has left", () => {
  tracker.setTrackedIds([]);

  tracker.reportProgress("first", 0.5);

  expect(tracker.store.getState()).toEqual({});
  expect(clock.listTimerDelays()).toEqual([]);
});
