import { queryTherapistProfiles } from "../account/queryTherapistProfiles.js";
import { OPERATOR_ID, writeAuditEvent } from "../audit/auditEvents.js";

/**
 * Copies `isSecondFactorRequired` to the user documents of an institution's
 * therapists, where the rules read it without another look-up. Call it before
 * the transaction's first write. Resolves with the number of changed documents.
 */
export async function copyRequirement(
  transaction,
  institutionRef,
  isSecondFactorRequired,
) {
  const { firestore, id: institutionId } = institutionRef;
  const profiles = await transaction.get(
    queryTherapistProfiles(firestore, institutionId),
  );
  const users = await Promise.all(
    profiles.docs.map(({ id }) =>
      transaction.get(firestore.doc(`users/${id}`)),
    ),
  );
  const changedUsers = users.filter(
    (user) =>
      Boolean(user.get("isSecondFactorRequired")) !== isSecondFactorRequired,
  );
  for (const user of changedUsers) {
    transaction.update(user.ref, { isSecondFactorRequired });
    writeAuditEvent(transaction, firestore, {
      type: isSecondFactorRequired
        ? "secondFactorRequired"
        : "secondFactorWaived",
      actorId: OPERATOR_ID,
      userIds: [user.id],
      institutionId,
    });
  }
  return changedUsers.length;
}
