import { DEFAULT_TIMEOUTS } from "#constants/timeouts";

/** Gives a test device's `adapters` the phone's double-tap guard, before its launch. */
export function enableTapGuard(adapters) {
  adapters.timeouts.doubleTapMs = DEFAULT_TIMEOUTS.doubleTapMs;
}
