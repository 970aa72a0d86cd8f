import waitOn from "wait-on";

import { DEV_ENVIRONMENT } from "./emulators/environments.js";
import {
  DEV_INSTITUTION,
  DEV_INVITE_CODE,
  DEV_PASSWORD,
  DEV_SECOND_FACTOR_SECRET,
  LOGINS,
  SECOND_FACTOR_INSTITUTION,
} from "./seed/logins.js";

const { metro, mailApi } = DEV_ENVIRONMENT.ports;

/** Prints after Expo's start-up output, and turns on the printing of mails. */
export async function printLoginsWhenReady() {
  await waitOn({ resources: [`tcp:localhost:${metro}`] });
  await fetch(`http://127.0.0.1:${mailApi}/printing`, { method: "POST" });
  console.log(`
Browser preview: http://localhost:${metro}

Test logins, each with the password ${DEV_PASSWORD}
  ${LOGINS.client.email}         client in treatment, 420 days of entries
  ${LOGINS.soloClient.email}           self-guided client, 90 days of entries
  ${LOGINS.newClient.email}            client with an empty journal
  ${LOGINS.dischargedClient.email}     client whose treatment has just ended
  ${LOGINS.therapist.email}      therapist with a caseload
  ${LOGINS.newTherapist.email}  therapist without clients
  ${LOGINS.enrolledTherapist.email}       therapist with the authenticator key ${DEV_SECOND_FACTOR_SECRET}
  ${LOGINS.unenrolledTherapist.email}     therapist who has to set up a second factor
  ${LOGINS.suspendedTherapist.email}      suspended therapist of ${LOGINS.clientOfSuspended.email}
Institution code: ${DEV_INSTITUTION.therapistCode}, or ${SECOND_FACTOR_INSTITUTION.therapistCode} with a second factor
Invite code: ${DEV_INVITE_CODE}
`);
}
