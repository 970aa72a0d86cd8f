import { addDays, toDeviceDate } from "#domain/common/calendar";

import { CLOCK_DATE } from "../app/renderAtTime.js";
import { waitUntil } from "../common/waitUntil.js";

export function getDateDaysAgo(dayCount) {
  return addDays(toDeviceDate(new Date()), -dayCount);
}

/** Returns the date `dayCount` days before that of renderAtTime. */
export function getPastDate(dayCount) {
  return addDays(CLOCK_DATE, -dayCount);
}

/** Presses Share PDF, and resolves with the HTML of the report. */
export async function shareReport(app) {
  await app.press("Share PDF");
  await waitUntil(() =>
    expect(app.adapters.sharing.shareFile).toHaveBeenCalled(),
  );
  return app.adapters.printer.printToFile.mock.lastCall[0];
}
