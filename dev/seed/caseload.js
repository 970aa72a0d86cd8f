import dayjs from "dayjs";

import { updateSummary } from "../../functions/src/summaries/updateSummary.js";
import { CASELOAD_CLIENTS } from "./caseloadClients.js";
import { buildConnectionDocument, buildUserDocument } from "./documents.js";
import {
  CONNECTED_CLIENTS,
  DEV_INSTITUTION,
  getConnectionId,
  LOGINS,
} from "./logins.js";
import { buildSessionDocument } from "./sessionDocument.js";

const { therapist } = LOGINS;
const SESSION_INTERVAL_DAYS = 14;

function buildSessions(client) {
  const { dayOffset = -7, hour = 10 } = client.session ?? {};
  const nextStart = dayjs().add(dayOffset, "day").hour(hour).startOf("hour");
  const buildSession = (status, start) =>
    buildSessionDocument({
      id: `session-${client.id}-${status}`,
      connectionId: getConnectionId(client),
      clientId: client.id,
      therapistId: therapist.id,
      status,
      scheduledAt: start.toDate(),
    });
  return [
    buildSession("ended", nextStart.subtract(SESSION_INTERVAL_DAYS, "day")),
    ...(client.session ? [buildSession("scheduled", nextStart)] : []),
  ];
}

function addClient(firestore, batch, client, index) {
  const id = getConnectionId(client);
  batch.set(firestore.doc(`users/${client.id}`), {
    ...buildUserDocument(client),
    activeTherapistId: therapist.id,
  });
  batch.set(
    firestore.doc(`connections/${id}`),
    buildConnectionDocument({
      id,
      client,
      therapist,
      institutionName: DEV_INSTITUTION.name,
      connectedAt: dayjs()
        .subtract(5 + index, "week")
        .toDate(),
    }),
  );
  for (const session of buildSessions(client)) {
    batch.set(firestore.doc(`sessions/${session.id}`), session);
  }
}

/** Leaves the last `newCount` entries and the last response unreviewed. */
async function seedSummary(firestore, client) {
  async function buildReviewedPart(collectionName, newCount) {
    const path = `users/${client.id}/syncCounters/${collectionName}`;
    const revision = (await firestore.doc(path).get()).get("revision") ?? 0;
    return { reviewedRevision: Math.max(0, revision - newCount) };
  }

  const connectionRef = firestore.doc(`connections/${getConnectionId(client)}`);
  await connectionRef.update({
    summary: {
      registrations: await buildReviewedPart(
        "registrations",
        client.newCount ?? 0,
      ),
      questionnaireResponses: await buildReviewedPart(
        "questionnaireResponses",
        1,
      ),
    },
  });
  await updateSummary(connectionRef);
}

/** Completes the caseload. Call it after the synced records, with triggers off. */
export async function seedCaseload({ firestore }) {
  const batch = firestore.batch();
  CASELOAD_CLIENTS.forEach((client, index) =>
    addClient(firestore, batch, client, index),
  );
  batch.update(firestore.doc(`connections/${getConnectionId(LOGINS.client)}`), {
    clientPhone: { phone: "06 0000 0002", country: "NL" },
  });
  await batch.commit();
  await Promise.all(
    [...CONNECTED_CLIENTS, ...CASELOAD_CLIENTS].map((client) =>
      seedSummary(firestore, client),
    ),
  );
}
