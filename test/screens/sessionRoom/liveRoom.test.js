import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import { fireEvent } from "@testing-library/react-native";
import { chunk, zip } from "es-toolkit";

import { NotesSection } from "#blocks/sessionNotes/NotesSection";
import { ROUTES } from "#constants/routes";
import { selectNoteDrafts } from "#services/sessions/sessionDrafts";
import { createNotesQuery } from "#services/sessions/sessionQueries";

import { createConnectedUsers } from "../../support/account/accounts.js";
import { readStoredText } from "../../support/app/appServices.js";
import {
  buildConnection,
  buildSession,
  OFFLINE_ACCOUNTS,
} from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { waitUntil } from "../../support/common/waitUntil.js";
import {
  endConnection,
  showScreensAsOnline,
} from "../../support/connections/connections.js";
import {
  joinAsClient,
  openTherapistRoom,
  renderLiveRoom,
  renderRoom,
  setSession,
} from "../../support/sessions/sessionActions.js";
import {
  createUsersWithSession,
  writeServerNote,
  writeSessions,
} from "../../support/sessions/sessions.js";

const KEYSTROKES_PER_ROUND_TRIP = 8;

const createLiveSession = () => createUsersWithSession({ status: "live" });

function typeCharacter(input, character) {
  fireEvent.changeText(input, input.props.value + character);
}

test("both type at once: each text is whole, in the input it began in", async () => {
  const clientText = "Mornings are bad";
  const therapistText = "Try a long walk ";
  const users = await createLiveSession();
  const therapistApp = await openTherapistRoom(users);
  const clientApp = await joinAsClient(users);
  const clientInput = clientApp.getByLabelText("Your note 1");
  const therapistInput = therapistApp.getByLabelText("Your note 1");

  const keystrokes = zip([...clientText], [...therapistText]);
  for (const group of chunk(keystrokes, KEYSTROKES_PER_ROUND_TRIP)) {
    for (const [clientCharacter, therapistCharacter] of group) {
      typeCharacter(clientInput, clientCharacter);
      typeCharacter(therapistInput, therapistCharacter);
      // Lets commits and snapshots arrive between keystrokes.
      await yieldToEventLoop();
    }
    await therapistApp.findByText(clientInput.props.value);
  }

  await therapistApp.findByText(clientText);
  await clientApp.findByText(therapistText);
  expect(clientInput.props.value).toBe(clientText);
  expect(therapistInput.props.value).toBe(therapistText);
});

// Without a server, whose triggers can update the connection at any moment.
test("a keystroke and its echo do not render the list of notes", async () => {
  const { client, therapist } = OFFLINE_ACCOUNTS;
  const buildNotes = (ownText, otherText) => [
    { id: "own", authorId: client.id, text: ownText },
    { id: "other", authorId: therapist.id, text: otherText },
  ];
  const session = buildSession();
  const app = await renderRoom(session, { notes: buildNotes("Slee", "Walk") });
  await app.findByText("Walk");
  const listProps = app.UNSAFE_getByType(NotesSection).props;

  await app.fill("Your note 1", "Sleep");
  app.setQueryValue(
    (services) => createNotesQuery(services, session.id),
    buildNotes("Sleep", "Walk daily"),
  );
  await app.findByText("Walk daily");

  expect(app.UNSAFE_getByType(NotesSection).props === listProps).toBe(true);
});

test("Add note starts another note", async () => {
  const app = await renderLiveRoom();

  await app.fill("Your note 1", "First\nthought");
  await app.press("Add note");
  await app.fill("Your note 2", "Second");

  const { drafts } = app.getUserServices();
  expect(selectNoteDrafts(drafts.store.getState())).toMatchObject([
    { text: "First\nthought" },
    { text: "Second" },
  ]);
});

test.each([true, false])(
  "offers no blank note until the user's own notes have loaded; online: %s",
  async (isOnline) => {
    const session = buildSession();
    const app = await renderScreen(ROUTES.MAIN, {
      connections: [buildConnection()],
      sessions: [session],
    });
    if (isOnline) {
      await showScreensAsOnline(app);
    }
    setSession(app, session);
    await app.navigate(ROUTES.SESSION_ROOM, { sessionId: session.id });
    await app.findByText("Add note");
    expect(app.queryByLabelText("Your note 1")).toBeNull();

    app.setQueryValue(
      (services) => createNotesQuery(services, session.id),
      [{ id: "note", authorId: OFFLINE_ACCOUNTS.client.id, text: "Sleep" }],
    );

    expect(await app.findByLabelText("Your note 1")).toHaveDisplayValue(
      "Sleep",
    );
    expect(app.queryByLabelText("Your note 2")).toBeNull();
  },
);

test("a paste of 20,001 characters gets its count, and is not truncated", async () => {
  const app = await renderLiveRoom();

  await app.fill("Your note 1", "a".repeat(20_001));

  expect(await app.findByText(/has 20,001 characters/)).toBeVisible();
  expect(app.getByLabelText("Your note 1").props.value).toHaveLength(20_001);
});

test("a therapist's disk holds only their own unsent words", async () => {
  const users = await createLiveSession();
  await writeServerNote(users.sessionId, {
    author: users.client,
    text: "My secret",
  });
  const app = await openTherapistRoom(users);
  await app.findByText("My secret");

  app.setOnline(false);
  await app.fill("Your note 1", "Unsent remark");

  await waitUntil(async () =>
    expect(await readStoredText(app, users.therapist)).toContain(
      "Unsent remark",
    ),
  );
  expect(await readStoredText(app, users.therapist)).not.toMatch(
    /My secret|Robin/,
  );
});

describe("when the connection ends", () => {
  function waitForReminderCount({ adapters }, expectedCount) {
    return waitUntil(async () =>
      expect(await adapters.notifier.listPending()).toHaveLength(expectedCount),
    );
  }

  /** Ends the connection during a live session, and waits until a later one's reminder is gone. */
  async function endConnectionInRoom(launchRoom) {
    const users = await createConnectedUsers();
    const [sessionId] = await writeSessions(users, [
      { status: "live" },
      { status: "scheduled" },
    ]);
    await writeServerNote(sessionId, {
      author: users.client,
      text: "My words",
    });
    const app = await launchRoom(users);
    await waitForReminderCount(app, 1);
    await endConnection(users.client, users.connectionId);
    await waitForReminderCount(app, 0);
    return app;
  }

  test("the client keeps the notes as read-only, and no reminder", async () => {
    const app = await endConnectionInRoom(joinAsClient);

    await app.findByText(/the notes are read-only/);
    expect(await app.findByText("My words")).toBeVisible();
  });

  test("the therapist keeps neither the notes nor a reminder", async () => {
    const app = await endConnectionInRoom(async (users) => {
      const therapistApp = await openTherapistRoom(users, "Live now");
      await therapistApp.findByText("My words");
      return therapistApp;
    });

    await app.findByText("This session is no longer available");
    expect(app.queryByText("My words")).toBeNull();
  });
});
