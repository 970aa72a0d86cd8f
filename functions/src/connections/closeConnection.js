import { pick } from "es-toolkit/object";
import { FieldValue } from "firebase-admin/firestore";

import { OPERATOR_ID, writeAuditEvent } from "../audit/auditEvents.js";
import { createCallableError } from "../callables/errors.js";
import { queryUnreadMessages } from "../chat/unreadMessages.js";
import { openSyncedCollection } from "../sync/openSyncedCollection.js";
import { releaseAssignedTasks } from "../tasks/releaseAssignedTasks.js";
import { writeClosingMessage } from "./closingMessage.js";
import { prepareEndingNotices } from "./endingNotices.js";
import { queryConnections } from "./queryConnections.js";

function closeSession(transaction, session) {
  const status = session.get("status");
  if (status === "scheduled") {
    transaction.update(session.ref, {
      activeTherapistId: null,
      status: "ended",
      cancelledAt: FieldValue.serverTimestamp(),
    });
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

// A stale `sharedWithTherapistId` would grant access again after a reconnection.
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

// `unreadCounts` lags behind a trigger, so this reads the messages themselves.
async function assertChatIsRead(transaction, connection) {
  const unreadMessages = await queryUnreadMessages(
    connection,
    connection.get("therapistId"),
  );
  if (!(await transaction.get(unreadMessages.limit(1).select())).empty) {
    throw createCallableError(
      "unread-messages",
      `Connection ${connection.id} has messages that its therapist has not read`,
    );
  }
}

function logEnding(transaction, connection, { endedBy, actorId }) {
  const { clientId, therapistId } = connection.data();
  const actorIds = {
    client: clientId,
    therapist: therapistId,
    operator: OPERATOR_ID,
  };
  writeAuditEvent(transaction, connection.ref.firestore, {
    type: "connectionEnded",
    actorId: actorId ?? actorIds[endedBy],
    userIds: [clientId, therapistId],
    connectionId: connection.id,
  });
}

/**
 * Ends a connection and all of the therapist's access in one transaction, which
 * also writes the notices. A live session ends, and scheduled ones are
 * cancelled. Then its tasks become the client's own. Idempotent. `endedBy` is
 * "client", "therapist" or "operator". `actorId` is who acts on their behalf.
 * With `requiresReadChat`, it throws if the therapist has an unread message.
 */
export async function closeConnection(
  firestore,
  { connectionId, endedBy, actorId, closingMessage, requiresReadChat },
) {
  const connectionRef = firestore.doc(`connections/${connectionId}`);
  const clientId = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(connectionRef);
    const connection = snapshot.data();
    if (connection?.status !== "active") {
      return connection?.clientId;
    }
    if (requiresReadChat) {
      await assertChatIsRead(transaction, snapshot);
    }
    const clientRef = firestore.doc(`users/${connection.clientId}`);
    const sessions = await transaction.get(
      firestore
        .collection("sessions")
        .where("connectionId", "==", connectionId),
    );
    const writeNotices = await prepareEndingNotices(
      transaction,
      snapshot,
      endedBy,
    );

    await unshareSafetyPlan(transaction, clientRef, connection.therapistId);
    sessions.forEach((session) => closeSession(transaction, session));
    writeNotices();
    logEnding(transaction, snapshot, { endedBy, actorId });
    transaction.update(clientRef, { activeTherapistId: null });
    transaction.update(connectionRef, {
      status: "ended",
      endedAt: FieldValue.serverTimestamp(),
      endedBy,
      hasEndingNotice: true,
      unreadCounts: pick(connection.unreadCounts, [connection.clientId]),
      unreadMailSince: {},
      summary: FieldValue.delete(),
      clientPhone: FieldValue.delete(),
    });
    if (closingMessage) {
      writeClosingMessage(transaction, snapshot, closingMessage);
    }
    return connection.clientId;
  });
  if (clientId) {
    await releaseAssignedTasks(firestore.doc(`users/${clientId}`));
  }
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
  { userId, role, endedBy, actorId },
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
    await closeConnection(firestore, { connectionId: id, endedBy, actorId });
  }
  return { inviteCount: invites.size, connectionCount: activeConnections.size };
}
