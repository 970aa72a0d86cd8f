import { ROUTES } from "#constants/routes";

import {
  createClient,
  createConnectedUsers,
  createEmail,
} from "../../support/account/accounts.js";
import {
  findHomeGreeting,
  requestSignInCode,
  signInWithPassword,
  submitSignInCode,
} from "../../support/account/signIn.js";
import {
  listStoredKeys,
  startServices,
} from "../../support/app/appServices.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import { openChat, sendText } from "../../support/chat/chatScreen.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { readDocument } from "../../support/firebase/adminFirestore.js";
import { createSignedInClient } from "../../support/firebase/firebaseClient.js";
import { waitForSignInCode } from "../../support/firebase/mailInbox.js";
import {
  launchJournal,
  readRegistrations,
  startRegistration,
  storeRegistration,
  writeRegistrations,
} from "../../support/journal/journal.js";
import { launchRoute } from "../../support/app/launchRoute.js";
import {
  launchSettings,
  pressLabels,
} from "../../support/settings/settings.js";

const NEW_PASSWORD = "seven calm herons";

async function signOut(app) {
  await pressLabels(app, "Sign out");
  await app.press("Sign out of this phone");
  await app.findByLabelText("Create account");
}

/** Gives the phone an entry, a draft, a picture and reminders. Ends in Settings. */
async function launchWithLocalData(client) {
  const { app } = await launchJournal({
    client,
    registrations: [{ text: "Secret entry" }],
  });
  await startRegistration(app, { text: "Secret draft" });
  await pressLabels(app, "Back", "Settings", "Daily journal reminder");
  const { fileSystem, notifier } = app.adapters;
  await fileSystem.createFile(fileSystem.getCacheUri("attachments", "a.jpg"));
  await waitUntil(async () =>
    expect(await notifier.listPending()).not.toEqual([]),
  );
  return app;
}

async function expectNoFilesOrReminders({ adapters }) {
  expect(adapters.fileSystem.listUris()).toEqual([]);
  expect(await adapters.notifier.listPending()).toEqual([]);
}

async function saveNewPassword(app, email) {
  await app.fill("New password", NEW_PASSWORD);
  await app.press("Save password");
  await app.findByText("Password saved");
  return createSignedInClient({ email, password: NEW_PASSWORD });
}

test("the next user of a phone gets no entry, draft, picture or reminder", async () => {
  const app = await launchWithLocalData(await createClient());

  await signOut(app);
  await signInWithPassword(app, await createClient({ displayName: "Noor" }));

  await findHomeGreeting(app, "Noor");
  await app.openTab("Journal");
  expect(await app.findByText("No registrations yet")).toBeVisible();
  const matches = app.queryAllByText(/Secret|draft/, {
    includeHiddenElements: true,
  });
  expect(matches.map(({ props }) => props.children)).toEqual([]);
  await expectNoFilesOrReminders(app);
});

test("sign-out says what has not synced, and keeps it for the next sign-in", async () => {
  const { client, connectionId } = await createConnectedUsers();
  const app = await launchRoute(client, ROUTES.CHAT, { connectionId });
  await app.findByLabelText("Message");
  app.setOnline(false);
  await sendText(app, "Unsent");
  await app.fill("Message", "Half a thought");
  await pressLabels(app, "Back");
  await storeRegistration(app, { text: "On the train" });

  await pressLabels(app, "Settings", "Sign out");
  await app.findByText("Not synced yet: 1 change, 1 unsent message, 1 draft");
  await app.press("Sign out of this phone");
  await app.findByLabelText("Create account");
  app.setOnline(true);
  await signInWithPassword(app, client);

  await openChat(app);
  expect(app.getByLabelText("Message")).toHaveDisplayValue("Half a thought");
  await waitUntil(async () => {
    expect(await readRegistrations(client)).toMatchObject([
      { text: "On the train" },
    ]);
    expect(app.getByText("Unsent")).toBeVisible();
  });
});

test("signing out other devices ends a lost phone's access, and not this one's", async () => {
  const client = await createClient();
  await writeRegistrations(client, [{}]);
  const lostPhone = await startServices({ account: client });
  const { registrations } = lostPhone.clientServices.collections;
  await waitUntil(() => expect(registrations.getRecords()).toHaveLength(1));

  const app = await launchSettings(
    client,
    "Sign out other devices",
    "Sign them out",
  );

  await app.findByText("Your other devices are signed out");
  await lostPhone.waitForStatus("signedOut");
  expect(lostPhone.account.store.getState().forcedOutUserId).toBe(client.id);
  expect(listStoredKeys(lostPhone.adapters, client)).toEqual([]);
  await storeRegistration(app, { text: "Still here" });
  await waitUntil(async () =>
    expect(await readRegistrations(client)).toHaveLength(2),
  );
});

test("changes the password after checking the current one", async () => {
  const client = await createClient();
  const app = await launchSettings(client, "Password");

  await app.fill("Current password", client.password);
  const { auth } = await saveNewPassword(app, client.email);

  expect(auth.currentUser.uid).toBe(client.id);
  expect(await app.findByText("Everything is synced")).toBeVisible();
});

test("an account made with a code sets a password with another code", async () => {
  const email = createEmail();
  const app = await launchApp();
  await requestSignInCode(app, email);
  await submitSignInCode(app, await waitForSignInCode(email));
  await app.press("Client");
  await app.fill("Your name", "Noor");
  await pressLabels(app, "Skip", "Settings", "Password");
  await app.findByText("Set a password");

  await pressLabels(app, "E-mail me a code");
  await app.fill(
    "6-digit code",
    await waitForSignInCode(email, { mailCount: 2 }),
  );
  const { auth } = await saveNewPassword(app, email);

  expect(auth.currentUser.uid).toBe(app.firebase.auth.currentUser.uid);
});

test("deleting a client's account purges the server and wipes the phone", async () => {
  const client = await createClient();
  const app = await launchWithLocalData(client);
  await pressLabels(app, "Delete account");
  await app.findByText(/^Your journal, .+ safety plan/);

  await app.fill("Current password", client.password);
  await pressLabels(app, "Delete my account for good");

  await app.findByLabelText("Create account");
  expect(listStoredKeys(app.adapters, client)).toEqual([]);
  await expectNoFilesOrReminders(app);
  await waitUntil(async () =>
    expect(await readRegistrations(client)).toEqual([]),
  );
});

test("a therapist deletes their account with a code, which ends their connections", async () => {
  const { therapist, connectionId } = await createConnectedUsers();
  const app = await launchRoute(therapist, ROUTES.DELETE_ACCOUNT);
  await pressLabels(app, "E-mailed code", "E-mail me a code");
  await app.findByText(/^Clients keep their journal/);

  await app.fill("6-digit code", await waitForSignInCode(therapist.email));
  await pressLabels(app, "Delete my account for good");

  await app.findByLabelText("Create account");
  expect((await readDocument(`connections/${connectionId}`)).status).toBe(
    "ended",
  );
  expect(listStoredKeys(app.adapters, therapist)).toEqual([]);
});

test("a wrong password deletes nothing", async () => {
  const client = await createClient();
  const app = await launchRoute(client, ROUTES.DELETE_ACCOUNT);

  await app.fill("Current password", "not my password");
  await pressLabels(app, "Delete my account for good");

  expect(await app.findByText(/This password is not right/)).toBeVisible();
  expect((await readDocument(`users/${client.id}`)).deletedAt).toBeNull();
});
