import {
  auth,
  callFunction,
  expectRefusal,
  firestore,
  SIGNED_OUT,
} from "./support/functions.js";
import { issueCode, verifyCode } from "./support/signInCodes.js";
import { registerClient } from "./support/users.js";

const input = { newPassword: "a brand new password" };

async function signInClient(signInAgeSeconds = 0) {
  const client = await registerClient();
  const authTime = Math.floor(Date.now() / 1000) - signInAgeSeconds;
  return { ...client, claims: { auth_time: authTime } };
}

function changePassword(caller, data = input) {
  return callFunction(caller, "changePassword", data);
}

async function resetPassword({ email }) {
  return verifyCode(email, (await issueCode(email)).code, input);
}

test.each([
  ["change", changePassword],
  ["reset", resetPassword],
])(
  "one call to %s the password revokes earlier sign-ins",
  async (_, setPassword) => {
    const client = await signInClient();

    await setPassword(client);

    await expectRefusal(
      callFunction(client, "exportUserData"),
      "unauthenticated",
    );
    await expectRefusal(changePassword(client), "unauthenticated");
  },
);

test("revokeTokens denies a device that signed in during the same second", async () => {
  const client = await signInClient();

  await callFunction(client, "revokeTokens");

  await expectRefusal(
    callFunction(client, "exportUserData"),
    "unauthenticated",
  );
});

test("refuses a change by a signed-out caller", async () => {
  await expectRefusal(changePassword(SIGNED_OUT), "unauthenticated");
});

test("refuses a change for a deleted account", async () => {
  const client = await signInClient();
  await firestore.doc(`users/${client.id}`).update({ deletedAt: new Date() });

  await expectRefusal(changePassword(client), "unauthenticated");
});

test("refuses a change 6 minutes after the sign-in", async () => {
  await expectRefusal(
    changePassword(await signInClient(360)),
    "recent-sign-in-required",
  );
});

test("refuses a password of 9 characters", async () => {
  await expectRefusal(
    changePassword(await signInClient(), { newPassword: "123456789" }),
    "invalid-input",
  );
});

test("a reset reports an address without a journal only once it is proved, and creates no account", async () => {
  const { email, code, wrongCode } = await issueCode();

  await expectRefusal(verifyCode(email, wrongCode, input), "invalid-code");
  await expectRefusal(verifyCode(email, code, input), "no-journal");

  expect((await auth.getUsers([{ email }])).users).toEqual([]);
});
