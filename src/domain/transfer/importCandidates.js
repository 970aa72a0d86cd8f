// A candidate is a registration read from a file, before the user's choices. If
// its `mood` is null, the user must give one for its `moodLabel`. If it
// `isPrivate`, it stays private whatever they choose. `activityNames` are the
// activities that have no key yet.
import { getRegistrationDate } from "#domain/journal/registration";

/** Returns `{ moodLabel, count }` for each label without a mood, most used first. */
export function countCustomMoods(candidates) {
  const countsByLabel = new Map();
  for (const { mood, moodLabel } of candidates) {
    if (mood === null) {
      countsByLabel.set(moodLabel, (countsByLabel.get(moodLabel) ?? 0) + 1);
    }
  }
  return [...countsByLabel]
    .map(([moodLabel, count]) => ({ moodLabel, count }))
    .sort((a, b) => b.count - a.count);
}

/** `candidates` must not be empty. */
export function getDateRange(candidates) {
  const dates = candidates.map(getRegistrationDate);
  return {
    startDate: dates.reduce((min, date) => (date < min ? date : min)),
    endDate: dates.reduce((max, date) => (date > max ? date : max)),
  };
}

/** `moodsByLabel` is a Map with a mood for every custom label. */
export function createImportedRegistration(
  { moodLabel, activityNames, format1Id, ...candidate },
  { clientId, moodsByLabel, isShared, getActivityKeys },
) {
  return {
    ...candidate,
    clientId,
    mood: candidate.mood ?? moodsByLabel.get(moodLabel),
    activities: getActivityKeys({ ...candidate, activityNames }),
    isPrivate: candidate.isPrivate || !isShared,
  };
}
