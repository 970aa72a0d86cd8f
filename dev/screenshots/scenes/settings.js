import { LOGINS } from "../../seed/logins.js";

/** Returns a scene that opens Settings, then presses each of `buttonNames`. */
function createScene(name, login, ...buttonNames) {
  return {
    name,
    login,
    async open({ press }) {
      for (const buttonName of ["layout:settings", ...buttonNames]) {
        await press(buttonName);
      }
    },
  };
}

const { client, newClient, therapist, newTherapist } = LOGINS;

export const scenes = [
  createScene("settings", client),
  createScene("settings-name", client, "settings:profile.name"),
  createScene("settings-theme", client, "settings:appearance.labels.themeName"),
  createScene("password", client, "auth:password"),
  createScene("helpdesk", client, "settings:helpdesk.title"),
  createScene("about", client, "settings:about.title"),
  createScene("delete-account", client, "settings:deletion.title"),
  {
    name: "json-export",
    login: client,
    async open({ holdRequests, press, waitForText }) {
      await holdRequests(/exportUserData/, "sessions");
      await press("layout:settings");
      await press("settings:export.title");
      await press("settings:export.start");
      await waitForText(/\d\d (items|onderdelen)/);
    },
  },
  {
    name: "json-export-ready",
    login: newClient,
    async open({ page, press }) {
      await press("layout:settings");
      await press("settings:export.title");
      await Promise.all([
        page.waitForEvent("download"),
        press("settings:export.start"),
      ]);
    },
  },
  createScene(
    "helpdesk-empty",
    newClient,
    "settings:helpdesk.title",
    "settings:helpdesk.send",
  ),
  {
    name: "app-lock-offer",
    login: client,
    open: ({ scrollToText }) => scrollToText("settings:lock.offer.title"),
  },
  {
    name: "sign-out",
    login: newClient,
    async open({ press, fill }) {
      await press("layout:settings");
      await press("settings:helpdesk.title");
      await fill("settings:helpdesk.subject", "A draft");
      await press("common:back");
      await press("settings:signOut.label");
    },
  },
  createScene("settings-therapist", therapist),
  createScene("delete-account-therapist", therapist, "settings:deletion.title"),
  {
    name: "app-lock",
    login: newTherapist,
    async open({ page, waitForText }) {
      await page.goto(new URL("?refuseUnlock", page.url()).href);
      await waitForText("settings:lock.title");
    },
  },
  {
    name: "privacy-notice",
    async open({ press }) {
      await press("auth:createAccount");
      await press("settings:privacyNotice.title");
    },
  },
];
