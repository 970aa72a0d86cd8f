import { fireEvent } from "@testing-library/react-native";
import { delay, zip } from "es-toolkit";
import { setStringAsync } from "expo-clipboard";

import { NotesSection } from "#blocks/sessions/NotesSection";

import { readStoredText } from "../../support/appServices.js";
import { endConnection } from "../../support/connections.js";
import {
  joinAsClient,
  openTherapistRoom,
} from "../../support/sessionActions.js";
import {
  createUsersWithSession,
  endSessionOnServer,
  waitForNoteTexts,
  writeServerNote,
  writeSession,
} from "../../support/sessions.js";
import { waitUntil } from "../../support/waitUntil.js";

// Lets commits and snapshots arrive between keystrokes.
const KEYSTROKE_INTERVAL_MS = 60;

const createLiveSession = () => createUsersWithSession({ status: "live" });

function typeCharacter(input, character) {
  fireEvent.changeText(input, input.props.value + character);
}

test("both type at once: each text is whole, in the input it began in", async () => {
  const clientText = "Mornings are the hardest part of my day.";
  const therapistText = "Try a short walk before you check mail. ";
  const users = await createLiveSession();
  const therapistApp = await openTherapistRoom(users);
  const clientApp = await joinAsClient(users);
  const clientInput = clientApp.getByLabelText("Your note 1");
  const therapistInput = therapistApp.getByLabelText("Your note 1");

  for (const characters of zip([...clientText], [...therapistText])) {
    typeCharacter(clientInput, characters[0]);
    typeCharacter(therapistInput, characters[1]);
    await delay(KEYSTROKE_INTERVAL_MS);
  }

  await therapistApp.findByText(clientText);
  await clientApp.findByText(therapistText);
  expect(clientInput.props.value).toBe(clientText);
  expect(therapistInput.props.value).toBe(therapistText);
});

test("a keystroke and its echo do not render the list of notes", async () => {
  const users = await createLiveSession();
  const { sessionId, client, therapist } = users;
  await writeServerNote(sessionId, { author: client, text: "Slee" });
  const otherNote = { id: "other", author: therapist };
  await writeServerNote(sessionId, { ...otherNote, text: "Walk" });
  const app = await joinAsClient(users);
  await app.findByText("Walk");
  const listProps = app.UNSAFE_getByType(NotesSection).props;

  await app.fill("Your note 1", "Sleep");
  await waitForNoteTexts(sessionId, ["Sleep", "Walk"]);
  await writeServerNote(sessionId, { ...otherNote, text: "Walk daily" });
  await app.findByText("Walk daily");

  expect(app.UNSAFE_getByType(NotesSection).props === listProps).toBe(true);
});

test("Add note starts another note", async () => {
  const users = await createLiveSession();
  const app = await joinAsClient(users);

  await app.fill("Your note 1", "First\nthought");
  await app.press("Add note");
  await app.fill("Your note 2", "Second");

  await waitForNoteTexts(users.sessionId, ["First\nthought", "Second"]);
});

test("a paste of 20,001 characters gets its count, and is not cut", async () => {
  const app = await joinAsClient(await createLiveSession());

  await app.fill("Your note 1", "a".repeat(20_001));

  expect(await app.findByText(/has 20,001 characters/)).toBeVisible();
  expect(app.getByLabelText("Your note 1").props.value).toHaveLength(20_001);
});

test("text typed offline survives a restart, and is sent from outside the room", async () => {
  const users = await createLiveSession();
  let app = await joinAsClient(users);
  app.setOnline(false);
  await app.findByText("Connection lost");
  await app.fill("Your note 1", "On the train");

  app = await app.restart();
  await app.press("Join");
  await app.findByDisplayValue("On the train");
  await app.press("Back");
  app.setOnline(true);

  await waitForNoteTexts(users.sessionId, ["On the train"]);
});

test("words that missed End can be copied after a restart, until deleted", async () => {
  const users = await createLiveSession();
  let app = await joinAsClient(users);
  app.setOnline(false);
  await app.fill("Your note 1", "One more thing");
  await endSessionOnServer(users.sessionId);
  app.setOnline(true);
  await app.findByText("Not saved in the session");

  app = await app.restart();
  await app.press("Copy");
  expect(setStringAsync).toHaveBeenCalledWith("One more thing");
  await app.press("Delete text");
  await app.press("Delete");

  await waitUntil(async () =>
    expect(await readStoredText(app, users.client)).not.toContain(
      "One more thing",
    ),
  );
  expect(app.queryByText("One more thing")).toBeNull();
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

test("ending the connection ends the live session, and removes scheduled ones with their reminders", async () => {
  const users = await createLiveSession();
  const { client, connectionId, sessionId } = users;
  await writeSession(users);
  await writeServerNote(sessionId, { author: client, text: "My words" });
  const therapistApp = await openTherapistRoom(users, "Live now");
  const clientApp = await joinAsClient(users);
  const countReminders = () =>
    Promise.all(
      [clientApp, therapistApp].map(
        async ({ adapters }) => (await adapters.notifier.listPending()).length,
      ),
    );
  await waitUntil(async () => expect(await countReminders()).toEqual([1, 1]));

  await endConnection(client, connectionId);

  await clientApp.findByText(/the notes are read-only/);
  await therapistApp.findByText("This session is no longer available");
  expect(await clientApp.findByText("My words")).toBeVisible();
  expect(therapistApp.queryByText("My words")).toBeNull();
  await waitUntil(async () => expect(await countReminders()).toEqual([0, 0]));
});
