import { getErrorReason } from "#domain/common/errors";
import { createId } from "#domain/common/ids";
import { saveAvailabilityNote } from "#services/chat/availabilityNote";
import { createNewestMessagesQuery } from "#services/chat/messageQueries";
import { markAsRead } from "#services/chat/readReceipts";
import { submitHelpTicket } from "#services/helpdesk/helpTickets";
import { pickAttachment } from "#services/media/pickAttachment";
import { endSession } from "#services/sessions/sessionWrites";

import { createConnectedUsers } from "../../support/account/accounts.js";
import { startServices } from "../../support/app/appServices.js";
import { createTestDevice } from "../../support/app/testDevice.js";
import {
  buildPdf,
  selectInDocumentPicker,
  writePickedFile,
} from "../../support/chat/attachments.js";
import { readMessageBodies, writeMessages } from "../../support/chat/chat.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { readDocument } from "../../support/firebase/adminFirestore.js";
import { controlDeadlines } from "../../support/firebase/deadlines.js";
import {
  dropRequest,
  matchCommit,
} from "../../support/firebase/requestInterceptor.js";
import { buildRegistration } from "../../support/journal/registrations.js";
import {
  waitForNoteTexts,
  writeSession,
} from "../../support/sessions/sessions.js";

async function startDevice(role) {
  const users = await createConnectedUsers();
  const { account, adapters, userServices, clientServices } =
    await startServices({
      account: users[role],
      device: createTestDevice({ timeouts: { minRetryDelayMs: 20 } }),
    });
  await clientServices?.sync.syncNow();
  const expireDeadlines = controlDeadlines(adapters.timeouts);

  async function timeOutRequest(interceptor) {
    await waitUntil(() => expect(interceptor.count).toBe(1));
    expireDeadlines();
  }

  const services = clientServices ?? userServices;
  return { ...users, ...adapters, account, services, timeOutRequest };
}

function writeLiveSession(device) {
  return writeSession(device, { status: "live" });
}

function typeNote({ services }, sessionId, text) {
  services.noteSync.editNote({
    sessionId,
    noteId: "note",
    text,
    previousText: "",
  });
}

function waitForBodies(connectionId, expectedBodies) {
  return waitUntil(async () =>
    expect(await readMessageBodies(connectionId)).toEqual(expectedBodies),
  );
}

test("writes, listeners and sign-out continue while a commit is unanswered", async () => {
  const device = await startDevice("client");
  const { services, client, therapist, connectionId } = device;
  const sessionId = await writeLiveSession(device);
  const request = dropRequest(matchCommit("gpPhone"));
  await services.profile.update({ gpPhone: "020 123" });
  await waitUntil(() => expect(request.count).toBe(1));
  const registration = buildRegistration({ clientId: client.id });
  const onMessages = jest.fn();

  await writeMessages(connectionId, therapist, ["Incoming"]);
  await services.collections.registrations.save(registration);
  await services.outbox.enqueue({ connectionId, body: "Outgoing" });
  typeNote(device, sessionId, "Sleep");

  await waitForBodies(connectionId, ["Incoming", "Outgoing"]);
  await waitForNoteTexts(sessionId, ["Sleep"]);
  await waitUntil(() =>
    expect(services.collections.registrations.getUnsyncedRecords()).toEqual([]),
  );
  const unsubscribe = createNewestMessagesQuery(
    services,
    connectionId,
  ).subscribe(onMessages, jest.fn());
  await waitUntil(() => expect(onMessages.mock.lastCall[0]).toHaveLength(2));
  unsubscribe();
  await device.account.signOut();
  expect(device.account.store.getState().status).toBe("signedOut");
});

describe("after its deadline, an unanswered commit is retried for", () => {
  test("a message", async () => {
    const { services, connectionId, timeOutRequest } =
      await startDevice("therapist");
    const request = dropRequest(matchCommit("/messages/"));
    await services.outbox.enqueue({ connectionId, body: "One" });
    await services.outbox.enqueue({ connectionId, body: "Two" });

    await timeOutRequest(request);

    await waitForBodies(connectionId, ["One", "Two"]);
  });

  test("an attachment's chunk", async () => {
    const { services, fileSystem, connectionId, timeOutRequest } =
      await startDevice("therapist");
    const request = dropRequest(matchCommit("/chunks/"));
    selectInDocumentPicker(writePickedFile(fileSystem, buildPdf()));
    const { attachment } = await pickAttachment(fileSystem, "files");
    await services.outbox.enqueue({ connectionId, body: "Plan", attachment });

    await timeOutRequest(request);

    await waitForBodies(connectionId, ["Plan"]);
  });

  test("a note", async () => {
    const device = await startDevice("therapist");
    const sessionId = await writeLiveSession(device);
    const request = dropRequest(matchCommit("/notes/"));
    typeNote(device, sessionId, "Sleep");

    await device.timeOutRequest(request);

    await waitForNoteTexts(sessionId, ["Sleep"]);
  });

  test("a profile change", async () => {
    const { services, therapist, timeOutRequest } =
      await startDevice("therapist");
    const request = dropRequest(matchCommit("displayName"));
    await services.profile.update({ displayName: "Noor" });

    await timeOutRequest(request);

    await waitUntil(async () =>
      expect(await readDocument(`users/${therapist.id}`)).toMatchObject({
        displayName: "Noor",
      }),
    );
  });

  test("a read receipt", async () => {
    const { services, connectionId, timeOutRequest } =
      await startDevice("therapist");
    const request = dropRequest(matchCommit("/readReceipts/"));
    const result = markAsRead(services, connectionId, "2020-01-01T00:00:00Z");

    await timeOutRequest(request);

    await expect(result).resolves.toBeUndefined();
  });
});

test("an unanswered End fails as unreachable", async () => {
  const device = await startDevice("therapist");
  const sessionId = await writeLiveSession(device);
  const request = dropRequest(matchCommit("/sessions/"));
  const reason = endSession(device.services, sessionId).catch(getErrorReason);

  await device.timeOutRequest(request);

  expect(await reason).toBe("unreachable");
});

test.each([
  [
    "availability note",
    matchCommit("/therapistProfiles/"),
    ({ services }) => saveAvailabilityNote(services, "Mondays"),
  ],
  [
    "help ticket",
    matchCommit("/helpTickets/"),
    ({ services }) =>
      submitHelpTicket(services, {
        id: createId(),
        subject: "Sync",
        message: "Help",
      }),
  ],
  [
    "Assign",
    ({ url }) => url.endsWith("/assignTask"),
    ({ services }) => services.callFunction("assignTask"),
  ],
])(
  "an unanswered %s fails as unreachable",
  async (_name, isMatch, runAction) => {
    const device = await startDevice("therapist");
    const request = dropRequest(isMatch);
    const reason = runAction(device).catch(getErrorReason);

    await device.timeOutRequest(request);

    expect(await reason).toBe("unreachable");
  },
);
