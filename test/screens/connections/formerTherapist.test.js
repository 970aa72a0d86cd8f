import { shareAsync } from "expo-sharing";

import { createConnectedUsers } from "../../support/accounts.js";
import { buildPdf } from "../../support/attachments.js";
import {
  attachFile,
  attachPhoto,
  launchChat,
} from "../../support/chatScreen.js";
import { endConnection } from "../../support/connections.js";
import { openTherapistRoom } from "../../support/sessionActions.js";
import { createUsersWithSession } from "../../support/sessions.js";
import { waitUntil } from "../../support/waitUntil.js";

const UNRELATED_URI = "file:///cache/exports/unrelated.json";

async function expectEndingToRemoveFiles(app, { client, connectionId }) {
  const { fileSystem } = app.adapters;
  fileSystem.writeFile(UNRELATED_URI, new Uint8Array(1));
  expect(fileSystem.listUris()).toHaveLength(2);

  await endConnection(client, connectionId);

  await waitUntil(() => expect(fileSystem.listUris()).toEqual([UNRELATED_URI]));
}

test("ending removes a client's picture from the therapist's cache", async () => {
  const users = await createConnectedUsers();
  const clientApp = await launchChat(users.client);
  await attachPhoto(clientApp);
  await clientApp.press("Send");
  await clientApp.findByText("Sent");
  const app = await launchChat(users.therapist);
  await app.findByLabelText("Open picture");

  await expectEndingToRemoveFiles(app, users);
});

test("ending removes a file that the therapist sent from their cache", async () => {
  const users = await createConnectedUsers();
  const app = await launchChat(users.therapist);
  await attachFile(app, buildPdf());
  await app.press("Send");
  await app.findByText("Sent");

  await expectEndingToRemoveFiles(app, users);
});

test("ending removes shared session notes from the therapist's cache", async () => {
  const users = await createUsersWithSession({ status: "ended" });
  const app = await openTherapistRoom(users);
  await app.press("Share notes");
  await waitUntil(() => expect(shareAsync).toHaveBeenCalled());

  await expectEndingToRemoveFiles(app, users);
});
