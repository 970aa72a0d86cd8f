import { omit, range } from "es-toolkit";

import { MIN_INSIGHTS_COUNT } from "#domain/insights/insights";

import {
  launchSection,
  renderSection,
} from "../../support/connections/clientDetail.js";
import { getInstantDaysAgo } from "../../support/connections/connections.js";
import { deliverRegistrations } from "../../support/connections/sharedRecords.js";
import { updateDocument } from "../../support/firebase/adminFirestore.js";
import { writeSyncedRecords } from "../../support/firebase/syncedRecords.js";
import { getDateDaysAgo } from "../../support/insights/insights.js";
import { buildActivityPattern } from "../../support/insights/moods.js";
import {
  waitForTextRemoval,
  writeRegistrations,
} from "../../support/journal/journal.js";

test("insights count every shared entry of the period, and no private one", async () => {
  const { app } = await launchSection("Insights", [
    ...range(1, 81).map((dayCount) => ({
      occurredAt: getInstantDaysAgo(dayCount),
    })),
    { isPrivate: true },
  ]);

  await app.press("90 days", "radio");

  expect(await app.findByText(/^80 registrations/)).toBeVisible();
  expect(app.getByText("Based on shared entries")).toBeVisible();
});

test("an entry leaves the insights when the client makes it private", async () => {
  const { app, client } = await launchSection(
    "Insights",
    range(6).map((index) => ({ id: `entry-${index}` })),
  );
  await app.findByText(/^6 registrations on/);

  await writeRegistrations(client, [{ id: "entry-0", isPrivate: true }]);

  expect(await app.findByText(/^5 registrations on/)).toBeVisible();
});

test("an entry leaves an open day of the insights without a trigger or a signal", async () => {
  const { app, client } = await launchSection(
    "Insights",
    range(3).map((index) => ({ id: `entry-${index}`, text: `Entry ${index}` })),
  );
  await app.press(/^Today: average mood/);
  await app.findByText("Entry 0");

  await updateDocument(`users/${client.id}/registrations/entry-0`, {
    isPrivate: true,
  });

  await waitForTextRemoval(app, "Entry 0");
  expect(await app.findByText("Entry 1")).toBeVisible();
  expect(app.queryByText("Entry 0")).toBeNull();
});

test("insights name a client's own activity, over a year at most", async () => {
  const activity = {
    id: "7b0c8d52-55a1-4a0e-9c57-0d3f6a1e2b44",
    name: "Choir",
    isHidden: false,
  };
  const { app, client } = await launchSection(
    "Insights",
    buildActivityPattern(getDateDaysAgo(200), activity.id).map((record) =>
      omit(record, ["clientId"]),
    ),
  );
  await writeSyncedRecords(client, "activities", [activity]);

  await app.press("Year", "radio");

  expect(
    await app.findByText(/^Mood averaged 7.5 on 10 days with “Choir”/),
  ).toBeVisible();
  expect(app.queryByRole("radio", { name: "All" })).toBeNull();
});

test("insights tell an empty period from too few entries", async () => {
  const app = await renderSection("Insights");

  await deliverRegistrations(app, { kind: "bulkRecords" }, []);
  await deliverRegistrations(
    app,
    { maxCount: MIN_INSIGHTS_COUNT },
    range(MIN_INSIGHTS_COUNT).map(() => ({
      occurredAt: getInstantDaysAgo(400),
    })),
  );

  expect(await app.findByText("No registrations in this period")).toBeVisible();
});
