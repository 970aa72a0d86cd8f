// A date is "YYYY-MM-DD", a time is "HH:mm", and an instant is an ISO string.
import dayjs from "dayjs";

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
  return dayjs(date).add(dayCount, "day").format("YYYY-MM-DD");
}

export const DAY_PARTS = ["night", "morning", "afternoon", "evening"];

/** Returns the six-hour part of the day that `time` falls in. */
export function getDayPart(time) {
  return DAY_PARTS[Math.floor(Number(time.slice(0, 2)) / 6)];
}
