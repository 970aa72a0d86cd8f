import { getConnectedClient, LOGINS } from "../../seed/logins.js";

const jonas = getConnectedClient("jonas");
const CANCELLED = "notices:kinds.sessionCancelled";

export const scenes = [
  {
    name: "notices",
    login: jonas,
    open: (driver) => driver.waitForText(CANCELLED),
  },
  {
    name: "notices-expanded",
    login: jonas,
    open: (driver) => driver.press(/more updates|Nog \d+ meldingen/),
  },
  {
    name: "notice-treatment-ended",
    login: LOGINS.dischargedClient,
    open: (driver) => driver.waitForText("notices:treatment.title"),
  },
  {
    name: "notice-disconnected",
    login: LOGINS.therapist,
    open: (driver) => driver.waitForText(LOGINS.disconnectedClient.displayName),
  },
  {
    name: "session-cancelled",
    login: jonas,
    async open(driver) {
      await driver.press(CANCELLED);
      await driver.waitForText("sessionRoom:topics.moved");
    },
  },
  {
    name: "sessions-cancelled",
    login: jonas,
    async open(driver) {
      await driver.openTab("Therapy");
      await driver.press(/^(Sessions with|Sessies met)/);
      await driver.waitForText("sessions:statuses.cancelled");
    },
  },
  {
    name: "end-treatment-unread",
    login: LOGINS.therapist,
    async open(driver) {
      await driver.press(/^Amira/);
      await driver.press("discharge:title");
      await driver.waitForText("discharge:unread.required");
    },
  },
];
