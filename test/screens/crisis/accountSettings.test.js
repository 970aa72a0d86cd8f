import { fireEvent, within } from "@testing-library/react-native";
import { Modal } from "react-native";

import { ROUTES } from "#constants/routes";
import { ConnectScreen } from "#screens/consent/ConnectScreen";

import {
  createAuthAccount,
  createClient,
} from "../../support/account/accounts.js";
import {
  findHomeGreeting,
  signInWithPassword,
} from "../../support/account/signIn.js";
import { interceptCallable } from "../../support/app/appServices.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { waitUntil } from "../../support/common/waitUntil.js";
import { findCallNumbers } from "../../support/crisis/crisis.js";
import {
  readDocument,
  updateDocument,
} from "../../support/firebase/adminFirestore.js";
import { getAppServices } from "../../support/app/launchRoute.js";

async function openOnboarding(app) {
  const account = await createAuthAccount({ displayName: "Robin" });
  await signInWithPassword(app, account);
  await app.press("Client");
  await app.findByText("Crisis numbers for");
  return account;
}

test("a country chosen in Onboarding reaches the server", async () => {
  const app = await launchApp();
  const account = await openOnboarding(app);

  await app.press("Change country");
  await app.press("France", "radio");
  await app.fill("Your name", "Robin");
  await app.press("Skip");

  await waitUntil(async () =>
    expect(await readDocument(`users/${account.id}`)).toMatchObject({
      preferences: { crisisCountry: "FR" },
    }),
  );
});

test("the account's country stays after sign-out", async () => {
  const app = await renderScreen(ROUTES.CRISIS, {
    profile: { crisisCountry: "FR" },
  });
  expect(await findCallNumbers(app)).toEqual(["3114", "112"]);

  await getAppServices(app).account.signOut();
  const restartedApp = await app.restart();
  await restartedApp.findByRole("button", { name: "Create account" });
  await restartedApp.press("Need help now?");

  expect(await findCallNumbers(restartedApp)).toEqual(["3114", "112"]);
});

test("a new user inherits neither the earlier user's country nor their language", async () => {
  const client = await createClient();
  const { preferences } = await readDocument(`users/${client.id}`);
  await updateDocument(`users/${client.id}`, {
    preferences: { ...preferences, crisisCountry: "FR", appLanguage: "nl" },
  });
  const app = await launchApp();
  await signInWithPassword(app, client);
  await app.findByLabelText("Instellingen");
  const { account } = getAppServices(app);
  const { profile } = account.store.getState().userServices;
  expect(profile.getProfile().crisisCountry).toBe("FR");
  await account.signOut();

  await openOnboarding(app);
  expect(app.getByText("Netherlands")).toBeVisible();

  await app.fill("Your name", "Robin");
  await app.press("Skip");
  await findHomeGreeting(app);
  await app.press("Need help now?");
  expect(await findCallNumbers(app)).toEqual(["113", "112"]);
});

test("the crisis link above Onboarding's country sheet opens Crisis", async () => {
  const app = await launchApp();
  await openOnboarding(app);
  await app.press("Change country");
  await app.findByText("Where are you?");
  const sheet = app
    .UNSAFE_getAllByType(Modal)
    .find(({ props }) => props.visible);

  fireEvent.press(within(sheet).getByLabelText("Need help now?"));

  expect(await findCallNumbers(app)).toEqual(["113", "112"]);
  expect(
    app.queryByText("Where are you?", { includeHiddenElements: true }),
  ).toBeNull();
});

describe("a number from before the sign-in that differs from the account's", () => {
  async function renderConflict() {
    const app = await renderScreen(ROUTES.HOME, {
      profile: { gpPhone: "010 000 0000" },
    });
    await getAppServices(app).deviceSettings.update({
      gpPhone: "020 123 4567",
    });
    await app.findByText(/Which one is right/);
    return app;
  }

  test.each([
    ["Use", "020 123 4567"],
    ["Keep", "010 000 0000"],
  ])("%s %s leaves that number only", async (action, expectedNumber) => {
    const app = await renderConflict();

    await app.press(`${action} ${expectedNumber}`);

    await waitUntil(() =>
      expect(getAppServices(app).deviceSettings.getValues().gpPhone).toBeNull(),
    );
    expect(app.getUserServices().profile.getProfile().gpPhone).toBe(
      expectedNumber,
    );
  });

  test("is offered again at the next launch if the user does not choose", async () => {
    const app = await renderConflict();
    await app.press("Close");

    const restartedApp = await app.restart();

    expect(await restartedApp.findByText("Use 020 123 4567")).toBeVisible();
  });
});

test("Crisis stays open while Onboarding finishes beneath it", async () => {
  const app = await launchApp();
  await openOnboarding(app);
  let releaseRequest;
  const release = new Promise((resolve) => (releaseRequest = resolve));
  interceptCallable("registerClient", (sendRequest) =>
    release.then(sendRequest),
  );
  await app.fill("Your name", "Robin");
  await app.press("Connect to therapist");
  await app.press("Need help now?");

  releaseRequest();

  await waitUntil(() =>
    expect(app.UNSAFE_queryByType(ConnectScreen)).not.toBeNull(),
  );
  expect(await app.findByText("Make a safety plan")).toBeVisible();
});
