import dayjs from "dayjs";

import { CONNECTED_CLIENTS, getConnectionId, LOGINS } from "./logins.js";
import { SESSIONS_BY_CLIENT_ID } from "./sessionContent.js";
import { buildSessionDocument } from "./sessionDocument.js";

const VIDEO_URL = "https://video.example.org/harbour-clinic/room-4";

function getSchedule({ isLive, dayOffset, hour }) {
  if (isLive) {
    const start = dayjs().subtract(5, "minute").startOf("hour");
    return { status: "live", start };
  }
  const start = dayjs().add(dayOffset, "day").hour(hour).startOf("hour");
  return { status: dayOffset < 0 ? "ended" : "scheduled", start };
}

function seedPrivateNote(firestore, { client, createdAt, ...fields }) {
  const noteRef = firestore
    .collection(`users/${LOGINS.therapist.id}/privateNotes`)
    .doc();
  return noteRef.set({
    ...fields,
    id: noteRef.id,
    connectionId: getConnectionId(client),
    clientId: client.id,
    createdAt,
    updatedAt: createdAt,
  });
}

async function seedSession(firestore, { id, client, template }) {
  const { agenda, topics = [], notes = [], seriesId = null } = template;
  const { status, start } = getSchedule(template);
  const authorIds = { client: client.id, therapist: LOGINS.therapist.id };
  const sessionRef = firestore.doc(`sessions/${id}`);
  const batch = firestore.batch();

  function addContent(collectionName, fields) {
    const ref = sessionRef.collection(collectionName).doc();
    batch.set(ref, { id: ref.id, ...fields });
  }

  batch.set(
    sessionRef,
    buildSessionDocument({
      id,
      connectionId: getConnectionId(client),
      clientId: authorIds.client,
      therapistId: authorIds.therapist,
      status,
      scheduledAt: start.toDate(),
      agenda,
      videoUrl: VIDEO_URL,
      durationMinutes: 45,
      seriesId,
      ...(template.isMissed && {
        isMissed: true,
        startedAt: null,
        endedAt: null,
        cancelledAt: start.add(20, "minute").toDate(),
      }),
    }),
  );
  topics.forEach((text, index) => {
    const createdAt = start.subtract(3, "day").add(index, "minute").toDate();
    addContent("agendaTopics", { authorId: client.id, text, createdAt });
  });
  notes.forEach(([role, text], index) => {
    const createdAt = start.add(index + 1, "minute").toDate();
    addContent("notes", {
      authorId: authorIds[role],
      text,
      createdAt,
      updatedAt: createdAt,
    });
  });
  if (template.privateNote) {
    await seedPrivateNote(firestore, {
      client,
      sessionId: id,
      text: template.privateNote,
      createdAt:
        status === "ended" ? start.add(1, "hour").toDate() : new Date(),
    });
  }
  await batch.commit();
}

export async function seedSessions({ firestore }) {
  await seedPrivateNote(firestore, {
    client: LOGINS.dischargedClient,
    sessionId: null,
    text: "Closing letter sent to the GP. Winter is the time to watch.",
    createdAt: new Date(),
  });
  for (const client of CONNECTED_CLIENTS) {
    const templates = SESSIONS_BY_CLIENT_ID[client.id] ?? [];
    for (const [index, template] of templates.entries()) {
      const id = `session-${client.id}-${index + 1}`;
      await seedSession(firestore, { id, client, template });
    }
  }
}
