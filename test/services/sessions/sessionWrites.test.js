import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";

import { MAX_NOTE_LENGTH } from "#domain/sessionNotes/sessionNotes";
import {
  createCancelledSessionsQuery,
  createEndedSessionsQuery,
  createUpcomingSessionsQuery,
} from "#services/sessions/sessionQueries";
import {
  addTopic,
  cancelSeries,
  cancelSession,
  createSession,
  endSession,
  markSessionMissed,
  startSession,
  updateSession,
  updateVideoUrl,
} from "#services/sessions/sessionWrites";

import { createConnectedUsers } from "../../support/account/accounts.js";
import {
  readCollection,
  readDocument,
} from "../../support/firebase/adminFirestore.js";
import {
  createUsersWithSession,
  readNoteTexts,
  writeSessions,
} from "../../support/sessions/sessions.js";
import { createSessionServices } from "./createSessionServices.js";

async function signInToSession(role, status) {
  const users = await createUsersWithSession({ status });
  const services = await createSessionServices(users[role], users.sessionId);
  const readStatus = async () =>
    (await readDocument(`sessions/${users.sessionId}`)).status;
  return { ...users, services, readStatus };
}

test("a repeated create leaves one session with the last details", async () => {
  const { client, therapist, connectionId } = await createConnectedUsers();
  const services = await createSessionServices(therapist);
  const sessionId = randomUUID();
  const saveAgenda = (agenda) =>
    createSession(services, {
      sessionId,
      connection: { id: connectionId, clientId: client.id },
      details: {
        scheduledAt: new Date().toISOString(),
        agenda,
        videoUrl: null,
      },
    });

  await saveAgenda("Slep");
  await saveAgenda("Sleep");

  expect(await readDocument(`sessions/${sessionId}`)).toMatchObject({
    agenda: "Sleep",
  });
});

test("a corrected video link reaches the rest of the longest series", async () => {
  const users = await signInToSession("therapist", "live");
  const laterIds = await writeSessions(
    users,
    range(19).map(() => ({ status: "scheduled" })),
  );
  const videoUrl = "https://video.example.org/corrected";

  await updateVideoUrl(users.services, {
    sessionIds: [users.sessionId, ...laterIds],
    videoUrl,
  });

  for (const id of [users.sessionId, laterIds.at(-1)]) {
    expect(await readDocument(`sessions/${id}`)).toMatchObject({ videoUrl });
  }
});

test("Start and End are idempotent", async () => {
  const { services, sessionId, readStatus } = await signInToSession(
    "therapist",
    "scheduled",
  );

  await startSession(services, sessionId);
  await startSession(services, sessionId);
  await endSession(services, sessionId);
  await endSession(services, sessionId);

  expect(await readStatus()).toBe("ended");
});

test("the client cannot start a session", async () => {
  const { services, sessionId } = await signInToSession("client", "scheduled");

  await expect(startSession(services, sessionId)).rejects.toMatchObject({
    code: "permission-denied",
  });
});

test("End first sends the therapist's last words", async () => {
  const { services, sessionId } = await signInToSession("therapist", "live");

  services.typeNote("See you");
  services.typeNote("See you on Monday");
  await endSession(services, sessionId);

  expect(await readNoteTexts(sessionId)).toEqual(["See you on Monday"]);
});

test("End is refused while one of the therapist's notes cannot be sent", async () => {
  const { services, sessionId, readStatus } = await signInToSession(
    "therapist",
    "live",
  );

  services.typeNote("a".repeat(MAX_NOTE_LENGTH + 1));

  await expect(endSession(services, sessionId)).rejects.toMatchObject({
    reason: "notes-not-saved",
  });
  expect(await readStatus()).toBe("live");
});

test.each([
  ["cancelled", cancelSession],
  [
    "edited",
    (services, sessionId) =>
      updateSession(services, { sessionId, details: { agenda: "Sleep" } }),
  ],
])("a live session cannot be %s", async (_name, changeSession) => {
  const { services, sessionId } = await signInToSession("therapist", "live");

  await expect(changeSession(services, sessionId)).rejects.toMatchObject({
    reason: "session-started",
  });
});

test("a session can be cancelled twice, and then not be started", async () => {
  const { services, sessionId } = await signInToSession(
    "therapist",
    "scheduled",
  );

  await cancelSession(services, sessionId);
  await cancelSession(services, sessionId);

  await expect(startSession(services, sessionId)).rejects.toMatchObject({
    reason: "not-found",
  });
});

// Reminders and the next session derive from the upcoming sessions.
test("a cancelled session is neither upcoming nor the last one held", async () => {
  const { services, sessionId } = await signInToSession(
    "therapist",
    "scheduled",
  );

  await cancelSession(services, sessionId);

  const results = await Promise.all(
    [
      createUpcomingSessionsQuery(services),
      createEndedSessionsQuery(services, { connectionId: null, maxCount: 1 }),
      createCancelledSessionsQuery(services, null),
    ].map(({ fetchValue }) => fetchValue()),
  );
  expect(results).toMatchObject([[], [], [{ id: sessionId }]]);
});

test("saving a session without changes succeeds", async () => {
  const { services, sessionId, readStatus } = await signInToSession(
    "therapist",
    "scheduled",
  );

  await updateSession(services, { sessionId, details: {} });

  expect(await readStatus()).toBe("scheduled");
});

test("a repeated topic is added once, also during the session", async () => {
  const { services, sessionId } = await signInToSession("client", "live");
  const topic = { sessionId, topicId: "topic", text: "Work" };

  await addTopic(services, topic);
  await addTopic(services, topic);

  expect(
    await readCollection(`sessions/${sessionId}/agendaTopics`),
  ).toMatchObject([{ text: "Work" }]);
});

describe("a series", () => {
  const INSTANTS = ["01", "08", "15"].map(
    (day) => `2099-03-${day}T10:00:00.000Z`,
  );

  async function bookSeries() {
    const { client, therapist, connectionId } = await createConnectedUsers();
    const services = await createSessionServices(therapist);
    const [scheduledAt, ...laterInstants] = INSTANTS;
    const series = {
      sessionId: randomUUID(),
      connection: { id: connectionId, clientId: client.id },
      details: {
        scheduledAt,
        durationMinutes: 60,
        agenda: "Sleep",
        videoUrl: null,
      },
      laterInstants,
    };
    await createSession(services, series);
    const { fetchValue: fetchUpcoming } = createUpcomingSessionsQuery(services);
    return { services, series, fetchUpcoming };
  }

  test("is booked idempotently", async () => {
    const { services, series, fetchUpcoming } = await bookSeries();

    await createSession(services, series);

    expect(await fetchUpcoming()).toMatchObject(
      ["Sleep", "", ""].map((agenda) => ({
        agenda,
        seriesId: series.sessionId,
      })),
    );
  });

  test("has its later sessions cancelled idempotently", async () => {
    const { services, series, fetchUpcoming } = await bookSeries();
    const laterIds = (await fetchUpcoming()).slice(1).map(({ id }) => id);

    await cancelSeries(services, laterIds);
    await cancelSeries(services, laterIds);

    expect(await fetchUpcoming()).toMatchObject([{ id: series.sessionId }]);
  });
});

test("a session can be marked as missed twice, and does not count as held", async () => {
  const { services, sessionId } = await signInToSession("therapist", "live");

  await markSessionMissed(services, sessionId);
  await markSessionMissed(services, sessionId);

  expect(await readDocument(`sessions/${sessionId}`)).toMatchObject({
    status: "ended",
    isMissed: true,
    endedAt: null,
  });
});
