import { seedSyncedRecords } from "../../../dev/seed/syncedRecords.js";
import { firestore, functions } from "./functions.js";

/** Writes `records` as one push of `client` would, and runs its trigger. */
export async function pushRecords({ id: userId }, collectionName, records) {
  await seedSyncedRecords(firestore, { userId, name: collectionName, records });
  await functions.handlePush.run({ params: { userId, collectionName } });
}
