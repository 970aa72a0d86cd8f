import {
  connectUsers,
  createClient,
  createConnectedUsers,
  createEmail,
  createTherapist,
  TEST_PASSWORD,
} from "../../support/accounts.js";
import { updateDocument } from "../../support/adminFirestore.js";
import {
  getInstantDaysAgo,
  readConnectionStatus,
  submitInviteCode,
  writeInvite,
} from "../../support/connections.js";
import {
  launchJournal,
  SHARD_KEY_PREFIX,
  writeRegistrations,
} from "../../support/journal.js";
import { launchApp } from "../../support/launchApp.jsx";
import { createPasswordAccount } from "../../support/signIn.js";
import { createTestDevice } from "../../support/testDevice.js";

async function launchTherapyTab({ client, device } = {}) {
  const account = client ?? (await createClient());
  const app = await launchApp({ account, device });
  await app.openTab("Therapy");
  return app;
}

test("connects from Onboarding, with a code in lower case with a dash and a space", async () => {
  const { id, inviteCode } = await writeInvite(await createTherapist());
  const app = await launchApp();
  await createPasswordAccount(app, {
    email: createEmail(),
    password: TEST_PASSWORD,
  });
  await app.press("Client");
  await app.fill("Your name", "Robin");
  await app.press("Connect to therapist");

  await submitInviteCode(
    app,
    `${inviteCode.slice(0, 4)}-${inviteCode.slice(4)} `.toLowerCase(),
  );
  await app.press("Agree and connect");

  expect(await app.findByLabelText("Chat with Sam Vos")).toBeVisible();
  expect(await readConnectionStatus(id)).toBe("active");
});

test("says who will see what, and shares nothing when the client declines", async () => {
  const client = await createClient();
  const therapist = await createTherapist();
  const { id, inviteCode } = await writeInvite(therapist);
  await writeRegistrations(client, [{}, {}, { isPrivate: true }]);
  const app = await launchApp({ account: client });
  await app.press("Settings");
  await app.press("Connect to therapist");

  await submitInviteCode(app, inviteCode);

  expect(await app.findByText(/^Your 2 past registrations/)).toBeVisible();
  expect(app.getByText(/“Only for me” \(1 so far\)/)).toBeVisible();
  expect(app.getByText("Sam Vos")).toBeVisible();
  expect(app.getByText(therapist.email)).toBeVisible();
  expect(app.getByText("Harbour Clinic")).toBeVisible();
  expect(app.getByText("Nobody watches your registrations live")).toBeVisible();
  await app.press("Not now");
  expect(await readConnectionStatus(id)).toBe("pending");
});

test("takes no consent until a new phone has pulled the journal", async () => {
  const client = await createClient();
  const { inviteCode } = await writeInvite(await createTherapist());
  await writeRegistrations(client, [{}, {}, {}]);
  const device = createTestDevice();
  let resumePull;
  const pullResumed = new Promise((resolve) => (resumePull = resolve));
  device.adapters.keyValueStorage.beforeWrite = (key) =>
    key.includes(SHARD_KEY_PREFIX) && pullResumed;
  const app = await launchTherapyTab({ client, device });

  await submitInviteCode(app, inviteCode);

  expect(await app.findByText(/^Counting your past/)).toBeVisible();
  expect(app.getByLabelText("Agree and connect")).toBeDisabled();
  resumePull();
  expect(await app.findByText(/^Your 3 past registrations/)).toBeVisible();
});

test("takes no consent while the journal is unreadable", async () => {
  const { inviteCode } = await writeInvite(await createTherapist());
  const { app: firstApp } = await launchJournal({ registrations: [{}] });
  const storage = firstApp.adapters.keyValueStorage;
  storage.beforeRead = (keys) => {
    if (keys.some((key) => key.includes(SHARD_KEY_PREFIX))) {
      throw new Error("Injected read failure");
    }
  };
  const app = await firstApp.restart();
  await app.openTab("Therapy");

  await submitInviteCode(app, inviteCode);

  expect(await app.findByText(/could not be checked/)).toBeVisible();
  expect(app.getByLabelText("Agree and connect")).toBeDisabled();
  storage.beforeRead = null;
  await app.press("Retry");
  expect(await app.findByText(/^Your 1 past registration,/)).toBeVisible();
});

test("refuses an expired code, and keeps it in the field", async () => {
  const { inviteCode } = await writeInvite(await createTherapist(), {
    createdAt: new Date(getInstantDaysAgo(8)),
  });
  const app = await launchTherapyTab();

  await submitInviteCode(app, inviteCode);

  expect(await app.findByText("Code invalid or expired")).toBeVisible();
  expect(app.getByLabelText("Invite code")).toHaveDisplayValue(inviteCode);
});

test("refuses a code that another client redeems during the consent step", async () => {
  const { inviteCode } = await writeInvite(await createTherapist());
  const firstApp = await launchTherapyTab();
  const secondApp = await launchTherapyTab();
  await submitInviteCode(secondApp, inviteCode);
  await secondApp.findByText("Is this your therapist?");
  await submitInviteCode(firstApp, inviteCode);
  await firstApp.press("Agree and connect");
  await firstApp.findByLabelText("Chat with Sam Vos");

  await secondApp.press("Agree and connect");

  expect(await secondApp.findByText("Code invalid or expired")).toBeVisible();
});

test("tells a connected client to disconnect first, and leaves the code unused", async () => {
  const client = await createClient();
  const { id, inviteCode } = await writeInvite(await createTherapist());
  const app = await launchApp({ account: client });
  await app.press("Settings");
  await app.press("Connect to therapist");
  await connectUsers(client, await createTherapist());

  await submitInviteCode(app, inviteCode);

  expect(await app.findByText(/Disconnect first/)).toBeVisible();
  expect(await readConnectionStatus(id)).toBe("pending");
});

test("the Therapy tab has the therapist's availability and the unread count", async () => {
  const { client, therapist, connectionId } = await createConnectedUsers();
  await updateDocument(`therapistProfiles/${therapist.id}`, {
    availabilityNote: "Mondays only.",
  });
  await updateDocument(`connections/${connectionId}`, {
    unreadCounts: { [client.id]: 2 },
  });

  const app = await launchTherapyTab({ client });

  expect(await app.findByText("Mondays only.")).toBeVisible();
  expect(app.getByLabelText("Chat with Sam Vos")).toHaveTextContent(/2 unread/);
});
