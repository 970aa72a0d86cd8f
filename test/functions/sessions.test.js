import { closeConnection } from "../../functions/src/connections/closeConnection.js";
import { moveTopics } from "../../functions/src/sessions/moveTopics.js";
import { addTeardown } from "../support/common/teardowns.js";
import { addAgendaTopic } from "./support/documents.js";
import { firestore, functions } from "./support/functions.js";
import {
  bookSession,
  cancelSession,
  changeSession,
  getFutureDate,
  listNoticeKinds,
  listNotices,
  startSession,
} from "./support/notices.js";
import { seedConnection } from "./support/seededUsers.js";
import { connectByInvite } from "./support/users.js";

let connection;
let client;

beforeEach(async () => {
  connection = await seedConnection();
  ({ client } = connection);
});

function endConnection(endedBy) {
  return closeConnection(firestore, { ...connection, endedBy });
}

describe("a session", () => {
  test("has one notice, which each later event replaces", async () => {
    const sessionRef = await bookSession(connection);
    expect(await listNoticeKinds(client)).toEqual(["sessionBooked"]);

    const scheduledAt = getFutureDate(2);
    await changeSession(sessionRef, { scheduledAt });
    const [notice] = await listNotices(client);
    expect(notice).toMatchObject({
      kind: "sessionMoved",
      sessionId: sessionRef.id,
    });
    expect(notice.scheduledAt.toDate()).toEqual(scheduledAt);

    await cancelSession(sessionRef);
    expect(await listNoticeKinds(client)).toEqual(["sessionCancelled"]);
  });

  test("gets no new notice for a changed agenda", async () => {
    const sessionRef = await bookSession(connection);
    const expectedNotices = await listNotices(client);

    await changeSession(sessionRef, { agenda: "Sleep" });

    expect(await listNotices(client)).toEqual(expectedNotices);
  });

  test("loses its notice when it starts", async () => {
    await startSession(await bookSession(connection));

    expect(await listNotices(client)).toEqual([]);
  });

  test("stays cancelled when the event of an earlier move arrives late", async () => {
    const sessionRef = await bookSession(connection);
    const event = await changeSession(sessionRef, {
      scheduledAt: getFutureDate(2),
    });
    await cancelSession(sessionRef);

    await functions.handleSessionChange.run(event);

    expect(await listNoticeKinds(client)).toEqual(["sessionCancelled"]);
  });

  test("gets no notice after its connection has ended", async () => {
    const event = await cancelSession(await bookSession(connection));
    await endConnection("client");

    await functions.handleSessionChange.run(event);

    expect(await listNotices(client)).toEqual([]);
  });
});

describe("a series", () => {
  let sessionRefs;

  beforeEach(async () => {
    const seriesId = connection.connectionId;
    sessionRefs = [];
    for (const [index, suffix] of ["", "_1", "_2"].entries()) {
      const fields = { id: seriesId + suffix, seriesId, dayCount: index + 1 };
      sessionRefs.push(await bookSession(connection, fields));
    }
  });

  test("has one notice, until it begins", async () => {
    expect(await listNoticeKinds(client)).toEqual(["seriesBooked"]);

    await startSession(sessionRefs[0]);

    expect(await listNotices(client)).toEqual([]);
  });

  test("has its first session's new time in each notice", async () => {
    const scheduledAt = getFutureDate(1.5);

    await changeSession(sessionRefs[0], { scheduledAt });

    const notices = await listNotices(client);
    expect(notices.map((notice) => notice.scheduledAt.toDate())).toEqual([
      scheduledAt,
      scheduledAt,
    ]);
  });

  test("loses its notice when its first session is cancelled", async () => {
    await cancelSession(sessionRefs[0]);

    expect(await listNoticeKinds(client)).toEqual(["sessionCancelled"]);
  });

  test("has one notice for its cancelled rest", async () => {
    const [, ...laterRefs] = sessionRefs;
    await changeSession(laterRefs[1], { scheduledAt: getFutureDate(9) });

    for (const sessionRef of laterRefs) {
      await cancelSession(sessionRef, { cancelledFromId: laterRefs[0].id });
    }

    expect(await listNotices(client)).toMatchObject([
      { kind: "seriesCancelled", sessionId: laterRefs[0].id },
    ]);
  });
});

test("a start ends the client's earlier live session, even through a late event", async () => {
  const sessionRefs = [
    await bookSession(connection),
    await bookSession(connection),
  ];
  const event = await startSession(sessionRefs[0], getFutureDate(-3));

  await startSession(sessionRefs[1]);
  await functions.handleSessionChange.run(event);

  const sessions = await firestore.getAll(...sessionRefs);
  expect(sessions.map((session) => session.get("status"))).toEqual([
    "ended",
    "live",
  ]);
});

describe("the topics of a cancelled session", () => {
  let cancelledRef;

  beforeEach(async () => {
    cancelledRef = await bookSession(connection);
    await addAgendaTopic(cancelledRef, client, "Sleep");
  });

  async function listTopicTexts(sessionRef) {
    const { docs } = await sessionRef.collection("agendaTopics").get();
    return docs.map((topic) => topic.get("text"));
  }

  test("move to the earliest scheduled session", async () => {
    await bookSession(connection, { dayCount: 15 });
    const nextRef = await bookSession(connection, { dayCount: 8 });

    await cancelSession(cancelledRef);

    expect(await listTopicTexts(nextRef)).toEqual(["Sleep"]);
    expect(await listTopicTexts(cancelledRef)).toEqual([]);
  });

  test("also move, without a notice, if it was missed", async () => {
    const nextRef = await bookSession(connection, { dayCount: 8 });

    await cancelSession(cancelledRef, { isMissed: true });

    expect(await listTopicTexts(nextRef)).toEqual(["Sleep"]);
    expect(await listNoticeKinds(client)).toEqual(["sessionBooked"]);
  });

  test("move to a session that is booked later", async () => {
    await cancelSession(cancelledRef);

    expect(await listTopicTexts(await bookSession(connection))).toEqual([
      "Sleep",
    ]);
  });

  test("skip a session that is cancelled during the move", async () => {
    const nextRef = await bookSession(connection, { dayCount: 8 });
    const laterRef = await bookSession(connection, { dayCount: 15 });
    await cancelledRef.update({ status: "ended", cancelledAt: new Date() });
    const runTransaction = firestore.runTransaction.bind(firestore);
    const transactionSpy = jest
      .spyOn(firestore, "runTransaction")
      .mockImplementationOnce(async (runAttempt) => {
        await nextRef.update({ status: "ended", cancelledAt: new Date() });
        return runTransaction(runAttempt);
      });
    addTeardown(() => transactionSpy.mockRestore());

    await moveTopics(firestore, (await cancelledRef.get()).data());

    expect(await listTopicTexts(laterRef)).toEqual(["Sleep"]);
  });

  test("never reach the next therapist, even through a late event", async () => {
    const event = await cancelSession(cancelledRef);
    await endConnection("client");
    await bookSession(await connectByInvite({ client }));

    await functions.handleSessionChange.run(event);

    expect(await listTopicTexts(cancelledRef)).toEqual(["Sleep"]);
  });
});
