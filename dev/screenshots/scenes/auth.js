import { randomUUID } from "node:crypto";

import { DEV_ENVIRONMENT } from "../../emulators/environments.js";
import { DEV_PASSWORD } from "../../seed/logins.js";

async function openVerification({ press, fill, waitForText }) {
  const email = `noor-${randomUUID().slice(0, 4)}@example.org`;
  await press("auth:createAccount");
  await fill("auth:email", email);
  await fill("auth:password", DEV_PASSWORD);
  await press("common:continue");
  await waitForText(/10 minute/);
  return email;
}

async function openRoleChoice(driver) {
  const email = await openVerification(driver);
  const response = await fetch(
    `http://127.0.0.1:${DEV_ENVIRONMENT.ports.mailApi}/?to=${email}`,
  );
  const [code] = (await response.json()).at(-1).text.match(/\b\d{6}\b/);
  await driver.fill("auth:code.label", code);
  await driver.press("auth:verify.submit");
  await driver.waitForText("auth:role.title");
}

export const scenes = [
  { name: "welcome" },
  { name: "sign-in", open: ({ press }) => press("auth:signIn") },
  {
    name: "create-account",
    async open({ press }) {
      await press("auth:createAccount");
      await press("common:continue");
    },
  },
  {
    name: "code-sign-in",
    async open({ press }) {
      await press("auth:signIn");
      await press("auth:useCode");
    },
  },
  {
    name: "reset-password",
    async open({ press }) {
      await press("auth:signIn");
      await press("auth:forgotPassword");
    },
  },
  { name: "crisis", open: ({ press }) => press("layout:crisisLink") },
  { name: "verify-email", open: openVerification },
  { name: "role-choice", open: openRoleChoice },
  ...["client", "therapist"].map((role) => ({
    name: `onboarding-${role}`,
    async open(driver) {
      await openRoleChoice(driver);
      await driver.press(`auth:role.${role}`);
    },
  })),
];
