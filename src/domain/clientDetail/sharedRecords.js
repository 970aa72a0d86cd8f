import dayjs from "dayjs";
import { compact, identity } from "es-toolkit";

import { normalizeRecord } from "#domain/collections/normalizeRecord";
import { MAX_UTC_OFFSET_MINUTES } from "#domain/journal/registration";

/** Returns the instant at which `date` begins in the easternmost time zone. */
export function getEarliestInstant(date) {
  return dayjs(`${date}T00:00:00.000Z`)
    .subtract(MAX_UTC_OFFSET_MINUTES, "minute")
    .toISOString();
}

/** Returns the instant at which `date` ends in the westernmost time zone. */
export function getLatestInstant(date) {
  return dayjs(`${date}T23:59:59.999Z`)
    .add(MAX_UTC_OFFSET_MINUTES, "minute")
    .toISOString();
}

/**
 * Returns the valid `records` among another user's `documents`, in the current
 * shape of `definition`, whose own local date is in the range.
 */
export function parseSharedRecords(
  definition,
  documents,
  { startDate, endDate },
) {
  const { parseRecord = identity, getDate } = definition.therapistRead;
  const visibleRecords = documents
    .map((document) => normalizeRecord(definition, document))
    .filter((record) => !record.isDeleted);
  const validRecords = compact(visibleRecords.map(parseRecord));
  const isInRange = (record) =>
    (!startDate || getDate(record) >= startDate) &&
    (!endDate || getDate(record) <= endDate);
  return {
    records: validRecords.filter(isInRange),
    malformedCount: visibleRecords.length - validRecords.length,
  };
}
