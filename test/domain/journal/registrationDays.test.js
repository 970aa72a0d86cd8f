import fc from "fast-check";

import {
  getRegistrationDate,
  getRegistrationTime,
} from "#domain/journal/registration";
import {
  groupRegistrationsByDay,
  selectNewestDays,
} from "#domain/journal/registrationDays";

import { buildRegistration } from "../../support/journal/registrations.js";

function buildRegistrationWithOffset(time, utcOffsetMinutes) {
  const occurredAt = new Date(time).toISOString();
  return buildRegistration({ occurredAt, utcOffsetMinutes });
}

test("orders days and their registrations newest first", () => {
  const morning = buildRegistrationWithOffset("2027-02-10T08:00Z", 0);
  const evening = buildRegistrationWithOffset("2027-02-10T20:00Z", 0);
  const nextDay = buildRegistrationWithOffset("2027-02-11T08:00Z", 0);

  expect(groupRegistrationsByDay([morning, nextDay, evening])).toEqual([
    { date: "2027-02-11", registrations: [nextDay] },
    { date: "2027-02-10", registrations: [evening, morning] },
  ]);
});

test("lists each day once after travel across the date line", () => {
  const days = groupRegistrationsByDay([
    buildRegistrationWithOffset("2027-02-10T20:00+09:00", 540),
    buildRegistrationWithOffset("2027-02-11T00:30+09:00", 540),
    buildRegistrationWithOffset("2027-02-10T22:30-08:00", -480),
  ]);

  expect(days.map(({ date }) => date)).toEqual(["2027-02-11", "2027-02-10"]);
});

test("the recorded date, time and offset identify the instant", () => {
  const epochMinutes = fc.integer({ min: 0, max: 60_000_000 });
  const offsets = fc.integer({ min: -840, max: 840 });

  fc.assert(
    fc.property(epochMinutes, offsets, (epochMinute, offset) => {
      const registration = buildRegistrationWithOffset(
        epochMinute * 60_000,
        offset,
      );
      const date = getRegistrationDate(registration);
      const time = getRegistrationTime(registration);

      expect(Date.parse(`${date}T${time}Z`) / 60_000 - offset).toBe(
        epochMinute,
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

describe("selectNewestDays", () => {
  // The ages span a window's start, where a local date and a UTC date differ.
  const registrationsArbitrary = fc.array(
    fc
      .tuple(
        fc.integer({ min: Date.UTC(2027, 0, 29), max: Date.UTC(2027, 1, 3) }),
        fc.constantFrom(0, 30, 120, 5000),
        fc.integer({ min: -840, max: 840 }),
      )
      .map(([time, ageDays, utcOffsetMinutes]) =>
        buildRegistrationWithOffset(
          time - ageDays * 86_400_000,
          utcOffsetMinutes,
        ),
      ),
    { maxLength: 30, size: "max" },
  );

  function assertProperty(predicate) {
    fc.assert(
      fc.property(
        registrationsArbitrary,
        fc.integer({ min: 1, max: 10 }),
        predicate,
      ),
      { seed: 1 },
    );
  }

  test("selects the first days of the whole journal, each complete", () => {
    assertProperty((registrations, minimumCount) => {
      const days = groupRegistrationsByDay(
        selectNewestDays(registrations, minimumCount),
      );

      expect(days).toEqual(
        groupRegistrationsByDay(registrations).slice(0, days.length),
      );
    });
  });

  test("selects at least minimumCount registrations, or all", () => {
    assertProperty((registrations, minimumCount) => {
      const { length } = selectNewestDays(registrations, minimumCount);

      expect(length).toBeGreaterThanOrEqual(
        Math.min(minimumCount, registrations.length),
      );
    });
  });
});
