import { range } from "es-toolkit";

import { SESSION_COUNT_OPTIONS } from "#domain/sessions/sessionForm";

import { DAY_MS } from "../../functions/src/config/durations.js";
import { SUMMARY_SOURCES } from "../../functions/src/summaries/summarySources.js";
import { readData } from "./support/database.js";
import { addSession } from "./support/documents.js";
import {
  callFunction,
  expectRefusal,
  firestore,
  functions,
} from "./support/functions.js";
import { seedConnection, seedTherapist } from "./support/seededUsers.js";
import { pushRecords } from "./support/summaries.js";

let connection;

beforeEach(async () => {
  connection = await seedConnection();
});

const getDate = (daysAgo) =>
  new Date(Date.now() - daysAgo * DAY_MS).toISOString().slice(0, 10);
const [DATE, EARLIER_DATE, OLD_DATE] = [2, 3, 400].map(getDate);

const buildEntry = (id, overrides) => ({
  id,
  mood: 6,
  text: "Secret words",
  occurredAt: `${DATE}T12:00:00.000Z`,
  utcOffsetMinutes: 0,
  isPrivate: false,
  ...overrides,
});
const buildResponse = (date, totalScore, overrides) => ({
  id: date,
  date,
  answeredAt: `${date}T12:00:00.000Z`,
  scaleId: "phq",
  title: "Secret words",
  direction: "lowerIsBetter",
  reliableChange: 6,
  totalScore,
  hasTotalScore: totalScore !== null,
  hasSelfHarmAnswer: false,
  isPrivate: false,
  ...overrides,
});
const push = (collectionName, ...records) =>
  pushRecords(connection.client, collectionName, records);
const readSummary = async () =>
  (await readData(`connections/${connection.connectionId}`)).summary;
const updateSummary = (caller, isReviewed) =>
  callFunction(caller, "updateSummaries", {
    connectionIds: [connection.connectionId],
    isReviewed,
  });
const endConnection = () =>
  callFunction(connection.client, "endConnection", connection);

test("sums the shared moods by each entry's own date, and holds no text", async () => {
  await push(
    "registrations",
    buildEntry("noon", { mood: 4 }),
    buildEntry("east", {
      occurredAt: `${EARLIER_DATE}T23:30:00.000Z`,
      utcOffsetMinutes: 60,
    }),
    buildEntry("earlier", { occurredAt: `${EARLIER_DATE}T12:00:00.000Z` }),
    buildEntry("private", { isPrivate: true }),
  );

  const summary = await readSummary();
  expect(summary.registrations).toMatchObject({
    lastDate: DATE,
    moodSums: [10, 6, ...Array(26).fill(0)],
    moodCounts: [2, 1, ...Array(26).fill(0)],
    newCount: 3,
  });
  expect(JSON.stringify(summary)).not.toContain("Secret");
});

test.each([
  ["an unshare", buildEntry("new", { isPrivate: true })],
  ["a deletion", { id: "new", isDeleted: true }],
])("%s takes an entry out", async (_, record) => {
  const occurredAt = `${OLD_DATE}T12:00:00.000Z`;
  await push(
    "registrations",
    buildEntry("new"),
    buildEntry("old", { occurredAt }),
  );

  await push("registrations", record);

  expect((await readSummary()).registrations).toMatchObject({
    lastDate: OLD_DATE,
    moodSums: [],
    newCount: 0,
  });
});

test("holds the latest and first shared score, and a marked answer without a total", async () => {
  await push(
    "questionnaireResponses",
    buildResponse(getDate(500), 2, { isPrivate: true }),
    buildResponse(OLD_DATE, 9),
    buildResponse(EARLIER_DATE, 17),
    buildResponse(DATE, null, { hasSelfHarmAnswer: true }),
  );

  expect((await readSummary()).questionnaireResponses).toMatchObject({
    scores: [{ date: EARLIER_DATE, totalScore: 17, baselineScore: 9 }],
    markedAnswer: { date: DATE },
  });
});

test("counts a completed task as new, and not an assigned one", async () => {
  const assignedBy = connection.therapist.id;

  await push(
    "tasks",
    { id: "open", assignedBy, status: "open" },
    { id: "done", assignedBy, status: "done" },
    { id: "own", assignedBy: null, status: "done" },
  );

  expect((await readSummary()).tasks.newCount).toBe(1);
});

test.each([
  ["therapist", 1],
  ["client", 2],
])(
  "after a review by the %s, %i of two entries count as new",
  async (role, expectedCount) => {
    await push("registrations", buildEntry("first"));

    await updateSummary(connection[role], true);
    await push("registrations", buildEntry("second"));

    expect((await readSummary()).registrations.newCount).toBe(expectedCount);
  },
);

test("follows a booking and its cancellation", async () => {
  const absent = await firestore.doc("sessions/absent").get();
  const sessionRef = await addSession(connection, "scheduled");
  const booked = await sessionRef.get();
  const runTrigger = (before, after) =>
    functions.handleSessionChange.run({ data: { before, after } });

  await runTrigger(absent, booked);
  expect((await readSummary()).sessionTimes).toHaveLength(1);
  await sessionRef.update({ status: "ended", cancelledAt: new Date() });
  await runTrigger(booked, await sessionRef.get());

  expect((await readSummary()).sessionTimes).toEqual([]);
});

test("holds every time of the longest series", async () => {
  const sessionCount = Math.max(...SESSION_COUNT_OPTIONS);
  await Promise.all(
    range(sessionCount).map(() => addSession(connection, "scheduled")),
  );

  await updateSummary(connection.therapist);

  expect((await readSummary()).sessionTimes).toHaveLength(sessionCount);
});

test("only a member can have a summary created", async () => {
  await expectRefusal(updateSummary(await seedTherapist()), "not-found");

  expect(await readSummary()).toBeUndefined();
});

test("the ending removes the summary, and a running trigger cannot write it back", async () => {
  await push("registrations", buildEntry("first"));
  const readPart = SUMMARY_SOURCES.registrations;
  jest
    .spyOn(SUMMARY_SOURCES, "registrations")
    .mockImplementationOnce(async (...parameters) => {
      const part = await readPart(...parameters);
      await endConnection();
      return part;
    });

  await push("registrations", buildEntry("second"));

  expect(await readSummary()).toBeUndefined();
});
