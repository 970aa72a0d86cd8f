import {
  calculateSessionSummary,
  getSessionSummaryRange,
} from "#domain/insights/sessionSummary";

import { buildMoods } from "../../support/insights/moods.js";
import {
  buildCompletion,
  buildRoutine,
  buildSeries,
  buildTask,
} from "../../support/tasks/tasks.js";

const since = "2027-02-08T10:00:00.000Z";
const now = "2027-02-15T10:00:00.000Z";
const SHARED_REGISTRATIONS = [
  ...buildMoods("2027-02-01", [1], { time: "09:59" }),
  ...buildMoods("2027-02-08", [4, 4, 4, 4, 4], { time: "09:59" }),
  ...buildMoods("2027-02-08", [2, 3], { time: "10:01", feelings: ["sad"] }),
  ...buildMoods("2027-02-12", [8, 8, 9], { feelings: ["calm"] }),
];

function calculateSummary(overrides) {
  return calculateSessionSummary({
    registrations: SHARED_REGISTRATIONS,
    taskSeries: [],
    therapistId: "therapist",
    since,
    now,
    ...overrides,
  });
}

function buildAssignedTask(overrides) {
  return buildTask({ assignedBy: "therapist", ...overrides });
}

test("compares the time since the session with an equally long time before", () => {
  expect(calculateSummary().mood).toEqual({
    current: { count: 5, meanMood: 6 },
    previous: { count: 5, meanMood: 4 },
    change: 2,
  });
});

test("names the lowest and the highest day", () => {
  expect(calculateSummary().extremeDays).toMatchObject({
    lowest: { date: "2027-02-08", count: 2, meanMood: 2.5 },
    highest: { date: "2027-02-12", count: 3, meanMood: 8.3 },
  });
});

test("lists the most frequent feelings first", () => {
  expect(calculateSummary().topFeelings).toEqual([
    { feeling: "calm", count: 3 },
    { feeling: "sad", count: 2 },
  ]);
});

test("private entries change no figure", () => {
  const privateFields = { isPrivate: true, feelings: ["ashamed"] };
  const registrations = [
    ...SHARED_REGISTRATIONS,
    ...buildMoods("2027-02-05", [1], privateFields),
    ...buildMoods("2027-02-13", [1], privateFields),
  ];

  expect(calculateSummary({ registrations })).toEqual(calculateSummary());
});

test("ties do not depend on the order of the entries", () => {
  const registrations = [
    ...buildMoods("2027-02-10", [5], { feelings: ["tired"] }),
    ...buildMoods("2027-02-11", [5], { feelings: ["calm"] }),
  ];

  expect(calculateSummary({ registrations })).toEqual(
    calculateSummary({ registrations: registrations.toReversed() }),
  );
});

test("covers the last 14 days before the first session", () => {
  expect(calculateSummary({ since: null }).mood.current.count).toBe(10);
});

test("covers the last 21 days if the session was longer ago", () => {
  const summary = calculateSummary({
    since: "2026-02-08T10:00:00.000Z",
    registrations: [...SHARED_REGISTRATIONS, ...buildMoods("2027-01-24", [1])],
  });

  expect(summary).toMatchObject({
    shortenedStart: "2027-01-25T10:00:00.000Z",
    mood: { current: { count: 11 }, previous: { count: 1 } },
  });
});

test.each([
  [219, null],
  [230, expect.stringMatching(/^2027-02-12/)],
])(
  "with %i entries in the period, the limit removes the comparison",
  (count, shortenedStart) => {
    const registrations = [
      ...buildMoods("2027-02-05", Array(10).fill(2)),
      ...buildMoods("2027-02-12", Array(count).fill(6)),
    ];

    expect(calculateSummary({ registrations })).toMatchObject({
      shortenedStart,
      hasPreviousPeriod: false,
      mood: { current: { count: Math.min(count, 220) }, change: null },
    });
  },
);

test("the range to load spans the comparison in every time zone", () => {
  const { startDate, endDate } = getSessionSummaryRange({ since, now });

  expect(startDate <= "2027-01-31").toBe(true);
  expect(endDate >= "2027-02-16").toBe(true);
});

test("counts a routine's days since the session in one row", () => {
  const routine = buildRoutine({ assignedBy: "therapist" });
  const completions = ["2027-02-06", "2027-02-10", "2027-02-11"].map((date) =>
    buildCompletion(routine, date),
  );
  const taskSeries = [buildSeries(routine, completions)];

  expect(calculateSummary({ taskSeries }).homework).toMatchObject([
    { doneCount: 2, dueCount: 8 },
  ]);
});

test("counts the homework of today and 21 earlier days at most", () => {
  const routine = buildRoutine({
    assignedBy: "therapist",
    dueDate: "2024-01-01",
  });

  const { homework } = calculateSummary({
    taskSeries: [buildSeries(routine)],
    since: "2025-01-01T10:00:00.000Z",
  });

  expect(homework).toMatchObject([{ dueCount: 22 }]);
});

test.each([
  ["the client's own task", { assignedBy: null }],
  ["another therapist's task", { assignedBy: "former-therapist" }],
  ["a withdrawn task", { isHidden: true, removedBy: "therapist" }],
  [
    "a task done earlier",
    { status: "done", completedAt: "2027-02-01T10:00:00.000Z" },
  ],
])("ignores %s", (_, overrides) => {
  const taskSeries = [buildSeries(buildAssignedTask(overrides))];

  expect(calculateSummary({ taskSeries }).homework).toEqual([]);
});
