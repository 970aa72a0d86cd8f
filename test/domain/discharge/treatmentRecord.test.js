import { identity } from "es-toolkit";

import { toInstant } from "#domain/common/calendar";
import { renderTreatmentRecord } from "#domain/discharge/renderTreatmentRecord";
import { getSchedule } from "#domain/tasks/schedule";
import { createI18n } from "#locales/createI18n";
import { themes } from "#styles/themes";

import {
  buildCompletion,
  buildRoutine,
  buildTask,
} from "../../support/tasks/tasks.js";

const toNoon = (date) => toInstant(date, "12:00");

const EMPTY_RECORD = {
  connection: { connectedAt: toNoon("2027-01-01") },
  sessions: [],
  privateNotes: [],
  goals: [],
  responses: [],
  isComplete: true,
};
const CONTEXT = {
  t: createI18n("en").t,
  now: toNoon("2027-02-10"),
  colors: themes.light.colors,
  formatPattern: identity,
  describeProgress: () => "Progress",
  listChanges: () => [],
};

function renderHomework(task, doneDates = []) {
  const occurrences = doneDates.map((date) => buildCompletion(task, date));
  return renderTreatmentRecord(
    { ...EMPTY_RECORD, tasks: [task], occurrences },
    CONTEXT,
  );
}

test.each([
  ["its due date", buildTask({ dueDate: "2027-02-03" }), "Due on 2027-02-03"],
  [
    "the date of its completion",
    buildTask({
      dueDate: "2027-02-03",
      status: "done",
      completedAt: toNoon("2027-02-05"),
    }),
    "Due on 2027-02-03 · Done on 2027-02-05",
  ],
  [
    "its last change if it has no other date",
    buildTask({ updatedAt: toNoon("2027-02-02") }),
    "Last changed on 2027-02-02",
  ],
  ["a routine's start", buildRoutine(), "From 2027-02-01"],
  [
    "a routine's end",
    buildRoutine({ endDate: "2027-02-07" }),
    "From 2027-02-01 to 2027-02-07",
  ],
  [
    "the start of a rescheduled routine's first schedule",
    buildRoutine({
      dueDate: "2027-02-08",
      pastSchedules: [
        { ...getSchedule(buildRoutine()), replacedOn: "2027-02-08" },
      ],
    }),
    "From 2027-02-01",
  ],
  [
    "the date of its withdrawal",
    buildRoutine({
      isHidden: true,
      removedBy: "therapist",
      removedAt: toNoon("2027-02-06"),
    }),
    "From 2027-02-01 · Withdrawn on 2027-02-06",
  ],
])("homework shows %s", (_, task, expectedDates) => {
  expect(renderHomework(task)).toContain(`>${expectedDates}</p>`);
});

test("homework shows a routine's last completion", () => {
  expect(
    renderHomework(buildRoutine(), ["2027-02-09", "2027-02-02"]),
  ).toContain(">From 2027-02-01 · Last done on 2027-02-09</p>");
});
