import { getFirestore, Timestamp } from "firebase-admin/firestore";
import { onSchedule } from "firebase-functions/scheduler";

import { DAILY_SCHEDULE } from "../config/dailySchedule.js";
import { deleteInvite } from "../connections/closeConnection.js";
import { forEachDocument } from "../database/forEachDocument.js";

// Not a TTL policy: a redeemed connection keeps its `expiresAt`.
export const deleteExpiredInvites = onSchedule(DAILY_SCHEDULE, () => {
  const expiredInvites = getFirestore()
    .collection("connections")
    .where("status", "==", "pending")
    .where("expiresAt", "<=", Timestamp.now());
  return forEachDocument(expiredInvites, ({ ref }) => deleteInvite(ref));
});
