import { inspect } from "node:util";

import { fireEvent } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { signOut } from "firebase/auth";

import {
  createClient,
  createConnectedUsers,
} from "../../support/account/accounts.js";
import { signInWithPassword } from "../../support/account/signIn.js";
import { startServices } from "../../support/app/appServices.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import { addTeardown } from "../../support/common/teardowns.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import {
  addRegistration,
  launchJournal,
  openRegistration,
  readRegistrations,
  saveRegistration,
  SHARD_KEY_PREFIX,
  startRegistration,
  storeRegistration,
  TEXT_LABEL,
  waitForTextRemoval,
  writeRegistrations,
} from "../../support/journal/journal.js";
import { buildRegistration } from "../../support/journal/registrations.js";

// The rules deny each edit of this registration, for its `clientId`.
const UNWRITABLE_REGISTRATION = { text: "Unwritable", clientId: "other" };

async function editText(app, previousText, text) {
  await openRegistration(app, previousText);
  await app.fill(TEXT_LABEL, text);
  await saveRegistration(app);
}

test("finds a registration on a second device", async () => {
  const client = await createClient();
  const { collections } = (await startServices({ account: client }))
    .clientServices;
  await collections.registrations.save(
    buildRegistration({ clientId: client.id, text: "From the first phone" }),
  );
  await waitUntil(() =>
    expect(collections.registrations.getUnsyncedRecords()).toEqual([]),
  );

  const { app } = await launchJournal({ client });

  expect(app.getByText("From the first phone")).toBeVisible();
});

test("keeps both texts when an edit arrives while the editor is open", async () => {
  const { app, client } = await launchJournal({
    registrations: [{ id: "entry", text: "First text" }],
  });
  const writeSpy = jest.fn();
  await openRegistration(app, "First text");
  await app.fill(TEXT_LABEL, "Text from this phone");
  app.adapters.keyValueStorage.beforeWrite = writeSpy;
  await writeRegistrations(client, [
    { id: "entry", text: "Text from the tablet" },
  ]);
  await waitUntil(() =>
    expect(writeSpy).toHaveBeenCalledWith(
      expect.stringContaining(SHARD_KEY_PREFIX),
      expect.anything(),
    ),
  );

  await saveRegistration(app);

  expect(await app.findByText(/changed on two devices/)).toBeVisible();
  expect(app.getByText("Text from this phone")).toBeVisible();
  expect(app.getByText("Text from the tablet")).toBeVisible();
});

test("syncs 3 unsynced registrations after Auth drops the session", async () => {
  const client = await createClient();
  const app = await launchApp({ account: client });
  const texts = range(3).map((index) => `Entry ${index}`);
  app.setOnline(false);
  for (const text of texts) {
    await storeRegistration(app, { text });
  }

  await signOut(app.firebase.auth);
  await app.findByText(/You were signed out/);
  app.setOnline(true);
  await signInWithPassword(app, client);
  await app.openTab("Journal");

  await waitUntil(() => expect(app.getAllByLabelText("Synced").length).toBe(3));
  const documents = await readRegistrations(client);
  expect(documents.map(({ text }) => text).sort()).toEqual(texts);
});

test("queues a rejected registration again on Retry", async () => {
  const { app } = await launchJournal({
    registrations: [UNWRITABLE_REGISTRATION],
  });
  await editText(app, "Unwritable", "Rejected text");
  await app.findByText("Not synced. Retry");
  app.setOnline(false);

  await app.press("Not synced. Retry");

  expect(await app.findByText("Saved on this phone")).toBeVisible();
  expect(app.getByText("Rejected text")).toBeVisible();
});

test("says that the therapist sees what was hidden or deleted offline, until it syncs", async () => {
  const { client } = await createConnectedUsers();
  const { app } = await launchJournal({
    client,
    registrations: [{ text: "To hide" }, { text: "To delete" }],
  });
  await openRegistration(app, "To hide");
  await app.findByText(/Sam Vos can read it/);
  app.setOnline(false);

  await app.press("Only for me", "switch");
  expect(await app.findByText(/can still see this registration/)).toBeVisible();
  await saveRegistration(app);
  await openRegistration(app, "To delete");
  await app.press("Delete registration");
  expect(await app.findByText(/can still see this registration/)).toBeVisible();
  await app.press("Delete");
  await app.findByText(/can still see 2 registrations/);
  const restartedApp = await app.restart();

  expect(
    await restartedApp.findByText(/can still see 2 registrations/),
  ).toBeVisible();
  restartedApp.setOnline(true);
  await waitForTextRemoval(restartedApp, /can still see/);
});

test("leaves no registration text in raw storage or in console output", async () => {
  const secret = "confidential sentence";
  const consoleSpies = ["debug", "log", "info", "warn", "error"].map((method) =>
    jest.spyOn(console, method),
  );
  addTeardown(() => consoleSpies.forEach((spy) => spy.mockRestore()));
  const { app } = await launchJournal({
    registrations: [UNWRITABLE_REGISTRATION],
  });
  const writeSpy = jest.fn();
  app.adapters.keyValueStorage.beforeWrite = writeSpy;

  await editText(app, "Unwritable", `A rejected ${secret}`);
  await app.findByText("Not synced. Retry");
  await addRegistration(app, { text: `A synced ${secret}` });
  await app.findByLabelText("Synced");
  await startRegistration(app, { text: `A drafted ${secret}` });
  await app.close();

  const writtenText = writeSpy.mock.calls
    .map(([key, value]) => `${key} ${value} ${Buffer.from(value, "base64")}`)
    .join("\n");
  const consoleText = inspect(
    consoleSpies.map((spy) => spy.mock.calls),
    { depth: null, maxArrayLength: null, maxStringLength: null },
  );
  expect(writtenText).toContain(SHARD_KEY_PREFIX);
  expect(writtenText).toContain("drafts");
  expect(writtenText).not.toContain(secret);
  expect(consoleText).not.toContain(secret);
});

test("syncs a thought record with a skipped step", async () => {
  const client = await createClient();
  const app = await launchApp({ account: client });
  await startRegistration(app, { text: "I ruin everything" });
  await app.press("Thought", "radio");

  await app.press("Work through this thought");
  await app.fill("Evidence for", "I missed a deadline");
  await app.press("Next");
  await app.press("Next");
  await app.fill("A more balanced thought", "It was one deadline");
  await app.press("Next");
  fireEvent.press(app.getAllByLabelText("Mood 7 of 10").at(-1));
  await app.press("Done");
  await saveRegistration(app);

  await waitUntil(async () =>
    expect(await readRegistrations(client)).toMatchObject([
      {
        thoughtRecord: {
          evidenceFor: "I missed a deadline",
          evidenceAgainst: "",
          balancedThought: "It was one deadline",
          moodAfter: 7,
        },
      },
    ]),
  );
});
