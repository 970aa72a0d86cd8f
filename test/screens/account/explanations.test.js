import { signInWithEmailAndPassword } from "firebase/auth";

import { ROUTES } from "#constants/routes";
import { createHelpTicketsQuery } from "#services/helpdesk/helpTickets";

import {
  createClient,
  createEmail,
  TEST_PASSWORD,
} from "../../support/account/accounts.js";
import {
  requestSignInCode,
  submitSignInCode,
} from "../../support/account/signIn.js";
import {
  interceptCallable,
  startServices,
} from "../../support/app/appServices.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { allowErrors } from "../../support/app/reportedErrors.js";
import { waitForSignInCode } from "../../support/firebase/mailInbox.js";

test("says why the data is gone after a deletion on another device", async () => {
  allowErrors(/^sync\./);
  const client = await createClient();
  const { security } = await startServices({ account: client });
  const app = await launchApp({ account: client });

  await security.deleteAccount({ currentPassword: client.password });

  expect(
    await app.findByText(/has been deleted, so all of its data/),
  ).toBeVisible();
  expect(app.queryByText(/until you sign in again/)).toBeNull();
});

/** Signs up with a password, and proves the address on another device. */
async function launchWithRemovedPassword() {
  const email = createEmail();
  const { credentials, firebase } = await startServices({});
  await credentials.createAccount({ email, password: TEST_PASSWORD });
  const app = await launchApp();
  await requestSignInCode(app, email);
  await submitSignInCode(app, await waitForSignInCode(email));
  await app.findByText("Your earlier password no longer works");
  return { app, email, firebase };
}

async function submitNewPassword(app) {
  await app.press("Set a password");
  await app.fill("New password", "a brand new password");
  await app.press("Save password");
}

test("points to Settings if the sign-in is too old to set a password", async () => {
  const error = {
    status: "FAILED_PRECONDITION",
    details: { reason: "recent-sign-in-required" },
  };
  interceptCallable("changePassword", async () =>
    Response.json({ error }, { status: 400 }),
  );
  const { app } = await launchWithRemovedPassword();

  await submitNewPassword(app);

  expect(await app.findByText(/the password was not saved/)).toBeVisible();
});

test("says that a code sign-in removed an unverified password, and sets a new one", async () => {
  const { app, email, firebase } = await launchWithRemovedPassword();

  await submitNewPassword(app);

  expect(await app.findByText("Password saved")).toBeVisible();
  const { user } = await signInWithEmailAndPassword(
    firebase.auth,
    email,
    "a brand new password",
  );
  expect(user.uid).toBe(app.firebase.auth.currentUser.uid);
});

test("says until when a rate limit lasts", async () => {
  const retryAt = new Date(2099, 1, 10, 14, 30).toISOString();
  const error = {
    status: "RESOURCE_EXHAUSTED",
    details: { reason: "rate-limited", retryAt },
  };
  interceptCallable("requestSignInCode", async () =>
    Response.json({ error }, { status: 429 }),
  );
  const app = await launchApp();

  await requestSignInCode(app, createEmail());

  expect(
    await app.findByText(/try again on 10 Feb 2099 at 14:30/),
  ).toBeVisible();
});

test("says which help ticket was not mailed", async () => {
  const app = await renderScreen(ROUTES.HELPDESK);
  const ticket = {
    subject: "Reminders",
    message: "Can they come later?",
    status: "open",
    createdAt: "2026-02-10T10:00:00.000Z",
  };

  await app.setQueryValue(createHelpTicketsQuery, [
    { ...ticket, id: "sixth", isMailUnsent: true },
    { ...ticket, id: "fifth" },
  ]);

  expect(await app.findByText(/but not e-mailed to them/)).toBeVisible();
});
