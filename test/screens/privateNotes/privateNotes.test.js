import { ROUTES } from "#constants/routes";

import { readStoredText } from "../../support/app/appServices.js";
import { buildConnection } from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { markConnectionEnded } from "../../support/chat/chat.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { openTherapistRoom } from "../../support/sessions/sessionActions.js";
import { createUsersWithSession } from "../../support/sessions/sessions.js";

test("a note from before Start leaves the disk once saved, and outlasts the connection with its draft", async () => {
  const users = await createUsersWithSession();
  const app = await openTherapistRoom(users);
  await app.fill("New private note", "Ask about Noor");
  await app.press("Save note");
  await app.findByText("Ask about Noor");
  await waitUntil(async () =>
    expect(await readStoredText(app, users.therapist)).not.toContain("Noor"),
  );
  await app.fill("New private note", "Unfinished");

  await markConnectionEnded(users.connectionId);
  await app.press("Back to overview");
  await app.press("Settings");
  await app.press("Notes on former clients");
  await app.press("Robin");

  expect(await app.findByLabelText("Unsaved private note")).toHaveDisplayValue(
    "Unfinished",
  );
  await app.fill("Unsaved private note", "");
  await app.press(/^Edit note/);
  await app.fill(/^Edit note/, "Asked about Noor");
  await app.press("Save note");
  await app.findByText("Asked about Noor");
  await app.press(/^Delete note/);
  await app.press("Delete");
  await waitUntil(() =>
    expect(
      app.queryAllByText("Asked about Noor", { includeHiddenElements: true })
        .length,
    ).toBe(0),
  );
});

test("the Therapy tab says that private notes exist", async () => {
  const app = await renderScreen(ROUTES.THERAPY, {
    connections: [buildConnection()],
  });

  expect(await app.findByText(/can write private notes/)).toBeVisible();
});
