import { DEV_INVITE_CODE, LOGINS } from "../../seed/logins.js";

const openTherapy = (driver) => driver.openTab("Therapy");
const openInvite = (driver) => driver.openTab("Invite");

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
      await driver.fill("consent:code.label", DEV_INVITE_CODE);
      await driver.press("consent:code.submit");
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
];
