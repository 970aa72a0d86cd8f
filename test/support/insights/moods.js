import { range } from "es-toolkit";

import { addDays } from "#domain/common/calendar";

import { buildRegistration } from "../journal/registrations.js";

/** Returns a registration for each of `moods`, at `time` UTC on `date`. */
export function buildMoods(date, moods, { time = "12:00", ...overrides } = {}) {
  return moods.map((mood) =>
    buildRegistration({
      mood,
      occurredAt: `${date}T${time}:00.000Z`,
      utcOffsetMinutes: 0,
      ...overrides,
    }),
  );
}

/** Returns 30 days up to `endDate`: 10 with `activityKey` and mean 7.5, and 20 with mean 4.5. */
export function buildActivityPattern(endDate, activityKey) {
  return range(30).flatMap((index) => {
    const hasActivity = index % 3 === 0;
    return buildMoods(
      addDays(endDate, -index),
      [(hasActivity ? 7 : 4) + (index % 2)],
      {
        activities: hasActivity ? [activityKey] : [],
      },
    );
  });
}
