import { DEV_INVITE_CODE, LOGINS } from "../../seed/logins.js";

const LAST_REGISTRATION = /^(Last registration|Laatste registratie)/;

const openTherapy = (driver) => driver.openTab("Therapy");
const openInvite = (driver) => driver.openTab("Invite");

function createClientDetailScene(section) {
  return {
    name: `client-${section}`,
    login: LOGINS.therapist,
    async open(driver) {
      await driver.press(LOGINS.client.displayName);
      await driver.press(`connections:detail.sections.${section}`, "radio");
    },
  };
}

export const scenes = [
  { name: "therapy", login: LOGINS.client, open: openTherapy },
  { name: "therapy-empty", login: LOGINS.soloClient, open: openTherapy },
  {
    name: "connect",
    login: LOGINS.soloClient,
    async open(driver) {
      await driver.press("layout:settings");
      await driver.press("settings:therapist.connect");
    },
  },
  {
    name: "connect-consent",
    login: LOGINS.soloClient,
    async open(driver) {
      await openTherapy(driver);
      await driver.fill("connections:code.label", DEV_INVITE_CODE);
      await driver.press("connections:code.submit");
      await driver.waitForText(/\d+ (past registrations|eerdere registraties)/);
    },
  },
  {
    name: "disconnect",
    login: LOGINS.client,
    async open(driver) {
      await driver.press("layout:settings");
      await driver.press("settings:therapist.disconnect");
    },
  },
  { name: "invite", login: LOGINS.therapist, open: openInvite },
  { name: "invite-empty", login: LOGINS.newTherapist, open: openInvite },
  {
    name: "clients",
    login: LOGINS.therapist,
    open: (driver) => driver.waitForText(LAST_REGISTRATION),
  },
  {
    name: "clients-scrolled",
    login: LOGINS.therapist,
    async open(driver) {
      await driver.scrollToText(LOGINS.client.displayName);
      const row = driver.findByRole(LOGINS.client.displayName);
      await row.getByText(LAST_REGISTRATION).waitFor();
    },
  },
  {
    name: "clients-by-activity",
    login: LOGINS.therapist,
    async open(driver) {
      await driver.press("connections:clients.sort.activity");
      await driver.waitForText(/Updated|Bijgewerkt/);
      await driver.waitForText(LAST_REGISTRATION);
    },
  },
  {
    name: "clients-empty",
    login: LOGINS.formerTherapist,
    open: (driver) => driver.waitForText("connections:clients.emptyTitle"),
  },
  ...["overview", "registrations", "insights", "tasks"].map(
    createClientDetailScene,
  ),
  {
    name: "end-treatment",
    login: LOGINS.therapist,
    async open(driver) {
      await driver.press(/^Maximiliane/);
      await driver.press("connections:endTreatment.open");
    },
  },
];
