import { createClient, createTherapist } from "../../support/accounts.js";
import { readCollection, readDocument } from "../../support/adminFirestore.js";
import { listStoredKeys, startServices } from "../../support/appServices.js";
import { buildRegistration } from "../../support/registrations.js";
import { waitUntil } from "../../support/waitUntil.js";

function saveRegistration({ userServices: { userId, collections } }) {
  return collections.registrations.save(
    buildRegistration({ clientId: userId }),
  );
}

async function startWithSyncedEntry(account) {
  const services = await startServices({ account });
  await saveRegistration(services);
  await services.userServices.sync.syncNow();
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

test("the next launch finishes a sign-out that was cut short", async () => {
  const client = await createClient();
  const first = await startWithSyncedEntry(client);
  await first.userServices.drafts.saveDraft("chat/1", "Half a thought");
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
    `${client.id}:drafts`,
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

test("a second device that pushes after a deletion signs out and removes its synced data", async () => {
  const client = await createClient();
  const second = await startWithSyncedEntry(client);
  second.adapters.connectivity.setOnline(false);
  const unsynced = await saveRegistration(second);
  const { security } = await startServices({ account: client });
  await security.deleteAccount({ currentPassword: client.password });

  second.adapters.connectivity.setOnline(true);

  await second.waitForStatus("signedOut");
  const { registrations } = second.userServices.collections;
  expect(registrations.getRecords()).toMatchObject([{ id: unsynced.id }]);
  expect(listStoredKeys(second.adapters, client)).toEqual([
    expect.stringContaining("collections/registrations/"),
    `tidenote.${client.id}`,
  ]);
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
  const { userServices } = await startServices({ account, device });

  expect(await userServices.sync.syncNow()).toBe(true);
  expect(userServices.collections.registrations.getRecords()).toEqual([]);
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
