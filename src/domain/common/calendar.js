// A date is "YYYY-MM-DD", a time is "HH:mm", and an instant is an ISO string.
import dayjs from "dayjs";
import { range } from "es-toolkit";

export const MS_PER_MINUTE = 60_000;
// Date.parse reads a date as midnight in UTC, where every day has this length.
export const MS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

/** Formats a month, day, hour or minute as two digits. */
export function padNumber(number) {
  return String(number).padStart(2, "0");
}

/** Returns the date of `instant` in the device's time zone. */
export function toDeviceDate(instant) {
  return dayjs(instant).format("YYYY-MM-DD");
}

/** Returns the time of `instant` in the device's time zone. */
export function toDeviceTime(instant) {
  return dayjs(instant).format("HH:mm");
}

/** Returns the instant of `date` and `time` in the device's time zone. */
export function toInstant(date, time) {
  return dayjs(`${date}T${time}`).toISOString();
}

/** Adds calendar days, whatever their length in hours. */
export function addDays(date, dayCount) {
  const midnight = new Date(Date.parse(date) + dayCount * MS_PER_DAY);
  return midnight.toISOString().slice(0, 10);
}

/** Returns the number of calendar days that `endDate` is after `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Returns the dates from `startDate` to `endDate`, both inclusive. */
export function listDatesBetween(startDate, endDate) {
  const dayCount = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return range(dayCount).map((dayOffset) => addDays(startDate, dayOffset));
}

export function isSameYear(date, otherDate) {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

/** Returns 1 for a Monday, up to 7 for a Sunday. */
export function getIsoWeekday(date) {
  return new Date(date).getUTCDay() || 7;
}

export const DAY_PARTS = ["night", "morning", "afternoon", "evening"];

/** Returns the six-hour part of the day that `time` falls in. */
export function getDayPart(time) {
  return DAY_PARTS[Math.floor(Number(time.slice(0, 2)) / 6)];
}
