import {
  createUserWithEmailAndPassword,
  signInWithCustomToken,
} from "firebase/auth";
import { httpsCallable } from "firebase/functions";

import {
  createClient,
  createEmail,
  TEST_PASSWORD,
} from "../../support/account/accounts.js";
import {
  createSignedInClient,
  createTestFirebaseClient,
} from "../../support/firebase/firebaseClient.js";
import { waitForSignInCode } from "../../support/firebase/mailInbox.js";

async function signInWithCode(
  email,
  { auth, functions } = createTestFirebaseClient(),
) {
  await httpsCallable(functions, "requestSignInCode")({ email });
  const code = await waitForSignInCode(email.trim().toLowerCase());
  const { data } = await httpsCallable(
    functions,
    "verifySignInCode",
  )({ email, code });
  return (await signInWithCustomToken(auth, data.customToken)).user;
}

async function signInWithPassword(email) {
  const { auth } = await createSignedInClient({
    email,
    password: TEST_PASSWORD,
  });
  return auth.currentUser;
}

async function createUnverifiedAccount() {
  const email = createEmail();
  const device = createTestFirebaseClient();
  const { user } = await createUserWithEmailAndPassword(
    device.auth,
    email,
    TEST_PASSWORD,
  );
  return { email, device, user };
}

test("creates a verified account for a new address", async () => {
  const email = createEmail();

  expect(await signInWithCode(email)).toMatchObject({
    email,
    emailVerified: true,
  });
});

test("an address with capitals and spaces reaches the same account", async () => {
  const { id, email } = await createClient();

  const user = await signInWithCode(` ${email.toUpperCase()} `);

  expect(user.uid).toBe(id);
});

test("a verified account keeps its password", async () => {
  const { id, email } = await createClient();

  await signInWithCode(email);

  expect((await signInWithPassword(email)).uid).toBe(id);
});

test("a new password account proves its address and keeps its password", async () => {
  const { email, device, user } = await createUnverifiedAccount();

  await signInWithCode(email, device);

  expect(await signInWithPassword(email)).toMatchObject({
    uid: user.uid,
    emailVerified: true,
  });
});

test("someone else's unverified password and session stop working", async () => {
  const { email, user: otherUser } = await createUnverifiedAccount();

  const owner = await signInWithCode(email);

  expect(owner.uid).not.toBe(otherUser.uid);
  await expect(signInWithPassword(email)).rejects.toThrow(
    "auth/wrong-password",
  );
  await expect(otherUser.getIdToken(true)).rejects.toThrow("auth/");
});
