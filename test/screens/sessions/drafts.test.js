import { setStringAsync } from "expo-clipboard";

import { addDays, toDeviceDate } from "#domain/calendar";

import { createConnectedUsers } from "../../support/accounts.js";
import { readStoredText } from "../../support/appServices.js";
import { markConnectionEnded } from "../../support/chat.js";
import { launchApp } from "../../support/launchApp.jsx";
import {
  cancelSession,
  openNewSession,
  openNextSession,
  openTherapistRoom,
} from "../../support/sessionActions.js";
import {
  createUsersWithSession,
  writeSession,
} from "../../support/sessions.js";
import { waitUntil } from "../../support/waitUntil.js";

async function readDraftSessionId(app, therapist) {
  const [, [drafts]] = JSON.parse(
    await readStoredText(app, therapist, "drafts"),
  );
  return Object.values(drafts)[0].values.id;
}

test("creating offline says so, and the input survives a restart as a draft", async () => {
  let app = await openNewSession(await createConnectedUsers());
  await app.fill("Agenda", "Sleep");
  app.setOnline(false);
  await app.press("Save");
  await app.findByText(/needs an internet connection/);

  app.setOnline(true);
  app = await app.restart();
  await app.openTab("Sessions");
  await app.press("Schedule a session");

  expect(await app.findByLabelText("Agenda")).toHaveDisplayValue("Sleep");
  expect(app.getByLabelText("Client")).toHaveTextContent("Robin");
});

test("the agenda of a new session can be copied after its connection has ended", async () => {
  const { therapist, connectionId } = await createConnectedUsers();
  const app = await launchApp({ account: therapist });
  await app.press(/Robin/);
  await app.press("Sessions with Robin");
  await app.press("New session");
  await app.fill("Agenda", "Sleep");

  await markConnectionEnded(connectionId);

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
  const users = await createUsersWithSession();
  const app = await openNextSession(users);
  await app.fill("Your own topic", "My manager");

  await cancelSession(await openTherapistRoom(users));

  await app.press("Back to overview");
  expect(await app.findByText("My manager")).toBeVisible();
});
