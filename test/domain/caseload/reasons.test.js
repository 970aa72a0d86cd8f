import { sortCaseload } from "#domain/caseload/caseload";
import { listReasons } from "#domain/caseload/reasons";
import { getRecentMood } from "#domain/caseload/summary";
import { addDays, toInstant } from "#domain/common/calendar";

import { buildSummary } from "../../support/caseload/summaries.js";

const TODAY = "2027-02-10";
const NOW = toInstant(TODAY, "12:00");
const getDate = (daysAgo) => addDays(TODAY, -daysAgo);

/** Returns a connection that has no reason, unless the overrides give it one. */
function buildConnection({ registrations, ...parts } = {}, overrides = {}) {
  return {
    clientName: "Robin",
    therapistId: "therapist",
    connectedAt: toInstant(getDate(100), "12:00"),
    unreadCounts: {},
    summary: buildSummary({
      registrations: { lastDate: TODAY, ...registrations },
      sessionTimes: [toInstant(getDate(-1), "10:00")],
      ...parts,
    }),
    ...overrides,
  };
}

/** One entry on each of `dayCount` days in both halves of the 28 days. */
function buildMoods(previousMood, currentMood, dayCount = 5) {
  const buildHalf = (value) => Array(14).fill(0).fill(value, 0, dayCount);
  return {
    registrations: {
      moodSums: [...buildHalf(currentMood), ...buildHalf(previousMood)],
      moodCounts: [...buildHalf(1), ...buildHalf(1)],
    },
  };
}

const buildSilence = (dayCount) => ({
  registrations: { lastDate: getDate(dayCount) },
});
const buildScore = (totalScore, overrides) => ({
  questionnaireResponses: {
    scores: [
      {
        totalScore,
        baselineScore: 10,
        direction: "lowerIsBetter",
        reliableChange: 6,
        ...overrides,
      },
    ],
  },
});
const buildMarkedAnswer = (daysAgo, reviewedRevision) => ({
  questionnaireResponses: {
    markedAnswer: { date: getDate(daysAgo), revision: 1 },
    reviewedRevision,
  },
});

test.each([
  ["a mean 1.0 lower", buildMoods(6, 5), ["moodDown"]],
  ["a mean 0.9 lower", buildMoods(6, 5.1), []],
  ["a higher mean", buildMoods(3, 8), []],
  ["a lower mean of four entries", buildMoods(8, 3, 4), []],
  ["six days without an entry", buildSilence(6), []],
  ["seven days without an entry", buildSilence(7), ["silent"]],
  ["a score 6 points worse", buildScore(16), ["worseScore"]],
  ["a score 5 points worse", buildScore(15), []],
  ["a better score", buildScore(2), []],
  [
    "a lower score where higher is better",
    buildScore(4, { direction: "higherIsBetter" }),
    ["worseScore"],
  ],
  ["a scale without a threshold", buildScore(27, { reliableChange: null }), []],
  [
    "a recent, reviewed marked answer",
    buildMarkedAnswer(13, 1),
    ["markedAnswer"],
  ],
  [
    "an old, unreviewed marked answer",
    buildMarkedAnswer(60, 0),
    ["markedAnswer"],
  ],
  ["an old, reviewed marked answer", buildMarkedAnswer(14, 1), []],
  ["new entries", { registrations: { newCount: 2 } }, ["newRegistrations"]],
  [
    "a new response",
    { questionnaireResponses: { newCount: 1 } },
    ["newResponses"],
  ],
  ["a ticked routine", { taskOccurrences: { newCount: 1 } }, ["newHomework"]],
  ["no session", { sessionTimes: [] }, ["nothingBooked"]],
  [
    "only an overdue session",
    { sessionTimes: [toInstant(TODAY, "09:00")] },
    ["nothingBooked"],
  ],
])("the reasons for %s", (_, parts, expectedKinds) => {
  const reasons = listReasons(buildConnection(parts), NOW);

  expect(reasons.map(({ kind }) => kind)).toEqual(expectedKinds);
});

test.each([null, getDate(400)])(
  "silence counts from the connection if the last entry is %s",
  (lastDate) => {
    const connection = buildConnection(
      { registrations: { lastDate } },
      { connectedAt: toInstant(getDate(9), "12:00") },
    );

    expect(listReasons(connection, NOW)).toMatchObject([{ count: 9 }]);
  },
);

test("the mood's days move with the date, without a new summary", () => {
  const summary = buildSummary({
    registrations: {
      lastDate: getDate(12),
      moodSums: [9, 3, 10],
      moodCounts: [2, 1, 1],
    },
  });

  expect(getRecentMood(summary, TODAY)).toEqual({
    count: 3,
    meanMood: 4,
    dailyMoods: [3, 4.5, ...Array(12).fill(null)],
  });
});

test("sorts by the most pressing reason, then by its size", () => {
  const expectedOrder = [
    buildConnection(buildMarkedAnswer(1, 0)),
    buildConnection({}, { unreadCounts: { therapist: 1 }, summary: undefined }),
    buildConnection(buildScore(20)),
    buildConnection(buildMoods(7, 4)),
    buildConnection(buildMoods(7, 6)),
    buildConnection(buildSilence(19)),
    buildConnection(buildSilence(8)),
    buildConnection({ registrations: { newCount: 30 } }),
    buildConnection({ sessionTimes: [] }),
    buildConnection(),
  ];

  const sorted = sortCaseload([...expectedOrder].reverse(), "need", {
    language: "en",
    now: NOW,
  });

  expect(sorted).toEqual(expectedOrder);
});
