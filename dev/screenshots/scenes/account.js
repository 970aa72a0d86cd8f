import { randomUUID } from "node:crypto";

import { DEV_ENVIRONMENT } from "../../emulators/environments.js";
import { DEV_PASSWORD } from "../../seed/logins.js";

async function openVerification({ press, fill, waitForText }) {
  const email = `noor-${randomUUID().slice(0, 4)}@example.org`;
  await press("account:createAccount");
  await fill("account:email", email);
  await fill("account:password", DEV_PASSWORD);
  await press("common:continue");
  await waitForText(/10 minute/);
  return email;
}

async function fillNewestCode(driver, email) {
  const response = await fetch(
    `http://127.0.0.1:${DEV_ENVIRONMENT.ports.mailApi}/?to=${email}`,
  );
  const [code] = (await response.json()).at(-1).text.match(/\b\d{6}\b/);
  await driver.fill("account:code.label", code);
}

/** Leaves a new account unverified, and enters its code behind `linkLabel`. */
async function enterCodeAfterSignUp(driver, linkLabel) {
  const email = await openVerification(driver);
  await driver.press("account:useAnotherAccount");
  await driver.press("account:signIn");
  await driver.fill("account:email", email);
  await driver.press(linkLabel);
  await driver.press("account:code.send");
  await driver.waitForText(/10 minute/);
  await fillNewestCode(driver, email);
}

async function openRemovedPassword(driver) {
  await enterCodeAfterSignUp(driver, "account:useCode");
  await driver.press("account:signIn");
  await driver.waitForText("account:removedPassword.title");
}

async function openRoleChoice(driver) {
  await fillNewestCode(driver, await openVerification(driver));
  await driver.press("account:verify.submit");
  await driver.waitForText("account:role.title");
}

export const scenes = [
  { name: "welcome" },
  { name: "sign-in", open: ({ press }) => press("account:signIn") },
  {
    name: "create-account",
    async open({ press }) {
      await press("account:createAccount");
      await press("common:continue");
    },
  },
  {
    name: "code-sign-in",
    async open({ press }) {
      await press("account:signIn");
      await press("account:useCode");
    },
  },
  {
    name: "reset-password",
    async open({ press }) {
      await press("account:signIn");
      await press("account:forgotPassword");
    },
  },
  { name: "crisis", open: ({ press }) => press("layout:crisisLink") },
  { name: "verify-email", open: openVerification },
  { name: "role-choice", open: openRoleChoice },
  { name: "removed-password", open: openRemovedPassword },
  {
    name: "removed-password-sheet",
    async open(driver) {
      await openRemovedPassword(driver);
      await driver.press("account:passwordChange.titles.set");
    },
  },
  {
    name: "reset-no-journal",
    async open(driver) {
      await enterCodeAfterSignUp(driver, "account:forgotPassword");
      await driver.fill("account:newPassword", DEV_PASSWORD);
      await driver.press("account:reset.submit");
      await driver.waitForText("errors:reasons.no-journal");
    },
  },
  ...["client", "therapist"].map((role) => ({
    name: `onboarding-${role}`,
    async open(driver) {
      await openRoleChoice(driver);
      await driver.press(`account:role.${role}`);
    },
  })),
];
