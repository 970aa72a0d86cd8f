import { openURL } from "expo-linking";

import { ROUTES } from "#constants/routes";
import { createConnectionsQuery } from "#services/connections/connectionQueries";

import { findHomeGreeting } from "../../support/account/signIn.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import {
  setDeviceLocales,
  setDeviceTimeZone,
} from "../../support/app/localization.js";
import { buildConnection } from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { allowErrors } from "../../support/app/reportedErrors.js";
import { createTestDevice } from "../../support/app/testDevice.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { findCallNumbers } from "../../support/crisis/crisis.js";
import { lockApp } from "../../support/settings/settings.js";

const TWO_NUMBERS = "020-1234567 / 06-12345678";

function setDeviceRegion(regionCode) {
  setDeviceLocales([{ languageCode: "en", regionCode }]);
}

function openCrisisSignedOut() {
  return renderScreen(ROUTES.CRISIS, { role: null });
}

async function enterNumber(app, buttonName, phoneNumber) {
  await app.press(buttonName);
  await app.fill("Phone number", phoneNumber);
  await app.press("Save");
}

test("opens before the storage has answered", async () => {
  const device = createTestDevice();
  device.adapters.keyValueStorage.beforeRead = () => new Promise(() => {});
  const app = await launchApp({ device });

  await app.press("Need help now?");

  expect(await app.findByText("113")).toBeVisible();
});

test("shows both of Belgium's crisis lines", async () => {
  setDeviceRegion("BE");

  const app = await openCrisisSignedOut();

  expect(await app.findByText("1813")).toBeVisible();
  expect(app.getByText("0800 32 123")).toBeVisible();
});

test("takes the country from the first locale that has a region", async () => {
  setDeviceLocales([
    { languageCode: "en", regionCode: null },
    { languageCode: "nl", regionCode: "BE" },
  ]);

  const app = await openCrisisSignedOut();

  expect(await app.findByText("1813")).toBeVisible();
});

test("keeps a chosen country after a restart", async () => {
  const app = await openCrisisSignedOut();
  await app.press("Change country");
  await app.press("United States", "radio");
  await app.findByText("988");

  const restartedApp = await app.restart();
  await restartedApp.findByRole("button", { name: "Create account" });
  await restartedApp.press("Need help now?");

  expect(await restartedApp.findByText("988")).toBeVisible();
});

test("an English (US) phone in Amsterdam gets the Dutch numbers", async () => {
  setDeviceRegion("US");
  setDeviceTimeZone("Europe/Amsterdam");

  const app = await openCrisisSignedOut();

  expect(await findCallNumbers(app)).toEqual(["113", "112"]);
});

test("offers the time zone's country and the chosen one", async () => {
  setDeviceTimeZone("America/Chicago");

  const app = await renderScreen(ROUTES.CRISIS, {
    profile: { crisisCountry: "NL" },
  });

  expect(await findCallNumbers(app)).toEqual(["988", "911", "113", "112"]);
  expect(app.getByRole("heading", { name: "United States" })).toBeVisible();
});

test("refuses to save two numbers as one", async () => {
  const app = await openCrisisSignedOut();

  await enterNumber(app, "Add your general practitioner", TWO_NUMBERS);

  expect(await app.findByText(/^Enter one phone number/)).toBeVisible();
});

test("shows a stored text with two numbers, and dials neither", async () => {
  openURL.mockClear();
  const app = await renderScreen(ROUTES.CRISIS, {
    profile: { gpPhone: TWO_NUMBERS },
  });

  await app.press(`Call your general practitioner, ${TWO_NUMBERS}`);

  expect(await app.findByText(/Dial it yourself/)).toBeVisible();
  expect(openURL).not.toHaveBeenCalled();
});

