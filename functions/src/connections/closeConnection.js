import { FieldValue } from "firebase-admin/firestore";

import { openSyncedCollection } from "../sync/openSyncedCollection.js";
import { queryConnections } from "./queryConnections.js";

function closeSession(transaction, session) {
  const status = session.get("status");
  if (status === "scheduled") {
    transaction.delete(session.ref);
  } else if (status === "live") {
    transaction.update(session.ref, {
      activeTherapistId: null,
      status: "ended",
      endedAt: FieldValue.serverTimestamp(),
    });
  } else {
    transaction.update(session.ref, { activeTherapistId: null });
  }
}

// Otherwise a later connection to the same therapist would share it unasked.
async function unshareSafetyPlan(transaction, clientRef, therapistId) {
  const itemsRef = clientRef.collection("safetyPlanItems");
  const sharedItems = await transaction.get(
    itemsRef.where("sharedWithTherapistId", "==", therapistId),
  );
  const { writeRecord } = await openSyncedCollection(transaction, itemsRef);
  for (const item of sharedItems.docs) {
    writeRecord(item, { ...item.data(), sharedWithTherapistId: null });
  }
}

/**
 * Ends a connection and all of the therapist's access in one transaction. A
 * live session ends, and scheduled ones are deleted. Does nothing unless the
 * connection is active. `endedBy` is "client", "therapist" or "operator".
 */
export function closeConnection(firestore, { connectionId, endedBy }) {
  const connectionRef = firestore.doc(`connections/${connectionId}`);
  return firestore.runTransaction(async (transaction) => {
    const connection = (await transaction.get(connectionRef)).data();
    if (connection?.status !== "active") {
      return;
    }
    const clientRef = firestore.doc(`users/${connection.clientId}`);
    const sessions = await transaction.get(
      firestore
        .collection("sessions")
        .where("connectionId", "==", connectionId),
    );

    await unshareSafetyPlan(transaction, clientRef, connection.therapistId);
    sessions.forEach((session) => closeSession(transaction, session));
    transaction.update(clientRef, { activeTherapistId: null });
    transaction.update(connectionRef, {
      status: "ended",
      endedAt: FieldValue.serverTimestamp(),
      endedBy,
      unreadCounts: {},
      unreadMailSince: {},
    });
  });
}

/** Deletes a connection if it is still pending, and returns whether it was. */
export function deleteInvite(connectionRef) {
  return connectionRef.firestore.runTransaction(async (transaction) => {
    const connection = await transaction.get(connectionRef);
    const isPending = connection.get("status") === "pending";
    if (isPending) {
      transaction.delete(connectionRef);
    }
    return isPending;
  });
}

/**
 * Deletes a user's open invites and ends their active connections. Set
 * `deletedAt` or `deactivatedAt` first, so that no new one can appear.
 */
export async function closeUserConnections(
  firestore,
  { userId, role, endedBy },
) {
  const connections = queryConnections(firestore, { id: userId, role });
  const invites = await connections.where("status", "==", "pending").get();
  for (const invite of invites.docs) {
    await deleteInvite(invite.ref);
  }
  const activeConnections = await connections
    .where("status", "==", "active")
    .get();
  for (const { id } of activeConnections.docs) {
    await closeConnection(firestore, { connectionId: id, endedBy });
  }
  return { inviteCount: invites.size, connectionCount: activeConnections.size };
}
