import { createEmail, TEST_PASSWORD } from "../support/accounts.js";
import {
  addRegistration,
  getTexts,
  launchJournal,
  readRegistrations,
  saveRegistration,
  startRegistration,
} from "../support/journal.js";
import { launchApp } from "../support/launchApp.jsx";
import { createPasswordAccount } from "../support/signIn.js";

test("check 1: a new client who skips connecting has no to-dos and no registrations", async () => {
  const app = await launchApp();
  await createPasswordAccount(app, {
    email: createEmail(),
    password: TEST_PASSWORD,
  });

  await app.press("Client");
  await app.fill("Your name", "Robin");
  await app.press("Skip");

  expect(await app.findByText("Nothing to do today")).toBeVisible();
  await app.openTab("Journal");
  expect(await app.findByText("No registrations yet")).toBeVisible();
});

test("check 2: mood 11 is blocked, and mood 7 saves to the top of the Journal", async () => {
  const { app, client } = await launchJournal({
    registrations: [{ text: "Older entry" }],
  });

  await startRegistration(app, { mood: "11", text: "Newer entry" });
  await app.press("Feeling", "radio");
  await app.press("Save");
  expect(
    await app.findByText("Mood must be a whole number from 1 to 10."),
  ).toBeVisible();
  expect(await readRegistrations(client)).toHaveLength(1);

  await app.fill("Mood", "7");
  await saveRegistration(app);
  expect(await app.findByLabelText("Mood 7 of 10")).toBeVisible();
  expect(getTexts(app, / entry$/)).toEqual(["Newer entry", "Older entry"]);
});

test("check 3: a registration added offline is local, then synced once", async () => {
  const { app, client } = await launchJournal();
  app.setOnline(false);

  await addRegistration(app, { text: "Written on the train" });
  expect(await app.findByText("Saved on this phone")).toBeVisible();
  expect(await readRegistrations(client)).toEqual([]);

  app.setOnline(true);
  expect(await app.findByText("Synced")).toBeVisible();
  expect(app.getAllByText("Written on the train")).toHaveLength(1);
  expect(await readRegistrations(client)).toMatchObject([
    { text: "Written on the train" },
  ]);
});
