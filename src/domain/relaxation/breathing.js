const INHALE_SECONDS = 4;
const EXHALE_SECONDS = 6;
const BREATH_COUNT = 12;

const BREATH_SECONDS = INHALE_SECONDS + EXHALE_SECONDS;

export const TOTAL_BREATHING_SECONDS = BREATH_COUNT * BREATH_SECONDS;

/** Returns the second at which the breath of `elapsedSeconds` began. */
export function getBreathStart(elapsedSeconds) {
  return elapsedSeconds - (elapsedSeconds % BREATH_SECONDS);
}

/** Returns `{ name, durationSeconds, remainingSeconds }` at `elapsedSeconds`. */
export function getBreathingPhase(elapsedSeconds) {
  const second = elapsedSeconds % BREATH_SECONDS;
  return second < INHALE_SECONDS
    ? {
        name: "inhale",
        durationSeconds: INHALE_SECONDS,
        remainingSeconds: INHALE_SECONDS - second,
      }
    : {
        name: "exhale",
        durationSeconds: EXHALE_SECONDS,
        remainingSeconds: BREATH_SECONDS - second,
      };
}
