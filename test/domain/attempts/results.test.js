import { getFeedback, summarizeRungs } from "#domain/attempts/results";
import { parseSharedOccurrence } from "#domain/tasks/occurrence";

import {
  buildAttempt,
  buildOccurrence,
  buildSteps,
  buildTask,
} from "../../support/tasks/tasks.js";

/** `ratings` is such as "2>5 3>": the expected, and optionally the actual rating. */
function buildResults(kind, ratings) {
  return ratings.split(" ").map((pair) => {
    const [expectedRating, actualRating] = pair
      .split(">")
      .map((text) => (text ? Number(text) : null));
    return buildAttempt({ kind, expectedRating, actualRating });
  });
}

test.each([
  ["activity", "2>5 1>4 3>6", "better"],
  ["activity", "6>2 6>3 6>0", "worse"],
  ["fearLadder", "8>5 7>4 6>0", "better"],
  ["fearLadder", "2>5 1>4 3>6", "worse"],
  ["experiment", "9>4 8>4 7>2", "better"],
  ["activity", "2>5 1>4", undefined],
  ["activity", "2>5 1>4 3>", undefined],
  ["activity", "5>5 4>6 6>4", undefined],
  ["activity", "4>4 4>5 5>5", undefined],
])("the trend of a %s with %s is %s", (kind, ratings, expected) => {
  expect(getFeedback(buildResults(kind, ratings), kind)?.trend).toBe(expected);
});

test("the feedback has the rounded means of the last 10 results", () => {
  const results = buildResults("activity", `10>0 ${"2>5 ".repeat(9)}3>6`);

  expect(getFeedback(results, "activity")).toEqual({
    trend: "better",
    count: 10,
    expectedRating: 2,
    actualRating: 5,
  });
});

test("ratings of fear do not count after the kind became an activity", () => {
  const results = buildResults("fearLadder", "2>5 1>4 3>6");

  expect(getFeedback(results, "activity")).toBeNull();
});

test("counts the finished attempts of each rung", () => {
  const rung = { id: "a", text: "a" };
  const attempts = [
    buildAttempt({ rung, actualRating: 7 }),
    buildAttempt({ rung, actualRating: 4 }),
    buildAttempt({ rung, status: "skipped" }),
  ];

  expect(summarizeRungs(buildSteps(["a", "b"]), attempts)).toMatchObject([
    { attemptCount: 2, peakRating: 4 },
    { attemptCount: 0, peakRating: null },
  ]);
});

test("removes the attempts of a client's occurrence that cannot be rendered", () => {
  const attempt = buildAttempt();
  const occurrence = buildOccurrence(buildTask(), "2027-02-10", {
    attempts: [
      null,
      { ...attempt, actualRating: 11 },
      { ...attempt, outcome: {} },
      attempt,
    ],
  });

  expect(parseSharedOccurrence(occurrence).attempts).toEqual([attempt]);
});
