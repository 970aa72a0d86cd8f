import { noop } from "es-toolkit";

import { ROUTES } from "#constants/routes";

import {
  createAuthAccount,
  createClient,
  createEmail,
  TEST_PASSWORD,
} from "../../../support/account/accounts.js";
import { renderRestrictedTherapist } from "../../../support/account/restriction.js";
import { signInWithPassword } from "../../../support/account/signIn.js";
import { launchApp } from "../../../support/app/launchApp.jsx";
import { renderScreen } from "../../../support/app/renderScreen.jsx";
import { createTestDevice } from "../../../support/app/testDevice.js";
import { addTeardown } from "../../../support/common/teardowns.js";
import { lockApp } from "../../../support/settings/settings.js";
import { renderTreatment } from "./treatment.js";

/** Auth retries a failed read indefinitely, so the hook lasts for one test. */
function interceptReads({ keyValueStorage }, beforeRead) {
  keyValueStorage.beforeRead = beforeRead;
  addTeardown(() => {
    keyValueStorage.beforeRead = null;
  });
}

function launchWithReadHook(beforeRead) {
  const device = createTestDevice();
  interceptReads(device.adapters, beforeRead);
  return launchApp({ device });
}

function throwStorageError() {
  throw new Error("Disk access failed");
}

async function launchSignedOut() {
  const app = await launchApp();
  await app.findByText("Create account");
  return app;
}

/** Each launches the app in one state, at that state's first screen. */
export const LAUNCHERS_BY_STATE = {
  loading: () => launchWithReadHook(() => new Promise(noop)),
  storageError: () => launchWithReadHook(throwStorageError),
  signedOut: () => renderScreen(ROUTES.MAIN, { role: null }),
  async accountError() {
    const app = await launchSignedOut();
    interceptReads(app.adapters, throwStorageError);
    await signInWithPassword(app, await createClient());
    return app;
  },
  async unverified() {
    const app = await launchApp();
    await app.press("Create account");
    await app.fill("E-mail address", createEmail());
    await app.fill("Password", TEST_PASSWORD);
    await app.press("Continue");
    return app;
  },
  async unregistered() {
    const app = await launchApp();
    await signInWithPassword(app, await createAuthAccount({}));
    return app;
  },
  async locked() {
    const app = await renderScreen(ROUTES.HOME);
    await app.press("Turn on app lock");
    await app.findByText("App lock is on");
    await lockApp(app);
    return app;
  },
  suspendedTherapist: () =>
    renderRestrictedTherapist({ suspendedAt: "2027-02-10T10:00:00.000Z" }),
  secondFactor: () =>
    renderRestrictedTherapist({
      isSecondFactorRequired: true,
      secondFactorId: "factor",
    }),
  selfGuidedClient: () => renderScreen(ROUTES.HOME),
  offlineClient: () => renderTreatment("client", { isOnline: false }),
  client: () => renderTreatment("client"),
  therapist: () => renderTreatment("therapist"),
};
