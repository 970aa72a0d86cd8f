import dayjs from "dayjs";

import { LOGINS } from "./logins.js";
import { seedSyncedRecords } from "./syncedRecords.js";

// Each item is [section, text, phone]. The numbers are reserved for fiction.
const SHARED_PLAN = [
  ["warningSigns", "I stop answering messages"],
  ["warningSigns", "Lying awake, thinking that I let everyone down"],
  ["copingStrategies", "Walk to the bakery and back, with music on"],
  ["copingStrategies", "A warm shower, then tea and the radio"],
  ["contacts", "Noor, my sister", "+44 7700 900123"],
  ["contacts", "Daan from choir", "+44 7700 900456"],
  ["safeSurroundings", "Ask Noor to look after my medication"],
  ["reasonsToLive", "Seeing my niece grow up"],
  ["reasonsToLive", "It has passed before, every time"],
];
const PRIVATE_PLAN = [
  ["warningSigns", "Skipping meals and staying in bed past noon"],
  ["copingStrategies", "Sit in the library, where there are people around"],
  ["contacts", "Dad", "+44 7700 900789"],
  ["safeSurroundings", "No alcohol in the house"],
  ["reasonsToLive", "Pepper needs her morning walk"],
];

function seedPlan(firestore, { userId, plan, sharedWithTherapistId }) {
  const startTime = dayjs().subtract(30, "day");
  const records = plan.map(([section, text, phone = null], index) => {
    const createdAt = startTime.add(index, "minute").toISOString();
    return {
      id: `plan-item-${index}`,
      ownerId: userId,
      section,
      text,
      phone,
      sharedWithTherapistId,
      createdAt,
      updatedAt: createdAt,
    };
  });
  return seedSyncedRecords(firestore, {
    userId,
    name: "safetyPlanItems",
    records,
  });
}

export async function seedSafetyPlans({ firestore }) {
  await seedPlan(firestore, {
    userId: LOGINS.client.id,
    plan: SHARED_PLAN,
    sharedWithTherapistId: LOGINS.therapist.id,
  });
  await seedPlan(firestore, {
    userId: LOGINS.soloClient.id,
    plan: PRIVATE_PLAN,
    sharedWithTherapistId: null,
  });
}
