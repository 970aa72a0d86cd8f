import { LOGINS } from "../../seed/logins.js";

const LAST_REGISTRATION = /^(Last registration|Laatste registratie)/;

/** Returns a scene that presses `controlName` in Robin's Client detail. */
function createClientScene(name, controlName) {
  return {
    name,
    login: LOGINS.therapist,
    async open(driver) {
      await driver.press(LOGINS.client.displayName);
      await driver.press(controlName);
    },
  };
}

function createSectionScene(section) {
  return {
    name: `client-${section}`,
    login: LOGINS.therapist,
    async open(driver) {
      await driver.press(LOGINS.client.displayName);
      await driver.press(`clientDetail:sections.${section}`, "radio");
    },
  };
}

function createTherapyScene(name, controlName) {
  return {
    name,
    login: LOGINS.client,
    async open(driver) {
      await driver.openTab("Therapy");
      await driver.press(controlName);
    },
  };
}

export const scenes = [
  {
    name: "clients",
    login: LOGINS.therapist,
    open: (driver) => driver.waitForText(LAST_REGISTRATION),
  },
  {
    name: "clients-search",
    login: LOGINS.therapist,
    async open(driver) {
      await driver.press("common:search");
      await driver.fill("caseload:search", "sam");
    },
  },
  {
    name: "clients-sort",
    login: LOGINS.therapist,
    open: (driver) => driver.press(/^(Sort by|Sorteren op): /),
  },
  {
    name: "clients-empty",
    login: LOGINS.formerTherapist,
    open: (driver) => driver.waitForText("caseload:emptyTitle"),
  },
  ...["overview", "registrations", "insights", "tasks"].map(createSectionScene),
  createClientScene("end-treatment", "discharge:title"),
  createClientScene("treatment-record", "discharge:record.title"),
  createTherapyScene("therapist-view", "clientDetail:preview.title"),
  createTherapyScene("share-phone", "clientDetail:phone.title"),
];
