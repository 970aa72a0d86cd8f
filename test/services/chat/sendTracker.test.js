import { createSendTracker } from "#services/chat/createSendTracker";

let tracker;

const isTimedOut = (id) => tracker.store.getState()[id].isTimedOut;

beforeEach(() => {
  jest.useFakeTimers();
  tracker = createSendTracker();
  tracker.setTrackedIds(["first"]);
});

afterEach(() => jest.useRealTimers());

test.each([
  [29_999, false],
  [30_000, true],
])("after %i ms, isTimedOut is %s", (elapsedMs, expected) => {
  jest.advanceTimersByTime(elapsedMs);

  expect(isTimedOut("first")).toBe(expected);
});

test("gives each message its own 30 seconds", () => {
  jest.advanceTimersByTime(20_000);
  tracker.setTrackedIds(["first", "second"]);
  jest.advanceTimersByTime(10_000);

  expect(["first", "second"].map(isTimedOut)).toEqual([true, false]);
});

test("does not time out an advancing upload, or a message behind it", () => {
  tracker.setTrackedIds(["first", "second"]);

  jest.advanceTimersByTime(20_000);
  tracker.reportProgress("first", 0.5);
  jest.advanceTimersByTime(20_000);

  expect(["first", "second"].map(isTimedOut)).toEqual([false, false]);
});

test("ignores late progress of a message that has left", () => {
  tracker.setTrackedIds([]);

  tracker.reportProgress("first", 0.5);

  expect(tracker.store.getState()).toEqual({});
  expect(jest.getTimerCount()).toBe(0);
});
