import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import { DEV_ENVIRONMENT } from "../emulators/environments.js";
import { seedAccounts } from "./accounts.js";
import { seedChats } from "./chat.js";
import { seedConnections } from "./connections.js";
import { seedJournals } from "./journal.js";
import { seedLibrary } from "./library.js";
import {
  DEV_INSTITUTION,
  DEV_INVITE_CODE,
  DEV_PASSWORD,
  LOGINS,
} from "./logins.js";
import { seedSafetyPlans } from "./safetyPlan.js";
import { seedSessions } from "./sessions.js";
import { seedHelpTickets } from "./settings.js";
import { seedTasks } from "./tasks.js";

const app = initializeApp({ projectId: DEV_ENVIRONMENT.projectId });
const admin = { auth: getAuth(app), firestore: getFirestore(app) };

await seedAccounts(admin);
await seedJournals(admin);
await seedLibrary(admin);
await seedTasks(admin);
await seedSafetyPlans(admin);
await seedChats(admin);
await seedSessions(admin);
await seedConnections(admin);
await seedHelpTickets(admin);

console.log(`
Browser preview: http://localhost:${DEV_ENVIRONMENT.ports.metro}

Test logins, each with the password ${DEV_PASSWORD}
  ${LOGINS.client.email}         client in treatment, 90 days of entries
  ${LOGINS.soloClient.email}           self-guided client, 90 days of entries
  ${LOGINS.newClient.email}            client with an empty journal
  ${LOGINS.therapist.email}      therapist with a caseload
  ${LOGINS.newTherapist.email}  therapist without clients
Institution code: ${DEV_INSTITUTION.therapistCode}
Invite code: ${DEV_INVITE_CODE}
`);
