import { signInWithCustomToken } from "firebase/auth";
import { doc, getDocFromServer, writeBatch } from "firebase/firestore";
import { httpsCallable } from "firebase/functions";

import { createClient } from "../../support/account/accounts.js";
import { readDocument } from "../../support/firebase/adminFirestore.js";
import { createSignedInClient } from "../../support/firebase/firebaseClient.js";
import { waitUntil } from "../../support/common/waitUntil.js";

let account;
let device;

beforeEach(async () => {
  account = await createClient();
  device = await createSignedInClient(account);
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
    const otherDevice = await createSignedInClient(account);

    await signOutOtherDevices();

    await expect(readOwnUser(otherDevice)).rejects.toMatchObject({
      code: "permission-denied",
    });
  });

  test("keeps this device signed in", async () => {
    await signOutOtherDevices();

    expect((await readOwnUser(device)).get("email")).toBe(account.email);
  });

  test("denies a custom token that is redeemed after it", async () => {
    const { customToken } = await device.callFunction("revokeTokens");
    await signInWithCustomToken(device.auth, customToken);
    await device.callFunction("revokeTokens");

    await signInWithCustomToken(device.auth, customToken);

    await expect(
      httpsCallable(device.functions, "revokeTokens")({}),
    ).rejects.toMatchObject({
      details: { reason: "unauthenticated" },
    });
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
    const otherDevice = await createSignedInClient(account);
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
