import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";

import { createConnectedUsers } from "../../support/account/accounts.js";
import { generateAuthenticatorCode } from "../../support/account/authenticator.js";
import { signInWithPassword } from "../../support/account/signIn.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import { updateDocument } from "../../support/firebase/adminFirestore.js";

async function copyKey(app) {
  await app.press("Copy key");
  await app.findByText("Copied");
  return setStringAsync.mock.lastCall[0];
}

async function submitCode(app, code) {
  await app.fill("Authenticator code", code);
  await app.press("Continue");
}

test("a therapist enrols once it is required, and passes it once for each sign-in", async () => {
  const { therapist } = await createConnectedUsers();
  let app = await launchApp({ account: therapist });
  await app.findByText("Robin");

  await updateDocument(`users/${therapist.id}`, {
    isSecondFactorRequired: true,
  });
  const secret = await copyKey(app);
  await app.press("Open authenticator app");
  expect(openURL.mock.lastCall[0]).toMatch(
    new RegExp(`^otpauth://.+${secret}`),
  );
  expect(app.queryByText("Robin", { includeHiddenElements: true })).toBeNull();

  app = await app.restart();
  expect(await copyKey(app)).toBe(secret);
  const firstCode = generateAuthenticatorCode(secret);
  await submitCode(app, firstCode);
  await app.findByText("Robin");

  app.setOnline(false);
  app = await app.restart();
  await app.press("Settings");
  await app.press("Sign out");
  await app.press("Sign out of this phone");

  app.setOnline(true);
  await signInWithPassword(app, therapist);
  await submitCode(app, firstCode);
  await app.findByText(/^This code is wrong or has been used/);
  await submitCode(app, generateAuthenticatorCode(secret, 1));
  expect(await app.findByText("Robin")).toBeVisible();
});
