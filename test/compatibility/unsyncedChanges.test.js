import { Buffer } from "node:buffer";

import { sortBy } from "es-toolkit";

import { signInWithPassword } from "../support/account/signIn.js";
import { launchApp } from "../support/app/launchApp.jsx";
import { readMessageBodies } from "../support/chat/chat.js";
import { waitUntil } from "../support/common/waitUntil.js";
import { loadFormat1 } from "../support/compatibility/format1.js";
import {
  readCollection,
  readDocument,
} from "../support/firebase/adminFirestore.js";
import { waitForNoteTexts } from "../support/sessions/sessions.js";

const SENT_BODIES = ["Sent by the therapist", "Sent by the client"];

let fixture;

beforeEach(async () => {
  fixture = await loadFormat1();
  await fixture.restoreServer();
});

async function launchOnline(deviceName) {
  const device = fixture.createDevice(deviceName);
  const { timeouts } = device.adapters;
  // The default exceeds SERVER_TIMEOUT_MS, so no wait would see a chunk's retry.
  timeouts.transferMs = timeouts.requestMs;
  const app = await launchApp({ device });
  app.setOnline(true);
  return app;
}

/** Resolves with the client's server records, without tombstones. */
async function readRecords(collectionName, sortKey) {
  const path = `users/${fixture.client.id}/${collectionName}`;
  const documents = await readCollection(path);
  return sortBy(
    documents.filter(({ isDeleted }) => !isDeleted),
    [sortKey],
  );
}

async function readAttachmentText(fileName) {
  const path = `connections/${fixture.connectionId}/attachments`;
  const attachments = await readCollection(path);
  const { id } = attachments.find((file) => file.fileName === fileName);
  const { data } = await readDocument(`${path}/${id}/chunks/0`);
  return Buffer.from(data, "base64").toString();
}

function waitForMatch(readValue, expected) {
  return waitUntil(async () =>
    expect(await readValue()).toMatchObject(expected),
  );
}

test("the client's phone sends all that it had not synced", async () => {
  const { client, connectionId, liveSessionId } = fixture;

  await launchOnline("client");

  await waitForMatch(
    () => readRecords("registrations", "text"),
    [
      {
        text: "Conflict text from the tablet",
        conflictOfId: expect.any(String),
      },
      { text: "Conflict text from this phone" },
      { text: "Entry added offline", type: "interaction" },
      { text: "Entry edited offline" },
      { text: "Entry from Daylio", isPrivate: true },
      { text: "Entry made private offline", isPrivate: true },
      { text: "Private entry", isPrivate: true },
      { text: "Rejected entry" },
      { text: 'Shared entry: café, "quotes" and 😊', isPrivate: false },
    ],
  );
  await waitForMatch(
    () => readRecords("safetyPlanItems", "text"),
    Array(5).fill({ sharedWithTherapistId: null }),
  );
  await waitForMatch(
    () => readRecords("bookmarks", "id"),
    [{ id: "lanterns" }, { id: "postcards" }],
  );
  await waitUntil(async () =>
    expect(await readRecords("tasks", "title")).toContainEqual(
      expect.objectContaining({ title: "Task added offline" }),
    ),
  );
  await waitForMatch(() => readDocument(`users/${client.id}`), {
    gpPhone: "020 123 4567",
  });
  await waitForNoteTexts(liveSessionId, ["Client's note, continued offline"]);
  await waitForMatch(
    () => readMessageBodies(connectionId),
    [...SENT_BODIES, "Unsent by the client"],
  );
  expect(await readAttachmentText("Sleep diary.pdf")).toMatch(
    /^%PDF.*Unsent file of the client.*%%EOF\n$/s,
  );
});

test("the therapist's phone sends all that it had not synced", async () => {
  const { therapist, connectionId, liveSessionId } = fixture;

  await launchOnline("therapist");

  await waitForMatch(() => readDocument(`users/${therapist.id}`), {
    preferences: { isUnreadMailEnabled: false },
  });
  await waitForNoteTexts(liveSessionId, [
    "Client's note",
    "Therapist's unsent note",
  ]);
  await waitForMatch(
    () => readMessageBodies(connectionId),
    [...SENT_BODIES, "Unsent by the therapist"],
  );
  expect(await readAttachmentText("Exercise.pdf")).toMatch(
    /^%PDF.*Unsent file of the therapist.*%%EOF\n$/s,
  );
});

test("a signed-out phone sends what it kept after the next sign-in", async () => {
  const { client } = fixture;

  await signInWithPassword(await launchOnline("signedOut"), client);

  await waitUntil(async () =>
    expect(await readRecords("registrations", "text")).toContainEqual(
      expect.objectContaining({ text: "Entry kept at sign-out" }),
    ),
  );
  await waitForMatch(() => readDocument(`users/${client.id}`), {
    preferences: { customCrisisPhone: "0800 0113" },
  });
});
