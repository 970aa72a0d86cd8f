import { buildRegistration } from "./registrations.js";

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
