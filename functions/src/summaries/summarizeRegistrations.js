import { groupBy } from "es-toolkit/array";
import { range, sumBy } from "es-toolkit/math";

import { DAY_MS, MINUTE_MS } from "../config/durations.js";

export const SUMMARY_DAY_COUNT = 28;
const MAX_REGISTRATION_COUNT = 400;
// A registration's local date can differ from the server's by this many days.
const TIME_ZONE_MARGIN_DAYS = 1;

const toDate = (time) => new Date(time).toISOString().slice(0, 10);
const getInstant = (dayOffset) =>
  new Date(Date.now() + dayOffset * DAY_MS).toISOString();

function getLocalDate({ occurredAt, utcOffsetMinutes }) {
  return toDate(Date.parse(occurredAt) + utcOffsetMinutes * MINUTE_MS);
}

/**
 * Index `i` of `moodSums` and `moodCounts` is the day `i` days before `lastDate`.
 * `newCount` covers the same days, so an import of old entries adds nothing.
 */
export async function summarizeRegistrations({ query, readRecords, isNew }) {
  const newestFirst = query
    .where("occurredAt", "<=", getInstant(TIME_ZONE_MARGIN_DAYS))
    .orderBy("occurredAt", "desc");
  const fieldNames = ["mood", "occurredAt", "utcOffsetMinutes"];
  const startInstant = getInstant(-SUMMARY_DAY_COUNT - TIME_ZONE_MARGIN_DAYS);
  const registrations = await readRecords(
    newestFirst
      .where("occurredAt", ">=", startInstant)
      .limit(MAX_REGISTRATION_COUNT),
    fieldNames,
  );
  if (registrations.length === 0) {
    const [newest] = await readRecords(newestFirst.limit(1), fieldNames);
    const lastDate = newest ? getLocalDate(newest) : null;
    return { newCount: 0, lastDate, moodSums: [], moodCounts: [] };
  }

  const registrationsByDate = groupBy(registrations, getLocalDate);
  const lastDate = Object.keys(registrationsByDate).sort().at(-1);
  const days = range(SUMMARY_DAY_COUNT).map(
    (index) =>
      registrationsByDate[toDate(Date.parse(lastDate) - index * DAY_MS)] ?? [],
  );
  return {
    newCount: registrations.filter(isNew).length,
    lastDate,
    moodSums: days.map((day) => sumBy(day, ({ mood }) => mood)),
    moodCounts: days.map((day) => day.length),
  };
}
