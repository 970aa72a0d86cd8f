/**
 * Returns why the server refuses this sign-in: "suspension", "secondFactor" or
 * null. `passedFactorId` is the ID token's claim `secondFactorId`, or null.
 */
export function getRestriction(profile, passedFactorId) {
  if (profile.suspendedAt) {
    return "suspension";
  }
  const hasPassed =
    passedFactorId !== null && passedFactorId === profile.secondFactorId;
  return profile.isSecondFactorRequired && !hasPassed ? "secondFactor" : null;
}
