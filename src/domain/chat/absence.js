import { z } from "zod";

import { addDays } from "#domain/common/calendar";
import { createTextSchema } from "#domain/common/text";
import { createPhoneNumberSchema } from "#domain/crisis/phoneNumber";

/**
 * @typedef {object} Absence
 * @property {string} startDate
 * @property {string} endDate The last day away.
 * @property {string} colleagueName
 * @property {string} colleaguePhone
 * @property {string|null} countryCode The country in which that number was typed.
 */

const MAX_COLLEAGUE_NAME_LENGTH = 80;
export const ANNOUNCEMENT_DAY_COUNT = 14;

export function hasAbsenceEnded(absence, today) {
  return absence.endDate < today;
}

/** Returns "current", "upcoming", or null if clients are not shown `absence`. */
export function getAbsencePhase(absence, today) {
  if (!absence || hasAbsenceEnded(absence, today)) {
    return null;
  }
  if (absence.startDate <= today) {
    return "current";
  }
  return absence.startDate <= addDays(today, ANNOUNCEMENT_DAY_COUNT)
    ? "upcoming"
    : null;
}

/** An absence that has ended supplies only its colleague. */
export function toAbsenceValues(absence, today) {
  const hasDates = absence && !hasAbsenceEnded(absence, today);
  return {
    startDate: hasDates ? absence.startDate : today,
    endDate: hasDates ? absence.endDate : today,
    colleagueName: absence?.colleagueName ?? "",
    colleaguePhone: absence?.colleaguePhone ?? "",
  };
}

export function createAbsenceSchema({ today, countryCode }) {
  return z
    .object({
      startDate: z.string(),
      endDate: z
        .string()
        .refine((date) => date >= today, "sessions:errors.pastDate"),
      colleagueName: createTextSchema(
        MAX_COLLEAGUE_NAME_LENGTH,
        "errors:nameTooLong",
      ).refine(Boolean, "errors:nameRequired"),
      colleaguePhone: createPhoneNumberSchema(countryCode).refine(
        Boolean,
        "errors:phoneNumber",
      ),
    })
    .refine(({ startDate, endDate }) => startDate <= endDate, {
      path: ["endDate"],
      error: "chat:absence.dateOrder",
    })
    .transform((values) => ({ ...values, countryCode: countryCode ?? null }));
}
