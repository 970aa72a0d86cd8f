import { createClient } from "../../support/account/accounts.js";
import {
  interceptCallable,
  listStoredKeys,
  startServices,
} from "../../support/app/appServices.js";
import { allowErrors } from "../../support/app/reportedErrors.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { readCollection } from "../../support/firebase/adminFirestore.js";
import { buildRegistration } from "../../support/journal/registrations.js";

let client;
let services;

beforeEach(async () => {
  client = await createClient();
  services = await startServices({ account: client });
  await services.userServices.drafts.saveDraft("chat/1", {
    text: "Half a thought",
  });
});

function waitForConfirmedDeletion({ account }) {
  return waitUntil(() =>
    expect(account.store.getState()).toMatchObject({
      status: "signedOut",
      isAccountDeleted: true,
    }),
  );
}

async function deleteOnOtherDevice() {
  const { security } = await startServices({ account: client });
  await security.deleteAccount({ currentPassword: client.password });
}

/** Requests the deletion, which fails after `beforeFailure(sendRequest)`. */
async function failDeletion(beforeFailure) {
  allowErrors(/^sync\./);
  interceptCallable("requestAccountDeletion", async (sendRequest) => {
    await beforeFailure?.(sendRequest);
    throw new Error("Network request failed");
  });
  await expect(
    services.security.deleteAccount({ currentPassword: client.password }),
  ).rejects.toMatchObject({ code: "functions/internal" });
}

test("a deletion whose reply is lost still wipes the device", async () => {
  await failDeletion((sendRequest) => sendRequest());

  await waitForConfirmedDeletion(services);
  expect(listStoredKeys(services.adapters, client)).toEqual([]);
});

test("a deletion whose reply is lost wipes the device after a restart", async () => {
  const { connectivity } = services.adapters;
  await failDeletion(async (sendRequest) => {
    await sendRequest();
    connectivity.setOnline(false);
  });
  await services.close();
  connectivity.setOnline(true);

  const restarted = await startServices({ device: services.device });

  await waitForConfirmedDeletion(restarted);
  expect(listStoredKeys(restarted.adapters, client)).toEqual([]);
});

test("after a deletion that never arrived, a revocation keeps the unsynced entries", async () => {
  const { connectivity } = services.adapters;
  await failDeletion(() => connectivity.setOnline(false));
  for (const text of ["One", "Two", "Three"]) {
    await services.clientServices.collections.registrations.save(
      buildRegistration({ clientId: client.id, text }),
    );
  }
  const otherDevice = await startServices({ account: client });
  await otherDevice.security.signOutOtherDevices();
  const checkResponse = new Promise((resolve) =>
    interceptCallable("checkAccountDeletion", (sendRequest) =>
      sendRequest().finally(resolve),
    ),
  );

  connectivity.setOnline(true);
  await checkResponse;
  await services.account.runTransition(() =>
    services.credentials.signInWithPassword(client),
  );

  await waitUntil(async () =>
    expect(
      await readCollection(`users/${client.id}/registrations`),
    ).toHaveLength(3),
  );
});

test("a device that signed out before the deletion removes everything at its next launch", async () => {
  await services.account.signOut();
  await services.close();
  await deleteOnOtherDevice();

  const restarted = await startServices({ device: services.device });

  await waitForConfirmedDeletion(restarted);
  expect(listStoredKeys(restarted.adapters, client)).toEqual([]);
});

test("removes a deleted user's data while another user stays signed in", async () => {
  const { account, adapters, credentials } = services;
  const nextClient = await createClient();
  await account.signOut();
  await account.runTransition(() => credentials.signInWithPassword(nextClient));
  adapters.connectivity.setOnline(false);
  await deleteOnOtherDevice();

  adapters.connectivity.setOnline(true);

  await waitUntil(() => expect(listStoredKeys(adapters, client)).toEqual([]));
  expect(account.store.getState().status).toBe("signedIn");
  expect(listStoredKeys(adapters, nextClient)).toContain(
    `tidenote.${nextClient.id}`,
  );
});
