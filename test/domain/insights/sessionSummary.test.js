import {
  calculateSessionSummary,
  getSessionSummaryRange,
} from "#domain/sessionSummary";

import { buildMoods } from "../../support/moods.js";
import { buildSteps, buildTask } from "../../support/tasks.js";

const since = "2027-02-08T10:00:00.000Z";
const now = "2027-02-15T10:00:00.000Z";
const SHARED_REGISTRATIONS = [
  ...buildMoods("2027-02-01", [1], { time: "09:59" }),
  ...buildMoods("2027-02-08", [4, 4, 4, 4, 4], { time: "09:59" }),
  ...buildMoods("2027-02-08", [2, 3], { time: "10:01", feelings: ["sad"] }),
  ...buildMoods("2027-02-12", [8, 8, 9], { feelings: ["calm"] }),
];

function summarize(overrides) {
  return calculateSessionSummary({
    registrations: SHARED_REGISTRATIONS,
    tasks: [],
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
  expect(summarize().mood).toEqual({
    current: { count: 5, meanMood: 6 },
    previous: { count: 5, meanMood: 4 },
    change: 2,
  });
});

test("names the lowest and the highest day", () => {
  expect(summarize().extremeDays).toEqual({
    lowest: { date: "2027-02-08", count: 2, meanMood: 2.5 },
    highest: { date: "2027-02-12", count: 3, meanMood: 8.3 },
  });
});

test("lists the most frequent feelings first", () => {
  expect(summarize().topFeelings).toEqual([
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

  expect(summarize({ registrations })).toEqual(summarize());
});

test("ties do not depend on the order of the entries", () => {
  const registrations = [
    ...buildMoods("2027-02-10", [5], { feelings: ["tired"] }),
    ...buildMoods("2027-02-11", [5], { feelings: ["calm"] }),
  ];

  expect(summarize({ registrations })).toEqual(
    summarize({ registrations: registrations.toReversed() }),
  );
});

test("covers the last 14 days before the first session", () => {
  expect(summarize({ since: null }).mood.current.count).toBe(10);
});

test("the range to load spans the comparison in every time zone", () => {
  const { startDate, endDate } = getSessionSummaryRange({ since, now });

  expect(startDate <= "2027-01-31").toBe(true);
  expect(endDate >= "2027-02-16").toBe(true);
});

test("counts a repeating task's completions since the session in one row", () => {
  const done = { seriesId: "walk", status: "done" };
  const tasks = [
    buildAssignedTask({ ...done, completedAt: "2027-02-07T08:00:00.000Z" }),
    buildAssignedTask({ ...done, completedAt: "2027-02-09T08:00:00.000Z" }),
    buildAssignedTask({ ...done, completedAt: "2027-02-10T08:00:00.000Z" }),
    buildAssignedTask({ seriesId: "walk" }),
  ];

  expect(summarize({ tasks }).taskSeries).toMatchObject([{ doneCount: 2 }]);
});

test("counts the ticked steps of an open task", () => {
  const tasks = [buildAssignedTask({ steps: buildSteps(["a", "b"], ["a"]) })];

  expect(summarize({ tasks }).taskSeries).toMatchObject([
    { doneCount: 0, stepCount: 2, doneStepCount: 1 },
  ]);
});

test.each([
  ["the client's own task", { assignedBy: null }],
  ["another therapist's task", { assignedBy: "former-therapist" }],
  ["a hidden task", { isHidden: true }],
])("ignores %s", (_, overrides) => {
  const tasks = [buildAssignedTask(overrides)];

  expect(summarize({ tasks }).taskSeries).toEqual([]);
});
