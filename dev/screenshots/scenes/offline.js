import { LOGINS } from "../../seed/logins.js";

const { client, therapist } = LOGINS;

/** Returns a scene that goes offline, then runs `open`. */
function createScene(name, login, open) {
  return {
    name: `offline-${name}`,
    login,
    async open(driver) {
      await driver.waitForText(
        login === client ? "sessions:home.next" : client.displayName,
      );
      await driver.goOffline();
      await open?.(driver);
    },
  };
}

export const scenes = [
  createScene("journal", client, (driver) => driver.openTab("Journal")),
  createScene("chat", client, async (driver) => {
    await driver.openTab("Therapy");
    await driver.press(/^Chat .*Sanne/);
  }),
  createScene("session", client, ({ press }) => press("sessions:home.next")),
  createScene("disconnect", client, async ({ press }) => {
    await press("layout:settings");
    await press("settings:therapist.disconnect");
  }),
  createScene("clients", therapist),
  {
    name: "offline-client",
    login: therapist,
    async open({ press, goOffline }) {
      await press(client.displayName);
      await goOffline();
    },
  },
  createScene("sessions", therapist, (driver) => driver.openTab("Sessions")),
  createScene("therapist-sync", therapist, async (driver) => {
    await driver.press("layout:settings");
    await driver.press("settings:mail.unread", "switch");
    await driver.scrollToText("settings:sync.statuses.offline");
  }),
];
