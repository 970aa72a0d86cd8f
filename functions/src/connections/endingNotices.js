import { getNoticeRef, writeNotice } from "../notices/notices.js";
import { queryConnections } from "./queryConnections.js";

const MAX_STALE_NOTICE_COUNT = 200;

// By cause, the kind of notice that each member gets.
const ENDING_KINDS = {
  client: { therapist: "clientDisconnected" },
  clientDeletion: { therapist: "clientDeleted" },
  therapist: { client: "treatmentEnded" },
  therapistDeletion: { client: "therapistDeleted" },
  operator: { client: "therapistDeactivated", therapist: "operatorEnded" },
};

async function readEndingCause(transaction, connection, endedBy) {
  if (endedBy === "operator") {
    return endedBy;
  }
  const user = await transaction.get(
    connection.ref.firestore.doc(`users/${connection.get(`${endedBy}Id`)}`),
  );
  return user.get("deletedAt") ? `${endedBy}Deletion` : endedBy;
}

/**
 * Reads what the ending of the snapshot `connection` needs, and returns the
 * function that writes its notices. They replace all of the client's others.
 */
export async function prepareEndingNotices(transaction, connection, endedBy) {
  const { firestore } = connection.ref;
  const { clientId, therapistId } = connection.data();
  const kinds =
    ENDING_KINDS[await readEndingCause(transaction, connection, endedBy)];
  const { docs: staleNotices } = await transaction.get(
    firestore
      .collection(`users/${clientId}/notices`)
      .limit(MAX_STALE_NOTICE_COUNT),
  );

  function notifyMember(userId, fields) {
    writeNotice(
      transaction,
      getNoticeRef(firestore, userId, "connection", connection.id),
      { ...fields, connectionId: connection.id },
    );
  }

  return function writeEndingNotices() {
    staleNotices.forEach(({ ref }) => transaction.delete(ref));
    if (kinds.client) {
      const isMailed = staleNotices.some((notice) => notice.get("isMailed"));
      notifyMember(clientId, { kind: kinds.client, isMailed });
    }
    if (kinds.therapist) {
      notifyMember(therapistId, { kind: kinds.therapist });
    }
  };
}

/**
 * Removes, for a new connection, the notices that its members have about the
 * client's earlier ones. `transaction` must have read `clientRef`, which every
 * ending writes, so the query needs no lock of its own.
 */
export async function removeEndingNotices(transaction, clientRef, therapistId) {
  const { firestore, id: clientId } = clientRef;
  const client = { id: clientId, role: "client" };
  const endedConnections = await queryConnections(firestore, client)
    .where("status", "==", "ended")
    .limit(MAX_STALE_NOTICE_COUNT)
    .select()
    .get();
  for (const { id } of endedConnections.docs) {
    for (const userId of [clientId, therapistId]) {
      transaction.delete(getNoticeRef(firestore, userId, "connection", id));
    }
  }
}
