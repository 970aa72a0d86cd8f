import { fireEvent } from "@testing-library/react-native";

import { addDays, toDeviceDate } from "#domain/calendar";

import { createClient } from "./accounts.js";
import { launchApp } from "./launchApp.jsx";
import { writeSyncedRecords } from "./syncedRecords.js";

export function getDateDaysAgo(dayCount) {
  return addDays(toDeviceDate(new Date()), -dayCount);
}

/** Launches a client who has `registrations`, and opens the 7-day Insights. */
export async function launchInsights(registrations) {
  const account = await createClient();
  await writeSyncedRecords(
    account,
    "registrations",
    registrations.map((record) => ({ ...record, clientId: account.id })),
  );
  const app = await launchApp({ account });
  fireEvent.press(await app.findByLabelText(/Open Insights/));
  return app;
}
