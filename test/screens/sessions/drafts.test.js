import { setStringAsync } from "expo-clipboard";

import { ROUTES } from "#constants/routes";
import { addDays, toDeviceDate } from "#domain/common/calendar";

import { createConnectedUsers } from "../../support/account/accounts.js";
import { readStoredText } from "../../support/app/appServices.js";
import {
  buildConnection,
  buildSession,
  OFFLINE_ACCOUNTS,
} from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { waitUntil } from "../../support/common/waitUntil.js";
import { renderClientDetail } from "../../support/connections/clientDetail.js";
import {
  buildEndedConnection,
  setConnections,
} from "../../support/connections/connections.js";
import {
  joinAsClient,
  openNewSession,
  renderLiveRoom,
  renderRoom,
  setSession,
} from "../../support/sessions/sessionActions.js";
import {
  createUsersWithSession,
  endSessionOnServer,
  waitForNoteTexts,
  writeSession,
} from "../../support/sessions/sessions.js";

async function readDraftSessionId(app, therapist) {
  const [, [{ draft }]] = JSON.parse(
    await readStoredText(app, therapist, "drafts/session/form/new"),
  );
  return draft.values.id;
}

async function renderNewSession() {
  const app = await renderScreen(ROUTES.SESSION_EDITOR, {
    role: "therapist",
    connections: [buildConnection()],
  });
  await app.press("Client");
  await app.press("Robin", "radio");
  await app.fill("Agenda", "Sleep");
  return app;
}

test("a new session that cannot be saved offline survives a restart as a draft", async () => {
  const firstApp = await renderNewSession();
  await firstApp.press("Save");
  await firstApp.findByText(/needs an internet connection/);

  const app = await firstApp.restart();
  await app.openTab("Sessions");
  setConnections(app, [buildConnection()]);
  await app.press("New session");

  expect(await app.findByLabelText("Agenda")).toHaveDisplayValue("Sleep");
  expect(app.getByLabelText("Client")).toHaveTextContent("Robin");
});

test("the agenda of a new session can be copied after its connection has ended", async () => {
  const app = await renderClientDetail();
  await app.press("Sessions with Robin");
  await app.press("New session");
  await app.fill("Agenda", "Sleep");

  setConnections(app, [buildEndedConnection()]);

  await app.findByText("No clients yet");
  await app.openTab("Sessions");
  await app.press("Copy");
  expect(setStringAsync).toHaveBeenCalledWith("Sleep");
});

test("a draft whose save was never confirmed does not replace that session on another day", async () => {
  const users = await createConnectedUsers();
  const app = await openNewSession(users);
  await app.fill("Agenda", "Sleep");
  const id = await waitUntil(() => readDraftSessionId(app, users.therapist));
  await writeSession(users, { id, agenda: "Sleep" });
  await app.press("Back");

  await app.press("New session");
  await app.pickDateTime("Date", addDays(toDeviceDate(new Date()), 7));
  await app.fill("Agenda", "Work");
  await app.press("Save");

  expect(await app.findByText("Work")).toBeVisible();
  expect(app.getByText("Sleep")).toBeVisible();
});

test("a client keeps their typed topic when the session is cancelled", async () => {
  const session = buildSession({ status: "scheduled" });
  const app = await renderRoom(session);
  await app.fill("Your own topic", "My manager");

  setSession(app, {
    ...session,
    status: "ended",
    cancelledAt: session.scheduledAt,
  });

  await app.findByText("Cancelled");
  expect(await app.findByText("My manager")).toBeVisible();
});

test("a note is not called saved while the storage write fails", async () => {
  const app = await renderLiveRoom();
  await app.fill("Your note 1", "On the");
  await app.findByText("Saved on this phone");
  app.adapters.keyValueStorage.beforeWrite = () =>
    Promise.reject(new Error("Disk full"));

  await app.fill("Your note 1", "On the train");

  expect(await app.findByText(/^Not saved on this phone/)).toBeVisible();
});

test("a note that was typed offline survives a restart", async () => {
  const firstApp = await renderLiveRoom();
  await firstApp.fill("Your note 1", "On the train");

  const app = await firstApp.restart();
  await app.press("Join");

  expect(await app.findByDisplayValue("On the train")).toBeVisible();
});

test("a note that was typed offline is sent from outside the room", async () => {
  const users = await createUsersWithSession({ status: "live" });
  const firstApp = await joinAsClient(users);
  firstApp.setOnline(false);
  await firstApp.findByText("Connection lost");
  await firstApp.fill("Your note 1", "On the train");

  const app = await firstApp.restart();
  app.setOnline(true);

  await app.findByText("Join");
  await waitForNoteTexts(users.sessionId, ["On the train"]);
});

test("a note that reaches the server after End is marked as not saved", async () => {
  const users = await createUsersWithSession({ status: "live" });
  const app = await joinAsClient(users);
  app.setOnline(false);
  await app.fill("Your note 1", "One more thing");
  await endSessionOnServer(users.sessionId);

  app.setOnline(true);

  expect(await app.findByText("Not saved in the session")).toBeVisible();
  expect(await readStoredText(app, users.client)).toContain("One more thing");
});

describe("a note that missed End, after a restart", () => {
  let app;

  beforeEach(async () => {
    const firstApp = await renderLiveRoom();
    await firstApp.fill("Your note 1", "One more thing");
    setSession(firstApp, buildSession({ status: "ended" }));
    app = await firstApp.restart();
  });

  test("can be copied", async () => {
    await app.press("Copy");

    expect(setStringAsync).toHaveBeenCalledWith("One more thing");
  });

  test("can be deleted from the storage", async () => {
    await app.press("Delete text");
    await app.press("Delete");

    await waitUntil(async () =>
      expect(await readStoredText(app, OFFLINE_ACCOUNTS.client)).not.toContain(
        "One more thing",
      ),
    );
    expect(app.queryByText("One more thing")).toBeNull();
  });
});
