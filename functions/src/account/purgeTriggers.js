import { getFirestore } from "firebase-admin/firestore";
import { onDocumentUpdated } from "firebase-functions/firestore";
import { onSchedule } from "firebase-functions/scheduler";

import { DAILY_SCHEDULE } from "../config/dailySchedule.js";
import { forEachDocument } from "../database/forEachDocument.js";
import { purgeAccount } from "./purgeAccount.js";

export const purgeAccountOnDeletion = onDocumentUpdated(
  { document: "users/{userId}", timeoutSeconds: 540, memory: "512MiB" },
  async ({ data: { before, after } }) => {
    if (!before.get("deletedAt") && after.get("deletedAt")) {
      await purgeAccount(after.data());
    }
  },
);

/** Retries every interrupted purge. */
export const purgeDeletedAccounts = onSchedule(DAILY_SCHEDULE, () => {
  const deletedUsers = getFirestore()
    .collection("users")
    .where("deletedAt", "!=", null);
  return forEachDocument(deletedUsers, (user) => purgeAccount(user.data()));
});
