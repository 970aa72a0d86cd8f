import { readStoredText } from "../../support/appServices.js";
import { launchApp } from "../../support/launchApp.jsx";
import {
  joinAsClient,
  openClientSessions,
} from "../../support/sessionActions.js";
import {
  createUsersWithSession,
  endSessionOnServer,
  writeServerNote,
} from "../../support/sessions.js";
import { waitUntil } from "../../support/waitUntil.js";

/** Waits until the device has stored the end of the session, which it does last. */
async function openEndedRoomOffline(app, { client, sessionId }) {
  await waitUntil(async () =>
    expect(await readStoredText(app, client, `${sessionId}"]`)).toContain(
      '"status":"ended"',
    ),
  );
  app.setOnline(false);
  const restartedApp = await app.restart();
  await openClientSessions(restartedApp);
  await restartedApp.press(/, Ended$/);
  return restartedApp;
}

test("a note is not called saved while the storage write fails", async () => {
  const app = await joinAsClient(
    await createUsersWithSession({ status: "live" }),
  );
  app.setOnline(false);
  await app.fill("Your note 1", "On the");
  await app.findByText("Saved on this phone");
  app.adapters.keyValueStorage.beforeWrite = () =>
    Promise.reject(new Error("Disk full"));

  await app.fill("Your note 1", "On the train");

  expect(await app.findByText(/^Not saved on this phone/)).toBeVisible();
});

test("a client reads an ended session that they never opened", async () => {
  const users = await createUsersWithSession({
    status: "ended",
    agenda: "Sleep",
  });
  const note = { author: users.therapist, text: "Walk daily" };
  await writeServerNote(users.sessionId, note);
  const firstApp = await launchApp({ account: users.client });

  const app = await openEndedRoomOffline(firstApp, users);

  expect(await app.findByText("Walk daily")).toBeVisible();
  expect(app.getByText("Sleep")).toBeVisible();
});

test("a client reads words that were added after they left the room", async () => {
  const users = await createUsersWithSession({ status: "live" });
  const firstApp = await joinAsClient(users);
  await firstApp.press("Back");
  const note = { author: users.therapist, text: "Walk daily" };
  await writeServerNote(users.sessionId, note);
  await endSessionOnServer(users.sessionId);

  const app = await openEndedRoomOffline(firstApp, users);

  expect(await app.findByText("Walk daily")).toBeVisible();
});
