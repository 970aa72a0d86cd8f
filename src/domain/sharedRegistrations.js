import dayjs from "dayjs";

import {
  MAX_UTC_OFFSET_MINUTES,
  registrationSchema,
} from "#domain/registration";
import {
  EMPTY_FILTERS,
  filterRegistrations,
} from "#domain/registrationFilters";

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
 * Returns the valid registrations among `documents` whose own local date is in
 * the range. The Firestore rules cannot check the items of a list, so another
 * user's document may be malformed.
 */
export function parseSharedRegistrations(documents, { startDate, endDate }) {
  const validRegistrations = documents.flatMap(
    (document) => registrationSchema.safeParse(document).data ?? [],
  );
  return {
    registrations: filterRegistrations(validRegistrations, {
      ...EMPTY_FILTERS,
      startDate,
      endDate,
    }),
    malformedCount: documents.length - validRegistrations.length,
  };
}
