import { signInWithCustomToken } from "firebase/auth";
import { doc, getDocFromServer, writeBatch } from "firebase/firestore";

import { createClient } from "../../support/accounts.js";
import { readDocument } from "../../support/adminFirestore.js";
import { createSignedInClient } from "../../support/firebaseClient.js";
import { waitUntil } from "../../support/waitUntil.js";

let account;
let device;
let otherDevice;

beforeEach(async () => {
  account = await createClient();
  device = await createSignedInClient(account);
  otherDevice = await createSignedInClient(account);
});

function readOwnUser({ firestore }) {
  return getDocFromServer(doc(firestore, "users", account.id));
}

function pushTombstone({ firestore }, revision) {
  const userRef = doc(firestore, "users", account.id);
  return writeBatch(firestore)
    .set(doc(userRef, "syncCounters/registrations"), { revision })
    .set(doc(userRef, "registrations/entry"), {
      id: "entry",
      revision,
      deviceId: "phone",
      saveIds: ["save"],
      isDeleted: true,
    })
    .commit();
}

async function signOutOtherDevices() {
  const { customToken } = await device.callFunction("revokeTokens");
  await signInWithCustomToken(device.auth, customToken);
}

async function getClaims() {
  return (await device.auth.currentUser.getIdTokenResult()).claims;
}

describe("revokeTokens", () => {
  test("denies the other device's next read", async () => {
    await signOutOtherDevices();

    await expect(readOwnUser(otherDevice)).rejects.toMatchObject({
      code: "permission-denied",
    });
  });

  test("keeps this device signed in", async () => {
    await signOutOtherDevices();

    expect((await readOwnUser(device)).get("email")).toBe(account.email);
  });

  test("keeps the time of the last real sign-in", async () => {
    const signInTime = (await getClaims()).auth_time;

    await signOutOtherDevices();
    await signOutOtherDevices();

    expect((await getClaims()).signedInAt).toBe(signInTime);
  });
});

describe("requestAccountDeletion", () => {
  test("denies the other device's next push", async () => {
    await pushTombstone(otherDevice, 1);

    await device.callFunction("requestAccountDeletion");

    await expect(pushTombstone(otherDevice, 2)).rejects.toMatchObject({
      code: "permission-denied",
    });
  });

  test("purges the account without waiting for the schedule", async () => {
    await device.callFunction("requestAccountDeletion");

    await waitUntil(async () =>
      expect(await readDocument(`users/${account.id}`)).toBeUndefined(),
    );
  });
});
