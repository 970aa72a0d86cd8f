import { identity } from "es-toolkit";

import { gatherLessons } from "#domain/progress/lessons";
import { selectReportProgress } from "#domain/progress/reportProgress";
import { getScaleSeries, layOutScoreChart } from "#domain/progress/scoreChart";
import { listScales } from "#domain/questionnaires/scales";
import { listDates } from "#domain/common/periods";

import { buildRegistration } from "../../support/journal/registrations.js";
import { buildResponse } from "../../support/progress/progress.js";

const NO_RECORDS = { registrations: [], seriesList: [], safetyPlanItems: [] };

const buildThought = (balancedThought, overrides) =>
  buildRegistration({ thoughtRecord: { balancedThought }, ...overrides });
const listTexts = (items) => items.map(({ text }) => text);

test("the balanced thoughts are newest first, without blanks and conflict copies", () => {
  const registrations = [
    buildThought("Older", { occurredAt: "2020-01-01T10:00:00.000Z" }),
    buildThought("Newer"),
    buildThought(""),
    buildThought("Copy", { conflictOfId: "other" }),
  ];

  const { thoughts } = gatherLessons({ ...NO_RECORDS, registrations });

  expect(listTexts(thoughts)).toEqual(["Newer", "Older"]);
});

test("only activities of better days are a lesson, also years after the last registration", () => {
  const dates = listDates({ endDate: "2020-06-01", dayCount: 90 });
  const registrations = dates.map((date, index) => {
    const isActive = index % 5 === 0;
    return buildRegistration({
      occurredAt: `${date}T12:00:00.000Z`,
      utcOffsetMinutes: 0,
      mood: (isActive ? 7 : 3) + (index % 3),
      activities: [isActive ? "exercise" : "screenTime"],
    });
  });

  const { activities } = gatherLessons({ ...NO_RECORDS, registrations });

  expect(activities).toMatchObject([{ key: "exercise" }]);
});

test("a report leaves out the thought of a private registration", () => {
  const registrations = [
    buildThought("Shared"),
    buildThought("Private", { isPrivate: true }),
  ];

  const { lessons } = selectReportProgress(
    { ...NO_RECORDS, registrations },
    { includesLessons: true },
  );

  expect(listTexts(lessons.thoughts)).toEqual(["Shared"]);
});

describe("layOutScoreChart", () => {
  function layOutResponses(responses, markerDates = []) {
    const series = getScaleSeries(listScales(responses)[0], identity);
    return layOutScoreChart(series, markerDates, {
      left: 0,
      right: 100,
      top: 0,
      bottom: 27,
    });
  }

  test("places scores and the sessions between them by date, over the bands", () => {
    const { points, markerXs, bands } = layOutResponses(
      [
        buildResponse({ totalScore: 20, date: "2027-01-01" }),
        buildResponse({ totalScore: 0, date: "2027-01-11" }),
      ],
      ["2026-12-31", "2027-01-04"],
    );

    expect(points).toEqual([
      { x: 0, y: 7 },
      { x: 100, y: 27 },
    ]);
    expect(markerXs).toEqual([30]);
    expect(bands.map(({ y }) => y)).toEqual([22, 17, 12, 7, 0]);
  });

  test("centres a single score", () => {
    expect(layOutResponses([buildResponse()]).points).toMatchObject([
      { x: 50 },
    ]);
  });
});
