import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import {
  getBreathingPhase,
  getBreathStart,
  TOTAL_BREATHING_SECONDS,
} from "#domain/relaxation/breathing";
import { useClock } from "#hooks/app/useClock";
import { useHaptics } from "#hooks/app/useHaptics";
import { useIsAppActive } from "#hooks/app/useIsAppActive";
import { useWakeLock } from "#hooks/app/useWakeLock";

const TICK_MS = 1000;

/**
 * Runs paced breathing. `status` is "idle", "running", "paused" or "finished".
 * It pauses when the screen loses focus or the app leaves the foreground, and
 * `start` resumes with an inhalation.
 */
export function useBreathing() {
  const clock = useClock();
  const playHaptic = useHaptics();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState("idle");
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRunning = status === "running";
  const phase = isRunning ? getBreathingPhase(elapsedSeconds) : null;
  const phaseName = phase?.name;
  useWakeLock(isRunning);

  if (isRunning && elapsedSeconds === TOTAL_BREATHING_SECONDS) {
    setStatus("finished");
  } else if (isRunning && !(isFocused && isAppActive)) {
    setStatus("paused");
  }

  useEffect(
    () =>
      isRunning
        ? clock.startTimer(() => setElapsedSeconds(elapsedSeconds + 1), TICK_MS)
        : undefined,
    [clock, isRunning, elapsedSeconds],
  );

  useEffect(() => {
    if (phaseName) {
      playHaptic();
    }
  }, [phaseName, playHaptic]);

  function start() {
    setElapsedSeconds(status === "paused" ? getBreathStart(elapsedSeconds) : 0);
    setStatus("running");
  }

  return {
    status,
    phase,
    progress: elapsedSeconds / TOTAL_BREATHING_SECONDS,
    start,
    pause: () => setStatus("paused"),
  };
}
