import { ROUTES } from "#constants/routes";

import {
  createAuthAccount,
  createEmail,
  createInstitution,
  TEST_PASSWORD,
} from "../../support/account/accounts.js";
import {
  createPasswordAccount,
  findHomeGreeting,
  signInWithPassword,
} from "../../support/account/signIn.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { addTeardown } from "../../support/common/teardowns.js";
import { createSignedInClient } from "../../support/firebase/firebaseClient.js";

async function launchAtRoleChoice() {
  const credentials = { email: createEmail(), password: TEST_PASSWORD };
  const app = await launchApp();
  await createPasswordAccount(app, credentials);
  return { app, credentials };
}

/** Signs in to a verified account that has no role, without the cost of a sign-up. */
async function launchWithoutRole() {
  const account = await createAuthAccount({});
  const app = await launchApp();
  await signInWithPassword(app, account);
  await app.findByRole("heading", { name: "How will you use Tidenote?" });
  return app;
}

async function registerTherapist(app, institutionCode) {
  await app.press("Therapist");
  await app.fill("Your name", "Sam Vos");
  await app.fill("Institution code", institutionCode);
  await app.press("Continue");
}

test("keeps the password after the address is verified", async () => {
  const { app, credentials } = await launchAtRoleChoice();
  await app.press("Client");
  await app.fill("Your name", "Robin");
  await app.press("Skip");
  await findHomeGreeting(app);

  const { auth } = await createSignedInClient(credentials);

  expect(auth.currentUser.uid).toBe(app.firebase.auth.currentUser.uid);
});

test("refuses a short password", async () => {
  const app = await renderScreen(ROUTES.CREATE_ACCOUNT, { role: null });
  await app.fill("E-mail address", createEmail());
  await app.fill("Password", "short");

  await app.press("Continue");

  expect(await app.findByText("Use at least 10 characters.")).toBeVisible();
});

test("resumes at the choice of role after a restart", async () => {
  const { app } = await launchAtRoleChoice();

  const restartedApp = await app.restart();

  expect(
    await restartedApp.findByRole("button", { name: "Client" }),
  ).toBeVisible();
});

test("offers Retry when an unfinished account cannot be fetched", async () => {
  const app = await launchWithoutRole();
  const fetchSpy = jest
    .spyOn(globalThis, "fetch")
    .mockRejectedValue(new Error("Network request failed"));
  addTeardown(() => fetchSpy.mockRestore());
  const restartedApp = await app.restart();
  await restartedApp.findByText("Your account could not be opened");
  fetchSpy.mockRestore();

  await restartedApp.press("Retry");

  expect(await restartedApp.findByLabelText("Client")).toBeVisible();
});

test("opens the therapist's tabs for a valid institution code", async () => {
  const { therapistCode } = await createInstitution();
  const app = await launchWithoutRole();

  await registerTherapist(app, therapistCode);

  expect(await app.findByRole("tab", { name: "Clients" })).toBeVisible();
});

test("refuses a wrong institution code", async () => {
  const app = await launchWithoutRole();

  await registerTherapist(app, "WRONGCODE");

  expect(
    await app.findByText(/This institution code is not right/),
  ).toBeVisible();
});
