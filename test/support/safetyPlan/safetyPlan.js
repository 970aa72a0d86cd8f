import { buildSafetyPlanItem } from "../../services/sync/support/records.js";
import { readCollection } from "../firebase/adminFirestore.js";
import { writeSyncedRecords } from "../firebase/syncedRecords.js";

export function writePlanItems(client, overridesList) {
  const items = overridesList.map((overrides) =>
    buildSafetyPlanItem(client, overrides),
  );
  return writeSyncedRecords(client, "safetyPlanItems", items);
}

export function readPlanItems(client) {
  return readCollection(`users/${client.id}/safetyPlanItems`);
}
