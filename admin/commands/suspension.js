import { FieldValue } from "firebase-admin/firestore";

import {
  OPERATOR_ID,
  writeAuditEvent,
} from "../../functions/src/audit/auditEvents.js";
import { queryConnections } from "../../functions/src/connections/queryConnections.js";
import {
  getNoticeRef,
  writeNotice,
} from "../../functions/src/notices/notices.js";
import { createAction } from "../createAction.js";
import { requireTherapistProfile } from "../users.js";

function notifyClient(transaction, connection, isTherapistSuspended) {
  const { ref, id: connectionId } = connection;
  transaction.update(ref, { isTherapistSuspended });
  writeNotice(
    transaction,
    getNoticeRef(
      ref.firestore,
      connection.get("clientId"),
      "suspension",
      connectionId,
    ),
    {
      kind: isTherapistSuspended ? "therapistSuspended" : "therapistResumed",
      connectionId,
    },
  );
}

/** Resolves with the number of notified clients, or null if nothing changed. */
export function setSuspension(firestore, userId, isSuspended) {
  return firestore.runTransaction(async (transaction) => {
    const user = await transaction.get(firestore.doc(`users/${userId}`));
    if (Boolean(user.get("suspendedAt")) === isSuspended) {
      return null;
    }
    const connections = await transaction.get(
      queryConnections(firestore, user.data()).where("status", "==", "active"),
    );
    transaction.update(user.ref, {
      suspendedAt: isSuspended ? FieldValue.serverTimestamp() : null,
    });
    for (const connection of connections.docs) {
      notifyClient(transaction, connection, isSuspended);
    }
    writeAuditEvent(transaction, firestore, {
      type: isSuspended ? "therapistSuspended" : "therapistResumed",
      actorId: OPERATOR_ID,
      userIds: [userId],
    });
    return connections.size;
  });
}

async function suspendTherapist(firestore, idOrEmail) {
  const { id } = await requireTherapistProfile(firestore, idOrEmail);
  const clientCount = await setSuspension(firestore, id, true);
  if (clientCount === null) {
    return [`${id} is already suspended.`];
  }
  return [
    `Suspended ${id}. Clients notified: ${clientCount}.`,
    "If someone else used the account, have the therapist reset their password before you resume it.",
  ];
}

async function resumeTherapist(firestore, idOrEmail) {
  const profile = await requireTherapistProfile(firestore, idOrEmail);
  const clientCount = await setSuspension(firestore, profile.id, false);
  return [
    clientCount === null
      ? `${profile.id} is not suspended.`
      : `Resumed ${profile.id}. Clients notified: ${clientCount}.`,
    ...(profile.get("deactivatedAt") ? ["They stay deactivated."] : []),
  ];
}

export function addSuspensionCommands(therapists) {
  therapists
    .command("suspend")
    .description("remove a therapist's access, and keep their connections")
    .argument("<id-or-email>", "an id or address from `therapists list`")
    .action(createAction(suspendTherapist));

  therapists
    .command("resume")
    .description("restore a suspended therapist's access")
    .argument("<id-or-email>", "an id or address from `therapists list`")
    .action(createAction(resumeTherapist));
}
