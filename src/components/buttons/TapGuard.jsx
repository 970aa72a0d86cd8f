import { noop } from "es-toolkit";
import { createContext, useContext, useMemo } from "react";

const TapGuardContext = createContext({
  blockTaps: noop,
  isBlocked: () => false,
});

function createTapGuard(clock, durationMs) {
  let blockedUntil = -Infinity;
  let isCrisisHelpBlocked = false;
  return {
    blockTaps({ includesCrisisHelp = false } = {}) {
      blockedUntil = clock.getMonotonicTime() + durationMs;
      isCrisisHelpBlocked = includesCrisisHelp;
    },
    isBlocked: ({ isCrisisHelp }) =>
      clock.getMonotonicTime() < blockedUntil &&
      (!isCrisisHelp || isCrisisHelpBlocked),
  };
}

export function TapGuardProvider({ clock, timeouts, children }) {
  const tapGuard = useMemo(
    () => createTapGuard(clock, timeouts.doubleTapMs),
    [clock, timeouts],
  );
  return <TapGuardContext value={tapGuard}>{children}</TapGuardContext>;
}

/**
 * After `blockTaps()`, every Touchable ignores presses for `doubleTapMs`. Call it
 * from a press that must not repeat, or that moves another control under the
 * finger. Crisis help is exempt, unless the press itself moves a call button
 * there and sets `includesCrisisHelp`.
 */
export function useTapGuard() {
  return useContext(TapGuardContext);
}
