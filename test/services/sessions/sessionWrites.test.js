import { randomUUID } from "node:crypto";

import { MAX_NOTE_LENGTH } from "#domain/sessionNotes";
import {
  addTopic,
  cancelSession,
  createSession,
  endSession,
  startSession,
  updateSession,
} from "#services/sessions/sessionWrites";

import { readCollection, readDocument } from "../../support/adminFirestore.js";
import {
  createUsersWithSession,
  readNoteTexts,
} from "../../support/sessions.js";
import { createSessionServices } from "./createSessionServices.js";

async function signInToSession(role, status) {
  const users = await createUsersWithSession({ status });
  const services = await createSessionServices(users[role], users.sessionId);
  const readStatus = async () =>
    (await readDocument(`sessions/${users.sessionId}`)).status;
  return { ...users, services, readStatus };
}

test("a repeated create leaves one session with the last details", async () => {
  const { services, client, connectionId } = await signInToSession(
    "therapist",
    "ended",
  );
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

test("Start and End are safe to repeat", async () => {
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
