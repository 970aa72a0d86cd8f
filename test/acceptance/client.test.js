// The acceptance checks of a client without a therapist.
import { fireEvent } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { addDays, toDeviceDate, toInstant } from "#domain/common/calendar";

import {
  createClient,
  createEmail,
  TEST_PASSWORD,
} from "../support/account/accounts.js";
import { createTestDevice } from "../support/app/testDevice.js";
import { waitUntil } from "../support/common/waitUntil.js";
import { readCollection } from "../support/firebase/adminFirestore.js";
import {
  CONFIRMATION,
  readTickets,
  sendTicket,
} from "../support/helpdesk/helpdesk.js";
import { buildMoods } from "../support/insights/moods.js";
import {
  addRegistration,
  getTexts,
  launchJournal,
  readRegistrations,
  saveRegistration,
  startRegistration,
  writeRegistrations,
} from "../support/journal/journal.js";
import { launchApp } from "../support/app/launchApp.jsx";
import {
  createPasswordAccount,
  findHomeGreeting,
} from "../support/account/signIn.js";
import { launchSettings } from "../support/settings/settings.js";
import {
  addSteps,
  dragStep,
  getStepTexts,
  openTaskEditor,
} from "../support/tasks/taskActions.js";

const TODAY = "2026-02-10";

async function launchInsights(registrations) {
  const account = await createClient();
  await writeRegistrations(
    account,
    registrations.map((record) => ({ ...record, clientId: account.id })),
  );
  const device = createTestDevice();
  device.adapters.clock.set(toInstant(TODAY, "18:00"));
  const app = await launchApp({ account, device });
  await app.press(/Open Insights/);
  return app;
}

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
  expect(await app.findByLabelText("Synced")).toBeVisible();
  expect(app.getAllByText("Written on the train")).toHaveLength(1);
  expect(await readRegistrations(client)).toMatchObject([
    { text: "Written on the train" },
  ]);
});

test("check 4: today's point shows 5.0 for moods of 4 and 6", async () => {
  const app = await launchInsights([
    ...buildMoods(TODAY, [4, 6]),
    ...buildMoods(addDays(TODAY, -2), [8]),
  ]);

  expect(
    await app.findByLabelText(
      /^Selected point.*average mood 5\.0, 2 registrations$/,
    ),
  ).toBeVisible();
  const chart = app.getByLabelText(/^Chart of/);
  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 320 } } });
  expect(chart).toHaveTextContent(/5\.0/);
});

test("check 9: dragged steps keep their order, and ticking them all completes the task", async () => {
  const client = await createClient();
  const app = await launchApp({ account: client });
  await openTaskEditor(app);
  await app.fill("Title", "Go outside");
  await addSteps(app, ["Open the door", "Shoes", "Coat"]);
  await app.press("Save");
  const expectedTexts = ["Shoes", "Coat", "Open the door"];

  await app.press(/^Go outside/);
  await app.press("Edit");
  await app.findByText("Edit task");
  dragStep(app, 1, 2);
  await app.press("Save");
  for (const text of expectedTexts) {
    await app.press(text, "checkbox");
  }
  await app.findByText("Task done");

  const restartedApp = await app.restart();
  await restartedApp.openTab("Tasks");
  expect(await restartedApp.findByLabelText("Go outside")).toBeChecked();
  await restartedApp.press(/^Go outside/);
  await restartedApp.press("Edit");
  await restartedApp.findByText("Edit task");
  expect(getStepTexts(restartedApp)).toEqual(expectedTexts);
  await waitUntil(async () =>
    expect(await readCollection(`users/${client.id}/tasks`)).toMatchObject([
      {
        status: "done",
        steps: expectedTexts.map((text) => ({ text, done: true })),
      },
    ]),
  );
});

test("check 10: a task due in 1 minute sends a reminder with its title", async () => {
  const app = await launchApp({ account: await createClient() });
  const { notifier } = app.adapters;
  const today = toDeviceDate(new Date());
  await openTaskEditor(app);
  await app.fill("Title", "Take my medication");
  await app.pickDateTime("Date", today);
  await app.pickDateTime("Time", "12:01");

  app.adapters.clock.set(toInstant(today, "12:00"));
  await app.press("Save");
  await waitUntil(async () =>
    expect(await notifier.listPending()).toHaveLength(1),
  );
  expect(notifier.delivered).toEqual([]);
  app.adapters.clock.set(toInstant(today, "12:01"));

  await waitUntil(() =>
    expect(notifier.delivered).toMatchObject([
      { title: "Take my medication", fireAt: toInstant(today, "12:01") },
    ]),
  );
});

test("check 11: the Crisis screen shows its guidance and calls while offline", async () => {
  const onlineApp = await launchApp({ account: await createClient() });
  onlineApp.setOnline(false);
  const app = await onlineApp.restart();
  await findHomeGreeting(app);

  await app.press("Need help now?");
  expect(await app.findByText(/do not use this app alone/)).toBeVisible();
  await app.press("Add your general practitioner");
  await app.fill("Phone number", "020 123 4567");
  await app.press("Save");
  await app.press(/Call your general practitioner/);
  await app.press(/Call 113 Zelfmoordpreventie/);
  await app.press(/Call emergency services/);

  expect(openURL.mock.calls).toEqual([
    ["tel:0201234567"],
    ["tel:113"],
    ["tel:112"],
  ]);
});

test("check 12: a helpdesk ticket is confirmed and stored", async () => {
  const client = await createClient();
  const app = await launchSettings(client, "Helpdesk");
  const ticket = {
    subject: "New phone",
    message: "Does my journal come along?",
  };

  await sendTicket(app, ticket);

  expect(await app.findByText(CONFIRMATION)).toBeVisible();
  expect(await readTickets(client)).toMatchObject([
    { ...ticket, status: "open" },
  ]);
});