test("dials an extension", async () => {
  setDeviceRegion("US");
  const app = await openCrisisSignedOut();
  await enterNumber(app, "Add your general practitioner", "608-555-0100 x11");

  await app.press(/Call your general practitioner/);

  expect(openURL).toHaveBeenCalledWith("tel:6085550100,11");
});

test("shows the user's own crisis line in a listed country too", async () => {
  const app = await renderScreen(ROUTES.CRISIS, {
    profile: { customCrisisPhone: "0800 0113" },
  });

  expect(await findCallNumbers(app)).toEqual(["113", "112", "0800 0113"]);
});

test("offers only 112 in an unlisted country", async () => {
  setDeviceRegion("JP");

  const app = await openCrisisSignedOut();

  await app.findByText(/We have no crisis line for your country/);
  expect(await findCallNumbers(app)).toEqual(["112"]);
});

test("calls the number that a user in an unlisted country entered", async () => {
  setDeviceRegion("JP");
  const app = await openCrisisSignedOut();
  await enterNumber(app, "Add a local crisis line", "0120-000-000");

  await app.press(/Call your crisis line/);

  expect(openURL).toHaveBeenCalledWith("tel:0120000000");
});

test("says which number to dial when the device cannot call", async () => {
  allowErrors("system.openUrl");
  openURL.mockRejectedValueOnce(new Error("No handler for tel:"));
  const app = await openCrisisSignedOut();

  await app.press(/Call emergency services/);

  expect(await app.findByText(/You can dial 112 on any phone/)).toBeVisible();
});

test("a general practitioner's number that was entered offline stays queued over a restart", async () => {
  const app = await renderScreen(ROUTES.CRISIS);
  await enterNumber(app, "Add your general practitioner", "020 123 4567");
  await app.findByText("020 123 4567");

  const restartedApp = await app.restart();
  await restartedApp.navigate(ROUTES.SETTINGS);

  expect(
    await restartedApp.findByText("1 change is only on this phone"),
  ).toBeVisible();
  expect(restartedApp.getByText("020 123 4567")).toBeVisible();
});

describe("the institution's crisis line", () => {
  const CRISIS_LINE = {
    phone: "020 765 4321",
    country: "NL",
    hours: "24 hours",
  };
  const CONNECTION = buildConnection({ institutionCrisisLine: CRISIS_LINE });

  async function openCrisis() {
    const app = await renderScreen(ROUTES.CRISIS, {
      connections: [CONNECTION],
    });
    await app.findByText(CRISIS_LINE.phone);
    return app;
  }

  test("a client calls the institution after an offline restart", async () => {
    const app = await (await openCrisis()).restart();
    await findHomeGreeting(app);
    await app.press("Need help now?");

    await app.press("Call Harbour Clinic, 020 765 4321");

    expect(app.getByText("Crisis line: 24 hours")).toBeVisible();
    expect(openURL).toHaveBeenCalledWith("tel:0207654321");
  });

  test("a client abroad calls it with its calling code", async () => {
    setDeviceTimeZone("Europe/London");
    const app = await openCrisis();

    await app.press("Call Harbour Clinic, 020 765 4321");

    expect(openURL).toHaveBeenCalledWith("tel:+31207654321");
  });

  test("a locked phone shows neither the institution nor its number", async () => {
    const app = await openCrisis();
    await app.getUserServices().settings.update({ isAppLockEnabled: true });

    await lockApp(app, "Show my safety plan");

    expect(await findCallNumbers(app)).toEqual(["113", "112"]);
    expect(app.queryByText(/Harbour Clinic|24 hours/)).toBeNull();
  });

  test("the number is removed when the treatment ends", async () => {
    const app = await openCrisis();

    app.setQueryValue(createConnectionsQuery, [
      {
        ...CONNECTION,
        status: "ended",
        endedAt: CONNECTION.connectedAt,
        endedBy: "client",
      },
    ]);

    await waitUntil(() =>
      expect(app.queryByText(CRISIS_LINE.phone)).toBeNull(),
    );
  });
});
