import { chunk, range, sumBy } from "es-toolkit";
import { Buffer } from "node:buffer";

import {
  addAttachment,
  addNote,
  addPrivateNote,
  addSession,
  addSyncedRecord,
} from "./support/documents.js";
import {
  exportCollection,
  exportPages,
  exportRecords,
} from "./support/exportPages.js";
import {
  CLIENT_TEXT,
  fillCollections,
  THERAPIST_TEXT,
} from "./support/fillCollections.js";
import { callFunction, expectRefusal, firestore } from "./support/functions.js";
import { seedClient, seedConnection } from "./support/seededUsers.js";

const MAX_PAGE_BYTES = 3 * 1024 * 1024;

async function addRegistrations(client, ids, text) {
  for (const batchIds of chunk(ids, 100)) {
    const batch = firestore.batch();
    for (const id of batchIds) {
      batch.set(firestore.doc(`users/${client.id}/registrations/${id}`), {
        text,
        isDeleted: false,
      });
    }
    await batch.commit();
  }
}

function countPageBytes({ records }) {
  return sumBy(records, (record) => Buffer.byteLength(JSON.stringify(record)));
}

test("exports content without tombstones or sync fields", async () => {
  const client = await seedClient();
  const { id } = await addSyncedRecord(client, "registrations", {
    text: "Slept well",
    isPrivate: true,
  });
  await addSyncedRecord(client, "registrations", { isDeleted: true });

  const registrations = await exportCollection(client, "registrations");

  expect(registrations).toEqual([{ id, text: "Slept well", isPrivate: true }]);
});

test("exports timestamps as ISO strings", async () => {
  const users = await exportCollection(await seedClient(), "users");

  expect(users[0].createdAt).toMatch(/^\d{4}-\d\d-\d\dT[\d:.]{12}Z$/);
});

test("exports a note with the id of its session", async () => {
  const connection = await seedConnection();
  const sessionRef = await addSession(connection, "ended");
  await addNote(sessionRef, connection.therapist, "Try a walk");

  const notes = await exportCollection(connection.client, "notes");

  expect(notes).toMatchObject([
    { sessionId: sessionRef.id, text: "Try a walk" },
  ]);
});

test("splits a large journal into bounded pages, with each entry once", async () => {
  const client = await seedClient();
  // The first page needs more than one query of 500 records.
  const ids = range(1000, 1540).map(String);
  await addRegistrations(client, ids, "é".repeat(3000));

  const pages = (await exportPages(client)).filter(
    (page) => page.collectionName === "registrations",
  );

  expect(pages).toHaveLength(2);
  expect(Math.max(...pages.map(countPageBytes))).toBeLessThanOrEqual(
    MAX_PAGE_BYTES,
  );
  expect(pages.flatMap(({ records }) => records.map(({ id }) => id))).toEqual(
    ids,
  );
});

test("exports each chunk once when a page ends inside an attachment", async () => {
  const { client, connectionId } = await seedConnection();
  const chunks = ["A", "B", "C"].map((letter) => letter.repeat(699_052));
  const attachmentRefs = await Promise.all(
    range(3).map(() => addAttachment(connectionId, client, { chunks })),
  );

  const records = await exportRecords(client);

  const expectedChunks = attachmentRefs.flatMap(({ id }) => [
    `${id} 0 A`,
    `${id} 1 B`,
    `${id} 2 C`,
  ]);
  expect(
    records.chunks.map(
      ({ attachmentId, id, data }) => `${attachmentId} ${id} ${data[0]}`,
    ),
  ).toEqual(expectedChunks.sort());
});

test("a cursor into someone else's chat gives nothing of it", async () => {
  const connection = await seedConnection();
  await fillCollections(connection);

  const pages = await exportPages(
    await seedClient(),
    `messages/${connection.connectionId}`,
  );

  expect(pages.flatMap(({ records }) => records)).toEqual([]);
});

test.each(["institutions", "constructor", "messages//a"])(
  "refuses the cursor %j",
  async (cursor) => {
    await expectRefusal(
      exportPages(await seedClient(), cursor),
      "invalid-input",
    );
  },
);

describe("a therapist's export", () => {
  let connection;

  beforeEach(async () => {
    connection = await seedConnection();
    await fillCollections(connection);
  });

  test("holds what they wrote", async () => {
    expect(await exportRecords(connection.therapist)).toMatchObject({
      therapistProfiles: [{ userId: connection.therapist.id }],
      helpTickets: [{ message: THERAPIST_TEXT }],
      messages: [{ body: THERAPIST_TEXT }],
      readReceipts: [{ id: connection.therapist.id }],
      chunks: [{ data: THERAPIST_TEXT }],
      notes: [{ text: THERAPIST_TEXT }],
    });
  });

  test("holds nothing that a client wrote", async () => {
    const records = await exportRecords(connection.therapist);

    expect(JSON.stringify(records)).not.toContain(CLIENT_TEXT);
  });

  test("holds no chat or session of an ended connection", async () => {
    const { client, therapist, connectionId } = connection;

    await callFunction(client, "endConnection", { connectionId });

    expect(await exportRecords(therapist)).toMatchObject({
      messages: [],
      readReceipts: [],
      attachments: [],
      chunks: [],
      sessions: [],
      notes: [],
      agendaTopics: [],
    });
  });
});

test("after the connection ends, a private note is in its author's export only", async () => {
  const connection = await seedConnection();
  const { client, therapist, connectionId } = connection;
  await addPrivateNote(connection, "A hypothesis");

  await callFunction(client, "endConnection", { connectionId });

  expect(await exportCollection(therapist, "privateNotes")).toMatchObject([
    { text: "A hypothesis" },
  ]);
  expect(JSON.stringify(await exportRecords(client))).not.toContain(
    "A hypothesis",
  );
});
