import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import { setTriggersEnabled } from "../emulators/backgroundTriggers.js";
import { DEV_ENVIRONMENT } from "../emulators/environments.js";
import { seedAccounts } from "./accounts.js";
import { seedBackOffice } from "./backOffice.js";
import { seedCaseload } from "./caseload.js";
import { seedChats } from "./chat.js";
import { seedConnections } from "./connections.js";
import { seedJournals } from "./journal.js";
import { seedLibrary } from "./library.js";
import { seedNotices } from "./notices.js";
import { seedProgress } from "./progress.js";
import { seedSafetyPlans } from "./safetyPlan.js";
import { seedSessions } from "./sessions.js";
import { seedHelpTickets } from "./settings.js";
import { seedTasks } from "./tasks.js";

const app = initializeApp({ projectId: DEV_ENVIRONMENT.projectId });
const admin = { auth: getAuth(app), firestore: getFirestore(app) };

// seedCaseload computes each summary once, instead of a trigger for each write.
await setTriggersEnabled(DEV_ENVIRONMENT, false);
await seedAccounts(admin);
await seedBackOffice(admin);
await seedJournals(admin);
await seedLibrary(admin);
await seedTasks(admin);
await seedProgress(admin);
await seedSafetyPlans(admin);
await seedHelpTickets(admin);
await seedCaseload(admin);
await setTriggersEnabled(DEV_ENVIRONMENT, true);

await seedChats(admin);
await seedSessions(admin);
await seedConnections(admin);
await seedNotices(admin);
