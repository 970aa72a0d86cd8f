import { orderBy, sortBy, uniqBy } from "es-toolkit";

import {
  getFeedback,
  listAttempts,
  listResults,
} from "#domain/attempts/results";
import { isConflictCopy } from "#domain/conflicts/conflictCopies";
import { findMoodAssociations } from "#domain/insights/moodAssociations";
import { getRegistrationDate } from "#domain/journal/registration";
import { findNewestRegistration } from "#domain/journal/recentRegistrations";
import { listOccurrences } from "#domain/tasks/taskSeries";

const ASSOCIATION_DAY_COUNT = 365;

/**
 * Returns `{ task, occurrences, results }` for each task series with a rated
 * attempt, the most recently done first.
 */
export function listExercises(seriesList) {
  const exercises = seriesList.flatMap((series) => {
    const { task } = series;
    const occurrences = listOccurrences(series);
    const results = listResults(listAttempts(occurrences), task.kind);
    return results.length > 0 ? { task, occurrences, results } : [];
  });
  return orderBy(exercises, [({ results }) => results.at(-1).date], ["desc"]);
}

function listBalancedThoughts(registrations) {
  const thoughts = registrations.filter(
    (registration) =>
      registration.thoughtRecord?.balancedThought &&
      !isConflictCopy(registration),
  );
  return orderBy(thoughts, ["occurredAt"], ["desc"]).map((registration) => ({
    id: registration.id,
    date: getRegistrationDate(registration),
    text: registration.thoughtRecord.balancedThought,
  }));
}

function listPredictions(seriesList) {
  return listAttempts(seriesList.flatMap(listOccurrences))
    .filter(
      ({ status, prediction, outcome }) =>
        status === "done" && prediction && outcome,
    )
    .reverse();
}

function listRatingFeedback(seriesList) {
  return listExercises(seriesList).flatMap(({ task, results }) => {
    const feedback = getFeedback(results, task.kind);
    return feedback ? { task, feedback } : [];
  });
}

/** The period ends at the last registration, so the result does not expire. */
function listHelpfulActivities(registrations, activityNames) {
  if (registrations.length === 0) {
    return [];
  }
  return findMoodAssociations(registrations, {
    endDate: getRegistrationDate(findNewestRegistration(registrations)),
    dayCount: ASSOCIATION_DAY_COUNT,
    activityNames,
  }).filter(
    ({ kind, meanMoodDifference }) =>
      kind === "activity" && meanMoodDifference > 0,
  );
}

/** Gathers "What I have learned" from a client's own records. */
export function gatherLessons(
  { registrations, seriesList, safetyPlanItems },
  activityNames,
) {
  return {
    thoughts: uniqBy(listBalancedThoughts(registrations), ({ text }) => text),
    predictions: listPredictions(seriesList),
    ratingFeedback: listRatingFeedback(seriesList),
    activities: listHelpfulActivities(registrations, activityNames),
    warningSigns: sortBy(
      safetyPlanItems.filter(({ section }) => section === "warningSigns"),
      ["createdAt"],
    ),
  };
}
