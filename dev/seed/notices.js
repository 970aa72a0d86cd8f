import dayjs from "dayjs";

import { closeConnection } from "../../functions/src/connections/closeConnection.js";
import {
  getNoticeRef,
  writeNotice,
} from "../../functions/src/notices/notices.js";
import { buildConnectionDocument } from "./documents.js";
import {
  DEV_INSTITUTION,
  getConnectedClient,
  getConnectionId,
  LOGINS,
} from "./logins.js";
import { buildSessionDocument } from "./sessionDocument.js";

const { therapist } = LOGINS;

async function seedEnding(firestore, { client, endedBy, lastMessage }) {
  const connectionId = getConnectionId(client);
  const connectionRef = firestore.doc(`connections/${connectionId}`);
  await connectionRef.set(
    buildConnectionDocument({
      id: connectionId,
      client,
      therapist,
      institutionName: DEV_INSTITUTION.name,
      connectedAt: dayjs().subtract(16, "week").toDate(),
    }),
  );
  if (lastMessage) {
    await connectionRef
      .collection("messages")
      .doc("last")
      .set({
        id: "last",
        connectionId,
        senderId: therapist.id,
        body: lastMessage,
        attachmentId: null,
        sentAt: dayjs().subtract(1, "hour").toDate(),
      });
  }
  await closeConnection(firestore, { connectionId, endedBy });
}

function seedUpdates(firestore, client) {
  const connectionId = getConnectionId(client);
  const sessionId = `session-${client.id}-cancelled`;
  const scheduledAt = dayjs().add(1, "day").hour(15).startOf("hour").toDate();
  const taskId = "task-0";
  const batch = firestore.batch();
  batch.set(
    firestore.doc(`sessions/${sessionId}`),
    buildSessionDocument({
      id: sessionId,
      connectionId,
      clientId: client.id,
      therapistId: therapist.id,
      status: "ended",
      scheduledAt,
      startedAt: null,
      endedAt: null,
      cancelledAt: new Date(),
      agenda: "Getting back in touch with friends",
    }),
  );
  writeNotice(batch, getNoticeRef(firestore, client.id, "session", sessionId), {
    kind: "sessionCancelled",
    connectionId,
    sessionId,
    scheduledAt,
  });
  writeNotice(batch, getNoticeRef(firestore, client.id, "task", taskId), {
    kind: "taskAssigned",
    taskId,
  });
  return batch.commit();
}

/** The session trigger adds a notice for each scheduled session. */
export async function seedNotices({ firestore }) {
  await seedUpdates(firestore, getConnectedClient("jonas"));
  await seedEnding(firestore, {
    client: LOGINS.dischargedClient,
    endedBy: "therapist",
    lastMessage:
      "It was good to work with you, Noa. If things get harder again, your GP can refer you back to us.",
  });
  await seedEnding(firestore, {
    client: LOGINS.disconnectedClient,
    endedBy: "client",
  });
}
