import { deleteDoc, doc } from "firebase/firestore/lite";

import {
  createClient,
  createTherapist,
} from "../../support/account/accounts.js";
import { allowErrors } from "../../support/app/reportedErrors.js";
import {
  adminFirestore,
  readCollection,
  readDocument,
} from "../../support/firebase/adminFirestore.js";
import {
  listStoredKeys,
  startServices,
} from "../../support/app/appServices.js";
import { waitForIdleChannels } from "../../support/firebase/channelRequests.js";
import { buildRegistration } from "../../support/journal/registrations.js";
import { waitUntil } from "../../support/common/waitUntil.js";

function saveRegistration({ clientServices: { userId, collections } }) {
  return collections.registrations.save(
    buildRegistration({ clientId: userId }),
  );
}

async function startWithSyncedEntry(account) {
  const services = await startServices({ account });
  await saveRegistration(services);
  await services.clientServices.sync.syncNow();
  return services;
}

test("a therapist's app locks at launch, and not right after signing in", async () => {
  const signedIn = await startServices({ account: await createTherapist() });
  await signedIn.close();

  const relaunched = await startServices({ device: signedIn.device });

  expect(signedIn.userServices.appLock.store.getState().isLocked).toBe(false);
  expect(relaunched.userServices.appLock.store.getState().isLocked).toBe(true);
});

test("a sign-out after a full sync leaves no value and no key", async () => {
  const client = await createClient();
  const { account, adapters } = await startWithSyncedEntry(client);

  await account.signOut();

  expect(listStoredKeys(adapters, client)).toEqual([]);
});

test("the next launch finishes an interrupted sign-out", async () => {
  const client = await createClient();
  const first = await startWithSyncedEntry(client);
  await first.userServices.drafts.saveDraft("chat/1", {
    text: "Half a thought",
  });
  const removeSpy = jest
    .spyOn(first.adapters.keyValueStorage, "multiRemove")
    .mockRejectedValue(new Error("Disk write failed"));
  await first.account.signOut();
  await first.waitForStatus("storageError");
  await first.close();
  removeSpy.mockRestore();

  const second = await startServices({ device: first.device });

  await second.waitForStatus("signedOut");
  expect(listStoredKeys(second.adapters, client)).toEqual([
    `${client.id}:schemaVersion`,
    `${client.id}:drafts/chat/1`,
    `tidenote.${client.id}`,
  ]);
});

test("an offline profile change survives a sign-out, and syncs", async () => {
  const client = await createClient();
  const { account, device, userServices, close } = await startServices({
    account: client,
  });
  device.adapters.connectivity.setOnline(false);
  await userServices.profile.update({ displayName: "Noor" });
  await account.signOut();
  await close();
  device.adapters.connectivity.setOnline(true);

  await startServices({ account: client, device });

  await waitUntil(async () =>
    expect((await readDocument(`users/${client.id}`)).displayName).toBe("Noor"),
  );
});

test("a second device that pushes after a deletion signs out and removes everything", async () => {
  allowErrors(/^sync\./);
  const client = await createClient();
  const second = await startWithSyncedEntry(client);
  second.adapters.connectivity.setOnline(false);
  await saveRegistration(second);
  const { security } = await startServices({ account: client });
  await security.deleteAccount({ currentPassword: client.password });

  second.adapters.connectivity.setOnline(true);

  await second.waitForStatus("signedOut");
  await waitUntil(() =>
    expect(listStoredKeys(second.adapters, client)).toEqual([]),
  );
  await waitUntil(async () =>
    expect(await readCollection(`users/${client.id}/registrations`)).toEqual(
      [],
    ),
  );
});

test("a new account with a deleted account's address is empty on the same device", async () => {
  const client = await createClient();
  const { security, device, close } = await startWithSyncedEntry(client);
  await security.deleteAccount({ currentPassword: client.password });
  await close();

  const account = await createClient({ email: client.email });
  const { clientServices } = await startServices({ account, device });

  expect(await clientServices.sync.syncNow()).toBe(true);
  expect(clientServices.collections.registrations.getRecords()).toEqual([]);
});

test("an account can be deleted after signing out other devices and changing the password", async () => {
  const client = await createClient();
  const { security } = await startServices({ account: client });
  const newPassword = "a brand new password";

  await security.signOutOtherDevices();
  await security.setPassword({ currentPassword: client.password, newPassword });
  await security.deleteAccount({ currentPassword: newPassword });

  await waitUntil(async () =>
    expect(await readDocument(`users/${client.id}`)).toBeUndefined(),
  );
});

test("the lock and reminder settings outlast a sign-out, and the read articles do not", async () => {
  const client = await createClient();
  const first = await startServices({ account: client });
  const choices = {
    isAppLockEnabled: true,
    isTaskReminderEnabled: false,
    journalReminderTime: "21:00",
  };
  await first.userServices.settings.update({
    ...choices,
    readArticleIds: ["sleep"],
  });
  await first.account.signOut();
  await first.close();

  const { userServices } = await startServices({
    account: client,
    device: first.device,
  });

  expect(userServices.settings.getValues()).toMatchObject({
    ...choices,
    readArticleIds: [],
  });
});

test("a password change signs out an open device, which keeps its draft and its lock", async () => {
  allowErrors(/^sync\./);
  const client = await createClient();
  const first = await startServices({ account: client });
  const second = await startWithSyncedEntry(client);
  await second.userServices.drafts.saveDraft("chat/1", {
    text: "Half a thought",
  });
  await second.userServices.settings.update({ isAppLockEnabled: true });
  await waitForIdleChannels();

  await first.security.setPassword({
    currentPassword: client.password,
    newPassword: "a brand new password",
  });

  await second.waitForStatus("signedOut");
  expect(listStoredKeys(second.adapters, client)).toEqual(
    expect.arrayContaining([
      `${client.id}:drafts/chat/1`,
      `${client.id}:settings`,
    ]),
  );
  expect(await first.clientServices.sync.syncNow()).toBe(true);
});

test("an account whose user document a restore removed can choose a role again", async () => {
  const client = await createClient();
  await deleteDoc(doc(adminFirestore, `users/${client.id}`));

  const { account } = await startServices({ account: client });

  expect(account.store.getState().status).toBe("unregistered");
});
