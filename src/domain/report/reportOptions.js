import { createPeriod } from "#domain/common/periods";
import { selectCountedRegistrations } from "#domain/insights/recordedDays";

/** The longest range at which the printed chart resolves single days. */
const MAX_REPORT_DAY_COUNT = 366;

/** Returns "reversed", "tooLong", or null if the dates make a valid report. */
export function getRangeError({ startDate, endDate }) {
  if (startDate > endDate) {
    return "reversed";
  }
  const { dayCount } = createPeriod(startDate, endDate);
  return dayCount > MAX_REPORT_DAY_COUNT ? "tooLong" : null;
}

/** Returns the registrations, of any date, that a report may use. */
export function selectReportableRegistrations(
  registrations,
  { includesPrivate },
) {
  return registrations.filter(({ isPrivate }) => includesPrivate || !isPrivate);
}

/** Counts the registrations of the date range that are in and out of a report. */
export function countReportContents(registrations, options) {
  const period = createPeriod(options.startDate, options.endDate);
  const periodRegistrations = selectCountedRegistrations(registrations, period);
  const includedCount = selectReportableRegistrations(
    periodRegistrations,
    options,
  ).length;
  return {
    includedCount,
    excludedCount: periodRegistrations.length - includedCount,
  };
}
