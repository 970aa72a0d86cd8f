import { range } from "es-toolkit";

import { addDays } from "#domain/common/calendar";
import { findMoodAssociations } from "#domain/insights/moodAssociations";
import { isSubstanceName } from "#domain/insights/substances";

import {
  buildActivityPattern,
  buildMoods,
} from "../../support/insights/moods.js";

const PERIOD = { endDate: "2027-02-14", dayCount: 90 };

const buildDays = (dayCount, buildDay) =>
  range(dayCount).flatMap((index) =>
    buildDay(addDays(PERIOD.endDate, -index), index),
  );

test("returns both means and day counts of an activity", () => {
  const registrations = buildActivityPattern(PERIOD.endDate, "exercise");

  expect(findMoodAssociations(registrations, PERIOD)).toEqual([
    {
      kind: "activity",
      key: "exercise",
      meanMoodDifference: 3,
      members: { dayCount: 10, meanMood: 7.5 },
      others: { dayCount: 20, meanMood: 4.5 },
    },
  ]);
});

test("finds a weekday, also without any noise", () => {
  const registrations = buildDays(70, (date, index) =>
    buildMoods(date, [index % 7 === 0 ? 3 : 6]),
  );

  expect(findMoodAssociations(registrations, PERIOD)).toMatchObject([
    { kind: "weekday", key: "sunday", meanMoodDifference: -3 },
  ]);
});

test("counts a day once on each side of a part of the day", () => {
  const registrations = buildDays(20, (date, index) => [
    ...buildMoods(date, [3, 3 + (index % 2)], { time: "08:00" }),
    ...buildMoods(date, [6], { time: "14:00" }),
    ...buildMoods(date, [6], { time: "20:00" }),
  ]);

  expect(findMoodAssociations(registrations, PERIOD)[0]).toMatchObject({
    kind: "dayPart",
    key: "morning",
    members: { dayCount: 20, meanMood: 3.3 },
    others: { dayCount: 20, meanMood: 6 },
  });
});

test.each([
  ["an empty journal", []],
  ["a constant mood", buildDays(90, (date) => buildMoods(date, [6]))],
  [
    "many entries on a few days",
    buildDays(8, (date, index) =>
      index % 2 === 0
        ? buildMoods(date, Array(20).fill(9), { activities: ["work"] })
        : buildMoods(date, Array(20).fill(2)),
    ),
  ],
  [
    "one holiday",
    buildDays(90, (date, index) =>
      index > 40 && index < 50
        ? buildMoods(date, [9], { activities: ["outdoors"] })
        : buildMoods(date, [5]),
    ),
  ],
  [
    "a pattern before the period",
    buildActivityPattern("2026-06-01", "exercise"),
  ],
])("finds nothing in %s", (_, registrations) => {
  expect(findMoodAssociations(registrations, PERIOD)).toEqual([]);
});

describe("substances", () => {
  function findKeys(key, activityNames) {
    const registrations = buildActivityPattern(PERIOD.endDate, key);
    return findMoodAssociations(registrations, {
      ...PERIOD,
      activityNames,
    }).map((association) => association.key);
  }

  test.each(["medication", "alcohol"])("never names the starter %s", (key) => {
    expect(findKeys(key)).toEqual([]);
  });

  test.each([
    ["Choir", ["own"]],
    ["Red wine", []],
    [null, []],
  ])("an own activity with name %j gives %j", (name, expected) => {
    expect(findKeys("own", new Map([["own", name]]))).toEqual(expected);
  });

  test.each([
    "Took my meds",
    "Medicatie vergeten",
    "slaappillen",
    "pilletje",
    "Sertraline",
    "50mg",
    "oxazepam",
    "Médicaments",
    "💊",
    "no alcohol",
    "drinks",
    "Biertje",
    "Rode wijn",
    "Beers",
    "🍷",
  ])("recognises %j", (name) => {
    expect(isSubstanceName(name)).toBe(true);
  });

  test.each([
    "meditation",
    "Mediteren",
    "pilates",
    "jogging",
    "sport",
    "social media",
    "weinig slaap",
    "barbecue",
  ])("does not match %j", (name) => {
    expect(isSubstanceName(name)).toBe(false);
  });
});
