import { noop, once } from "es-toolkit";

import {
  createClient,
  createEmail,
  TEST_PASSWORD,
} from "../../../support/accounts.js";
import { launchApp } from "../../../support/launchApp.jsx";
import { lockApp } from "../../../support/settings.js";
import {
  createPasswordAccount,
  signInWithPassword,
} from "../../../support/signIn.js";
import { addTeardown } from "../../../support/teardowns.js";
import { createTestDevice } from "../../../support/testDevice.js";
import { createTreatment } from "./treatment.js";

// The visits of both roles share one set of records.
const getTreatment = once(createTreatment);

/** Auth retries a failed read without end, so the hook lasts for one test. */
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
  signedOut: launchSignedOut,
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
    const credentials = { email: createEmail(), password: TEST_PASSWORD };
    await createPasswordAccount(app, credentials);
    return app;
  },
  async locked() {
    const app = await launchApp({ account: await createClient() });
    await app.press("Turn on app lock");
    await app.findByText("App lock is on");
    await lockApp(app);
    return app;
  },
  selfGuidedClient: async () => launchApp({ account: await createClient() }),
  client: async () => launchApp({ account: (await getTreatment()).client }),
  therapist: async () =>
    launchApp({ account: (await getTreatment()).therapist }),
};
