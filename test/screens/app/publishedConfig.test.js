import { ROUTES } from "#constants/routes";
import { createEncryptedStorage } from "#services/storage/createEncryptedStorage";

import {
  createClient,
  createConnectedUsers,
} from "../../support/account/accounts.js";
import { signInWithPassword } from "../../support/account/signIn.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import {
  createOutdatedDevice,
  writeMinimumVersion,
} from "../../support/app/minimumVersion.js";
import { buildConnection } from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { waitUntil } from "../../support/common/waitUntil.js";
import {
  disconnectInSettings,
  showScreensAsOnline,
  submitInviteCode,
} from "../../support/connections/connections.js";
import { findCallNumbers } from "../../support/crisis/crisis.js";
import {
  addRegistration,
  openRegistration,
  readRegistrations,
  saveRegistration,
} from "../../support/journal/journal.js";
import { buildRegistration } from "../../support/journal/registrations.js";

/** Opens `routeName` on an offline phone that has stored `config`, by default signed out. */
async function renderWithConfig(routeName, config, options = { role: null }) {
  const firstApp = await renderScreen(ROUTES.MAIN, options);
  await createEncryptedStorage({
    ...firstApp.adapters,
    namespace: "device",
  }).setItem("appConfig", config);
  const app = await firstApp.restart();
  await app.navigate(routeName);
  return app;
}

const NUMBERS = {
  emergency: "112",
  lines: [{ name: "Hulplijn", phone: "0800-0113" }],
};

test.each([
  ["published numbers", { NL: NUMBERS }, ["0800-0113", "112"]],
  ["another country's numbers", { BE: NUMBERS }, ["113", "112"]],
  ["malformed numbers", { NL: { lines: "113" } }, ["113", "112"]],
])("the Crisis screen with %s", async (_, crisisLines, expectedNumbers) => {
  const app = await renderWithConfig(ROUTES.CRISIS, { crisisLines });

  expect(await findCallNumbers(app)).toEqual(expectedNumbers);
});

test("a published country that is not built in can be chosen", async () => {
  const numbers = {
    emergency: "112",
    lines: [{ name: "Línea", phone: "024" }],
    countryNames: { en: "Spain", nl: "Spanje" },
  };
  const app = await renderWithConfig(ROUTES.CRISIS, {
    crisisLines: { ES: numbers },
  });

  await app.press("Change country");
  await app.press("Spain", "radio");

  await app.findByText("Call Línea");
  expect(await findCallNumbers(app)).toContain("024");
});

test("the privacy notice names the operator", async () => {
  const operator = { name: "Harbour Care", contact: "privacy@example.org" };

  const app = await renderWithConfig(ROUTES.PRIVACY_NOTICE, { operator });

  expect(await app.findByText(operator.name)).toBeVisible();
  expect(app.getByText(operator.contact)).toBeVisible();
});

describe("below the minimum version", () => {
  const UPDATE_MESSAGE = /Update Tidenote to sync again/;

  async function launchOutdatedApp(account) {
    await writeMinimumVersion();
    const app = await launchApp({ device: createOutdatedDevice() });
    await app.findByText(UPDATE_MESSAGE);
    if (account) {
      await signInWithPassword(app, account);
    }
    return app;
  }

  function renderOutdatedApp(routeName, options = {}) {
    return renderWithConfig(routeName, { minimumAppVersion: "2.0.0" }, options);
  }

  test("crisis help works", async () => {
    const app = await launchOutdatedApp();

    await app.press("Need help now?");

    expect((await app.findAllByLabelText(/^Call /))[0]).toBeVisible();
  });

  test("an entry stays on the phone, and syncs after the update", async () => {
    const client = await createClient();
    const app = await launchOutdatedApp(client);
    await app.openTab("Journal");
    await addRegistration(app, { text: "A walk" });
    await app.press("Settings");
    await app.findByText("Sync resumes when you update Tidenote");
    expect(await readRegistrations(client)).toEqual([]);

    app.adapters.appVersion = "1.0.0";
    await app.restart();

    await waitUntil(async () =>
      expect(await readRegistrations(client)).toMatchObject([
        { text: "A walk" },
      ]),
    );
  });

  test("a new sign-in does not wait for a first pull", async () => {
    const app = await launchOutdatedApp(await createClient());

    await app.openTab("Journal");

    expect(await app.findByText(/will appear once you update/)).toBeVisible();
  });

  test("an unshare says that it is pending", async () => {
    const app = await renderOutdatedApp(ROUTES.JOURNAL, {
      connections: [buildConnection()],
      records: { registrations: [buildRegistration({ text: "A walk" })] },
    });
    await showScreensAsOnline(app);
    await openRegistration(app, "A walk");

    await app.press("Only for me", "switch");
    expect(await app.findByText(/until you update Tidenote/)).toBeVisible();
    await saveRegistration(app);

    expect(await app.findByText(/can still see a registration/)).toBeVisible();
  });

  test("Disconnect works", async () => {
    const { client } = await createConnectedUsers();
    const app = await launchOutdatedApp(client);

    await disconnectInSettings(app);

    expect(await app.findByText("Connect to therapist")).toBeVisible();
  });

  test("connecting is refused, because the consent step cannot sync", async () => {
    const app = await renderOutdatedApp(ROUTES.CONNECT);

    await submitInviteCode(app, "ACDEFHJK");

    expect(await app.findByText(/Update the app to continue/)).toBeVisible();
  });
});
