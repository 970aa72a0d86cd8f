import { LOGINS } from "../../seed/logins.js";

const NOBODY_READS = "notices:suspension.title";
const SIGN_OUT = "account:signOut.label";

export const scenes = [
  {
    name: "second-factor-enrolment",
    login: LOGINS.unenrolledTherapist,
    firstButton: "account:secondFactor.enrolment.copy",
  },
  {
    name: "second-factor",
    login: LOGINS.enrolledTherapist,
    firstButton: SIGN_OUT,
  },
  {
    name: "suspended",
    login: LOGINS.suspendedTherapist,
    firstButton: SIGN_OUT,
  },
  {
    name: "notice-suspension",
    login: LOGINS.clientOfSuspended,
    open: (driver) => driver.waitForText(NOBODY_READS),
  },
  {
    name: "therapy-suspension",
    login: LOGINS.clientOfSuspended,
    open: (driver) => driver.openTab("Therapy"),
  },
  {
    name: "chat-suspension",
    login: LOGINS.clientOfSuspended,
    async open(driver) {
      await driver.openTab("Therapy");
      await driver.press(/^Chat /);
      await driver.waitForText(NOBODY_READS);
    },
  },
];
