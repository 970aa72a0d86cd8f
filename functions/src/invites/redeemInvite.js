import { FieldValue, getFirestore } from "firebase-admin/firestore";
import { z } from "zod";

import { writeAuditEvent } from "../audit/auditEvents.js";
import { assertTokenIsCurrent } from "../callables/caller.js";
import { releaseAssignedTasks } from "../tasks/releaseAssignedTasks.js";
import { removeEndingNotices } from "../connections/endingNotices.js";
import { assertCanRedeem, defineInviteCodeCallable } from "./invites.js";

// Release 1.0.0 sends none.
const consentVersionSchema = z
  .string()
  .regex(/^[a-z]{2}-[\da-f]{12}$/)
  .nullable()
  .default(null);

function isRedeemedBy(client, connection) {
  return connection?.status === "active" && connection.clientId === client.id;
}

async function readCrisisLine(transaction, therapistId) {
  const firestore = getFirestore();
  const profile = await transaction.get(
    firestore.doc(`therapistProfiles/${therapistId}`),
  );
  const institution = await transaction.get(
    firestore.doc(`institutions/${profile.get("institutionId")}`),
  );
  return institution.get("crisisLine") ?? null;
}

function activateConnection(auth, connectionId, consentVersion) {
  const firestore = getFirestore();
  const clientRef = firestore.doc(`users/${auth.uid}`);
  const connectionRef = firestore.doc(`connections/${connectionId}`);

  return firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(clientRef, connectionRef);
    const [client, connection] = snapshots.map((snapshot) => snapshot.data());
    assertTokenIsCurrent(auth, client);
    if (isRedeemedBy(client, connection)) {
      return;
    }
    const therapist =
      connection &&
      (
        await transaction.get(firestore.doc(`users/${connection.therapistId}`))
      ).data();
    assertCanRedeem({ client, connection, therapist });
    const institutionCrisisLine = await readCrisisLine(
      transaction,
      connection.therapistId,
    );
    await removeEndingNotices(transaction, clientRef, connection.therapistId);
    writeAuditEvent(transaction, firestore, {
      type: "connectionStarted",
      actorId: client.id,
      userIds: [client.id, therapist.id],
      connectionId,
      consentVersion,
    });
    // Its update time would reveal an unshare from before this connection.
    transaction.delete(
      clientRef.collection("unshareSignals").doc("registrations"),
    );
    transaction.update(clientRef, {
      activeTherapistId: connection.therapistId,
    });
    transaction.update(connectionRef, {
      status: "active",
      connectedAt: FieldValue.serverTimestamp(),
      // The client can read this document, and may not be the one invited.
      invitedEmail: null,
      clientId: client.id,
      clientName: client.displayName,
      clientEmail: client.email,
      institutionCrisisLine,
    });
  });
}

/** Idempotent: a retry by the same client returns the same `connectionId`. */
export const redeemInvite = defineInviteCodeCallable(
  { consentVersion: consentVersionSchema },
  async ({ auth, input, connection }) => {
    // Format 1, or an interrupted closeConnection, can have left tasks assigned.
    await releaseAssignedTasks(getFirestore().doc(`users/${auth.uid}`));
    await activateConnection(auth, connection.id, input.consentVersion);
    return { connectionId: connection.id };
  },
);
