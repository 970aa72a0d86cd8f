import { signOut } from "firebase/auth";

import { createClient } from "../../support/accounts.js";
import {
  interceptCallable,
  listStoredKeys,
  startServices,
} from "../../support/appServices.js";
import { waitUntil } from "../../support/waitUntil.js";

let client;
let services;

beforeEach(async () => {
  client = await createClient();
  services = await startServices({ account: client });
  await services.userServices.drafts.saveDraft("chat/1", "Half a thought");
});

/** Requests the deletion, which fails after `beforeFailure(sendRequest)`. */
async function failDeletion(beforeFailure) {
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

  await services.waitForStatus("signedOut");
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

  await restarted.waitForStatus("signedOut");
  expect(listStoredKeys(restarted.adapters, client)).toEqual([]);
});

test("after a deletion that never arrived, a dropped session keeps the drafts", async () => {
  const { profile } = services.userServices;
  await failDeletion();
  await waitUntil(() => expect(profile.isDeletionRequested()).toBe(false));

  await signOut(services.firebase.auth);

  await services.waitForStatus("signedOut");
  expect(listStoredKeys(services.adapters, client)).toContain(
    `${client.id}:drafts`,
  );
});
