import {
  createEmail,
  createInstitution,
  TEST_PASSWORD,
} from "../../support/accounts.js";
import { launchApp } from "../../support/launchApp.jsx";
import {
  createPasswordAccount,
  findHomeGreeting,
  signInWithPassword,
} from "../../support/signIn.js";
import { addTeardown } from "../../support/teardowns.js";

async function launchAtRoleChoice() {
  const credentials = { email: createEmail(), password: TEST_PASSWORD };
  const app = await launchApp();
  await createPasswordAccount(app, credentials);
  return { app, credentials };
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

  const secondApp = await launchApp();
  await signInWithPassword(secondApp, credentials);

  expect(await findHomeGreeting(secondApp)).toBeVisible();
});

test("refuses a short password", async () => {
  const app = await launchApp();
  await app.press("Create account");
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
  const { app } = await launchAtRoleChoice();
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
  const { app } = await launchAtRoleChoice();

  await registerTherapist(app, therapistCode);

  expect(await app.findByRole("tab", { name: "Clients" })).toBeVisible();
});

test("refuses a wrong institution code", async () => {
  const { app } = await launchAtRoleChoice();

  await registerTherapist(app, "WRONGCODE");

  expect(
    await app.findByText(/This institution code is not right/),
  ).toBeVisible();
});
