import { MAX_NOTE_LENGTH } from "#domain/sessionNotes/sessionNotes";
import { endSession } from "#services/sessions/sessionWrites";

import { allowErrors } from "../../support/app/reportedErrors.js";
import {
  readDocument,
  updateDocument,
} from "../../support/firebase/adminFirestore.js";
import {
  createUsersWithSession,
  endSessionOnServer,
  readNoteTexts,
  waitForNoteTexts,
  writeServerNote,
} from "../../support/sessions/sessions.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { interceptNextCommit } from "../sync/support/commitInterceptor.js";
import {
  createSessionServices,
  NOTE_ID,
} from "../sessions/createSessionServices.js";

async function createLiveDevice(options) {
  const { client, sessionId } = await createUsersWithSession({
    status: "live",
  });
  const device = await createSessionServices(client, sessionId, options);
  return { client, sessionId, device };
}

function typeWithHeldCommit(device, text) {
  const commit = interceptNextCommit();
  device.typeNote(text);
  return commit;
}

async function typeWithLostReply(device, text) {
  const commit = await typeWithHeldCommit(device, text);
  await commit.sendRequest();
  device.connectivity.setOnline(false);
  commit.deliverReply();
}

test("text is on the disk before it is sent", async () => {
  const { device } = await createLiveDevice();

  const commit = await typeWithHeldCommit(device, "Sleep");
  const [draftKey] = await device.storage.listKeys();
  const { draft } = await device.storage.getItem(draftKey);
  commit.dropConnection();

  expect(draft.text).toBe("Sleep");
});

test("text typed during a commit follows it, and leaves no draft", async () => {
  const { device, sessionId } = await createLiveDevice();

  const commit = await typeWithHeldCommit(device, "Slep");
  device.typeNote("Sleep");
  await commit.sendRequest();
  commit.deliverReply();

  await waitUntil(() => expect(device.listDrafts()).toEqual([]));
  expect(await readNoteTexts(sessionId)).toEqual(["Sleep"]);
});

test("a failed commit is retried without another keystroke", async () => {
  const { device, sessionId } = await createLiveDevice();
  const errorStates = [];
  device.noteSync.store.subscribe(({ hasError }) => errorStates.push(hasError));

  (await typeWithHeldCommit(device, "Sleep")).dropConnection();

  await waitForNoteTexts(sessionId, ["Sleep"]);
  await waitUntil(() => expect(errorStates.at(-1)).toBe(false));
  expect(errorStates).toContain(true);
});

test("a correction after a lost reply makes no second note", async () => {
  const { device, sessionId } = await createLiveDevice();

  await typeWithLostReply(device, "Slep");
  device.typeNote("Sleep");
  device.connectivity.setOnline(true);
  await device.noteSync.flush(sessionId);

  expect(await readNoteTexts(sessionId)).toEqual(["Sleep"]);
});

test("text that arrived before End leaves no draft after a lost reply", async () => {
  const { device, sessionId } = await createLiveDevice();

  await typeWithLostReply(device, "Sleep");
  await endSessionOnServer(sessionId);
  device.connectivity.setOnline(true);

  await waitUntil(() => expect(device.listDrafts()).toEqual([]));
});

test("an edit of the same note on a second device is kept as its own note", async () => {
  const { device, sessionId, client } = await createLiveDevice();
  await writeServerNote(sessionId, {
    id: NOTE_ID,
    author: client,
    text: "Plan",
  });
  const secondDevice = await createSessionServices(client, sessionId);

  device.typeNote("Plan: walk", { previousText: "Plan" });
  secondDevice.typeNote("Plan: swim", { previousText: "Plan" });

  await waitForNoteTexts(sessionId, ["Plan: swim", "Plan: walk"]);
});

test("text that misses End is denied, and stays a draft", async () => {
  const { device, sessionId } = await createLiveDevice();
  await endSessionOnServer(sessionId);

  device.typeNote("Too late");

  await waitUntil(() =>
    expect(device.listDrafts()).toMatchObject([
      { text: "Too late", isRejected: true },
    ]),
  );
  expect(await readNoteTexts(sessionId)).toEqual([]);
});

test("a denial is retried while the session is open", async () => {
  allowErrors("sync.notes");
  const { device, sessionId } = await createLiveDevice({
    isSessionClosed: () => false,
  });
  await updateDocument(`sessions/${sessionId}`, { status: "scheduled" });
  device.typeNote("Sleep");
  await waitUntil(() =>
    expect(device.noteSync.store.getState().hasError).toBe(true),
  );

  await updateDocument(`sessions/${sessionId}`, { status: "live" });

  await waitForNoteTexts(sessionId, ["Sleep"]);
});

test("a note over the limit stays whole on the device, and blocks no other", async () => {
  const { device, sessionId } = await createLiveDevice();
  const longestText = "a".repeat(MAX_NOTE_LENGTH);

  device.typeNote(`${longestText}a`);
  device.typeNote(longestText, { noteId: "second" });

  await waitForNoteTexts(sessionId, [longestText]);
  expect(device.listDrafts()[0].text).toHaveLength(MAX_NOTE_LENGTH + 1);
});

test("End waits for the words that the client's throttle still holds", async () => {
  const { client, therapist, sessionId } = await createUsersWithSession({
    status: "live",
  });
  // Timers of this length fire only through `advance`.
  const delayMs = 3_600_000;
  const timeouts = { noteThrottleMs: delayMs, noteDeliveryMs: delayMs };
  const device = await createSessionServices(client, sessionId, { timeouts });
  const services = await createSessionServices(therapist, sessionId, {
    timeouts,
  });
  const waitForPoll = () =>
    waitUntil(() =>
      expect(services.clock.listTimerDelays()).toEqual([delayMs]),
    );
  device.typeNote("Thank");
  await waitForNoteTexts(sessionId, ["Thank"]);
  device.typeNote("Thank you");

  const ending = endSession(services, sessionId);
  await waitForPoll();
  device.clock.advance(delayMs);
  await waitForNoteTexts(sessionId, ["Thank you"]);
  services.clock.advance(delayMs);
  await waitForPoll();
  services.clock.advance(delayMs);
  await ending;

  expect(await readDocument(`sessions/${sessionId}`)).toMatchObject({
    status: "ended",
  });
});
