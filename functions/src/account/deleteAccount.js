import { FieldValue, getFirestore } from "firebase-admin/firestore";

import { writeAuditEvent } from "../audit/auditEvents.js";
import { getAccountTombstoneRef } from "./deletedAccounts.js";
import { endAccess } from "./endAccess.js";
import { getSignInCodeRef } from "./signInCodes.js";

/**
 * Sets `deletedAt`, which denies the user's tokens and triggers the purge, and
 * ends their connections. Idempotent.
 */
export async function deleteAccount(user, { actorId }) {
  const firestore = getFirestore();
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.doc(`users/${user.id}`));
    if (!snapshot.exists || snapshot.get("deletedAt")) {
      return;
    }
    transaction
      .update(snapshot.ref, {
        deletedAt: FieldValue.serverTimestamp(),
        deletedBy: actorId,
      })
      .set(getAccountTombstoneRef(user.id), {})
      .delete(getSignInCodeRef(user.email));
    writeAuditEvent(transaction, firestore, {
      type: "accountDeleted",
      actorId,
      userIds: [user.id],
    });
  });
  await endAccess({ ...user, deletedBy: actorId });
}
