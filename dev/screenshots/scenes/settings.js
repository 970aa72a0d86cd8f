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
  createScene("password", client, "account:password"),
  createScene("helpdesk", client, "helpdesk:title"),
  createScene("about", client, "settings:about.title"),
  createScene("delete-account", client, "account:deletion.title"),
  {
    name: "json-export",
    login: client,
    async open({ holdRequests, press, waitForText }) {
      await holdRequests(/exportUserData/, "sessions");
      await press("layout:settings");
      await press("transfer:json.title");
      await press("transfer:json.start");
      await waitForText(/\d\d (items|onderdelen)/);
    },
  },
  {
    name: "json-export-ready",
    login: newClient,
    async open({ page, press }) {
      await press("layout:settings");
      await press("transfer:json.title");
      await Promise.all([
        page.waitForEvent("download"),
        press("transfer:json.start"),
      ]);
    },
  },
  createScene("helpdesk-empty", newClient, "helpdesk:title", "helpdesk:send"),
  {
    name: "app-lock-offer",
    login: client,
    async open({ press, scrollToText }) {
      await press("home:reminderOffer.decline");
      await scrollToText("lock:offer.title");
    },
  },
  {
    name: "sign-out",
    login: newClient,
    async open({ press, fill }) {
      await press("layout:settings");
      await press("helpdesk:title");
      await fill("helpdesk:subject", "A draft");
      await press("common:back");
      await press("account:signOut.label");
    },
  },
  createScene("settings-therapist", therapist),
  createScene("delete-account-therapist", therapist, "account:deletion.title"),
  {
    name: "app-lock",
    login: newTherapist,
    async open({ page, waitForText }) {
      await page.goto(new URL("?refuseUnlock", page.url()).href);
      await waitForText("lock:title");
    },
  },
  {
    name: "privacy-notice",
    async open({ press }) {
      await press("account:createAccount");
      await press("privacyNotice:title");
    },
  },
];
