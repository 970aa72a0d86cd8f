// The reasons that raise a client's sort priority. They derive from no text.
import { getRecentMood, MOOD_DAY_COUNT } from "#domain/caseload/summary";
import {
  addDays,
  countDaysBetween,
  toDeviceDate,
} from "#domain/common/calendar";
import {
  isComparable,
  subtractMeanMoods,
} from "#domain/insights/moodStatistics";
import { roundScore } from "#domain/questionnaires/response";
import { findNextSession } from "#domain/sessions/session";

const MARKED_ANSWER_DAY_COUNT = 14;
const MIN_MOOD_DECREASE = 1;
const MIN_INACTIVE_DAY_COUNT = 7;

/** By priority, the highest first. */
export const REASON_KINDS = [
  "markedAnswer",
  "unreadMessages",
  "worseScore",
  "moodDown",
  "silent",
  "newResponses",
  "newRegistrations",
  "newHomework",
  "nothingBooked",
];

export function getNextSessionTime({ sessionTimes }, now) {
  const sessions = sessionTimes.map((scheduledAt) => ({
    status: "scheduled",
    scheduledAt,
  }));
  return findNextSession(sessions, now)?.scheduledAt ?? null;
}

function findMarkedAnswer({ markedAnswer, reviewedRevision }, today) {
  const isCurrent =
    markedAnswer &&
    (markedAnswer.revision > reviewedRevision ||
      countDaysBetween(markedAnswer.date, today) < MARKED_ANSWER_DAY_COUNT);
  return isCurrent && { date: markedAnswer.date };
}

function isReliablyWorse(score) {
  const { totalScore, baselineScore, direction, reliableChange } = score;
  const sign = direction === "lowerIsBetter" ? 1 : -1;
  return (
    reliableChange !== null &&
    sign * roundScore(totalScore - baselineScore) >= reliableChange
  );
}

function findMoodDecrease(summary, today) {
  const current = getRecentMood(summary, today);
  const previous = getRecentMood(summary, addDays(today, -MOOD_DAY_COUNT));
  if (!isComparable(current) || !isComparable(previous)) {
    return null;
  }
  const magnitude = subtractMeanMoods(previous, current);
  return magnitude >= MIN_MOOD_DECREASE && { magnitude };
}

function findInactivity({ summary, connectedAt }, today) {
  const dates = [toDeviceDate(connectedAt), summary.registrations.lastDate];
  const count = countDaysBetween(dates.filter(Boolean).sort().at(-1), today);
  return count >= MIN_INACTIVE_DAY_COUNT && { count, magnitude: count };
}

const findCount = (count) => count > 0 && { count };

function findSummaryReasons(connection, now) {
  const { summary } = connection;
  const { questionnaireResponses: responses, tasks, taskOccurrences } = summary;
  const today = toDeviceDate(now);
  return {
    markedAnswer: findMarkedAnswer(responses, today),
    worseScore: responses.scores.some(isReliablyWorse) && {},
    moodDown: findMoodDecrease(summary, today),
    silent: findInactivity(connection, today),
    newResponses: findCount(responses.newCount),
    newRegistrations: findCount(summary.registrations.newCount),
    newHomework: findCount(tasks.newCount + taskOccurrences.newCount),
    nothingBooked: !getNextSessionTime(summary, now) && {},
  };
}

/**
 * Returns `{ kind, count?, date?, magnitude? }` for each reason that applies, by
 * priority. `magnitude` orders the clients who have the same reason.
 */
export function listReasons(connection, now) {
  const { summary, unreadCounts, therapistId } = connection;
  const detailsByKind = {
    unreadMessages: findCount(unreadCounts[therapistId]),
    ...(summary && findSummaryReasons(connection, now)),
  };
  return REASON_KINDS.filter((kind) => detailsByKind[kind]).map((kind) => ({
    kind,
    ...detailsByKind[kind],
  }));
}
