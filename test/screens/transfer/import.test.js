import { range } from "es-toolkit";

import { ROUTES } from "#constants/routes";

import { createClient } from "../../support/account/accounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { enableTapGuard } from "../../support/app/tapGuard.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import {
  readRegistrations,
  SHARD_KEY_PREFIX,
} from "../../support/journal/journal.js";
import { buildRegistration } from "../../support/journal/registrations.js";
import { launchRoute } from "../../support/app/launchRoute.js";
import { pressLabels } from "../../support/settings/settings.js";
import {
  buildDaylioBackup,
  buildDaylioCsv,
  buildFormat1Import,
} from "../../support/transfer/daylio.js";
import { chooseFile } from "../../support/transfer/pickFile.js";

async function renderWithFile(text, registrations = []) {
  const app = await renderScreen(ROUTES.IMPORT, { records: { registrations } });
  await chooseFile(app, text);
  return app;
}

async function waitForRegistrations(app, expectedCount) {
  await app.findByText(/^\d+ registrations? imported$/);
  const registrations = app.listRecords("registrations");
  expect(registrations).toHaveLength(expectedCount);
  return registrations;
}

test("asks once about a custom mood, and imports privately", async () => {
  const rows = ["good", "drained", "Drained"].map((mood) => ({ mood }));
  const app = await renderWithFile(buildDaylioCsv(rows));
  await app.findByText("Where does “drained” belong?");
  expect(app.getByLabelText("Import 3 registrations")).toBeDisabled();

  await app.press("Mood 3 of 10");
  await app.press("Import 3 registrations");

  const registrations = await waitForRegistrations(app, 3);
  expect(registrations.map(({ mood }) => mood).sort()).toEqual([3, 3, 8]);
  expect(registrations.every(({ isPrivate }) => isPrivate)).toBe(true);
});

test("a double tap on the mood scale answers one custom mood", async () => {
  const rows = ["drained", "drained", "wired"].map((mood) => ({ mood }));
  const app = await renderScreen(ROUTES.IMPORT, {
    prepareDevice: enableTapGuard,
  });
  await chooseFile(app, buildDaylioCsv(rows));
  await app.findByText("Where does “drained” belong?");
  app.adapters.clock.set(new Date());

  await app.press("Mood 3 of 10");
  await app.press("Mood 4 of 10");

  expect(app.getByText("Where does “wired” belong?")).toBeVisible();
});

test("shares the imported registrations with one switch", async () => {
  const client = await createClient();
  const app = await launchRoute(client, ROUTES.IMPORT);
  await chooseFile(app, buildDaylioCsv([{}]));

  await pressLabels(app, "Share with my therapist", "Import 1 registration");

  await waitUntil(async () =>
    expect(await readRegistrations(client)).toMatchObject([
      { isPrivate: false },
    ]),
  );
});

test("previews the count and the rows that it cannot read", async () => {
  const rows = [{}, { time: "evening" }, { full_date: "2999-01-01" }];

  const app = await renderWithFile(buildDaylioCsv(rows));

  expect(await app.findByText("1 new registration")).toBeVisible();
  expect(app.getByText(/Row 3: “evening” is not a time/)).toBeVisible();
  expect(app.getByText("Row 4: the date is in the future.")).toBeVisible();
});

test("finds nothing new in a file that was imported before", async () => {
  const csvText = buildDaylioCsv([{}]);
  const app = await renderWithFile(csvText);
  await app.press("Import 1 registration");
  await app.findByText("1 registration imported");
  await app.press("Back");
  await app.navigate(ROUTES.IMPORT);

  await chooseFile(app, csvText);

  expect(await app.findByText("Nothing new to import")).toBeVisible();
});

test("imports a backup without a question, and says that photos are left out", async () => {
  const app = await renderWithFile(buildDaylioBackup([{ mood: 6 }]));
  expect(await app.findByText(/^Photos and audio are left out/)).toBeVisible();

  await app.press("Import 1 registration");

  expect(await waitForRegistrations(app, 1)).toMatchObject([
    { mood: 4, isPrivate: true },
  ]);
});

test("offers activities for an earlier import", async () => {
  const app = await renderWithFile(
    buildDaylioCsv([{ note: "One", activities: "friends" }]),
    [buildFormat1Import("One")],
  );

  await app.press("Update 1 registration");

  await app.findByText("1 registration updated");
  expect(app.listRecords("registrations")).toMatchObject([
    { activities: ["friends"], situation: null },
  ]);
});

test("a Tidenote export keeps each privacy mark", async () => {
  const registrations = [true, false].map((isPrivate) =>
    buildRegistration({ isPrivate }),
  );
  const app = await renderWithFile(
    JSON.stringify({ format: "tidenote-export", version: 1, registrations }),
  );

  await app.press("Import 2 registrations");

  expect(await waitForRegistrations(app, 2)).toEqual(
    expect.arrayContaining(
      registrations.map((record) =>
        expect.objectContaining({ id: record.id, isPrivate: record.isPrivate }),
      ),
    ),
  );
});

test("shares a Daylio import later, and makes it private again", async () => {
  const registrations = [
    ...["One", "Two"].map(buildFormat1Import),
    { ...buildFormat1Import("Edited"), updatedAt: new Date().toISOString() },
  ];
  const app = await renderScreen(ROUTES.IMPORT, { records: { registrations } });

  await app.press("Share with my therapist");
  expect(
    await app.findByText("1 that you edited stays “Only for me”."),
  ).toBeVisible();
  await app.press("Share 2 registrations");
  await app.findByText("3 registrations, 2 shared.");
  await pressLabels(
    app,
    "Make all “Only for me”",
    "Stop sharing 2 registrations",
  );

  expect(await app.findByText("3 registrations, 0 shared.")).toBeVisible();
});

test("names the missing column of a bank statement", async () => {
  const app = await renderWithFile("Date,Amount\n2024-05-30,-4.20");

  expect(
    await app.findByText(/This is not a Daylio export: the column “full_date”/),
  ).toBeVisible();
  expect(app.listRecords("registrations")).toEqual([]);
});

test("imports the rest after a storage failure halfway", async () => {
  const rows = range(20).map((index) => ({ note: `Entry ${index}` }));
  const app = await renderWithFile(buildDaylioCsv(rows));
  let shardWriteCount = 0;
  app.adapters.keyValueStorage.beforeWrite = (key) => {
    if (key.includes(SHARD_KEY_PREFIX) && ++shardWriteCount === 5) {
      throw new Error("Storage is full");
    }
  };
  await app.press("Import 20 registrations");
  await app.findByText(/Not everything could be saved/);

  await app.press(/^Import \d+ registrations/);

  expect(await waitForRegistrations(app, 20)).toHaveLength(20);
});

test("offers no import before the first pull is complete", async () => {
  const app = await renderScreen(ROUTES.IMPORT, {
    records: { registrations: null },
  });

  await app.findByText("From Daylio");
  expect(app.getByLabelText("Choose a file")).toBeDisabled();
});
