import { isLockDue } from "#domain/lock/appLock";

test.each([
  ["59 seconds", 59_000, 59_000, false],
  ["a minute", 60_000, 60_000, true],
  ["an hour of sleep that stopped the monotonic clock", 3_600_000, 5000, true],
  ["an hour, with the wall clock set back by an hour", 0, 3_600_000, true],
  ["sleep, with the wall clock set to before the start", -30_000, 5000, true],
  [
    "sleep, with the wall clock set to just after the start",
    30_000,
    5000,
    true,
  ],
])("after %s", (description, wallElapsedMs, monotonicElapsedMs, expected) => {
  expect(isLockDue({ wallElapsedMs, monotonicElapsedMs })).toBe(expected);
});
