import { deleteDoc, doc } from "firebase/firestore/lite";

import {
  connectUsers,
  createConnectedUsers,
  createTherapist,
} from "../../support/accounts.js";
import { adminFirestore } from "../../support/adminFirestore.js";
import { readStoredText } from "../../support/appServices.js";
import { waitForIdleChannels } from "../../support/channelRequests.js";
import { writeMessages } from "../../support/chat.js";
import {
  disconnectInSettings,
  endConnection,
  openClientDetail,
  readConnectionStatus,
} from "../../support/connections.js";
import {
  waitForTextRemoval,
  writeRegistrations,
} from "../../support/journal.js";
import { launchApp } from "../../support/launchApp.jsx";
import { waitUntil } from "../../support/waitUntil.js";

const ENDED_NOTICE = /^Robin disconnected on /;

async function launchClientDetail(section) {
  const users = await createConnectedUsers();
  const app = await launchApp({ account: users.therapist });
  await openClientDetail(app, section);
  return { app, ...users };
}

test("the therapist ends the treatment after a confirmation", async () => {
  const { app, connectionId } = await launchClientDetail();
  await app.press("End treatment");

  await app.press("End treatment now");

  expect(await app.findByText("No clients yet")).toBeVisible();
  expect(app.queryByText("No longer connected")).toBeNull();
  expect(await readConnectionStatus(connectionId)).toBe("ended");
});

test("disconnecting offline says that sharing continues", async () => {
  const { client, connectionId } = await createConnectedUsers();
  const app = await launchApp({ account: client });
  await app.openTab("Therapy");
  await app.findByText("Sam Vos");
  app.setOnline(false);

  await disconnectInSettings(app);

  expect(
    await app.findByText(/needs an internet connection.+still shared/),
  ).toBeVisible();
  expect(await readConnectionStatus(connectionId)).toBe("active");
});

test("closes the screens above Client detail, except Crisis", async () => {
  const { app, client, connectionId } = await launchClientDetail();
  await app.press("Chat with Robin");
  await app.press("Need help now?");

  await Promise.all([
    app.findByText("Robin disconnected"),
    endConnection(client, connectionId),
  ]);

  expect(app.queryByText("No clients yet")).toBeNull();
  await app.press("Back");
  expect(await app.findByText("No clients yet")).toBeVisible();
});

test("closes Client detail when the connection's document is deleted", async () => {
  const { app, connectionId } = await launchClientDetail();
  await waitForIdleChannels();

  await Promise.all([
    app.findByText("Robin disconnected"),
    deleteDoc(doc(adminFirestore, "connections", connectionId)),
  ]);

  expect(await app.findByText("No clients yet")).toBeVisible();
});

test("names who disconnected while the app was closed, until it is dismissed", async () => {
  const { app, client, connectionId } = await launchClientDetail();
  await app.close();
  await endConnection(client, connectionId);

  const secondApp = await launchApp({ device: app.device });

  expect(await secondApp.findByText(ENDED_NOTICE)).toBeVisible();
  await secondApp.press("Dismiss");
  await waitForTextRemoval(secondApp, ENDED_NOTICE);
});

test("stores a dismissal, and nothing about the client", async () => {
  const { app, client, therapist, connectionId } =
    await launchClientDetail("Registrations");
  await writeRegistrations(client, [{ text: "Shared entry" }]);
  await app.findByText("Shared entry");
  await endConnection(client, connectionId);

  await app.press("Dismiss");

  await waitUntil(async () =>
    expect(await readStoredText(app, therapist)).toMatch(/DismissedUntil":"/),
  );
  expect(await readStoredText(app, therapist)).not.toMatch(
    new RegExp(
      `Robin|Shared entry|${client.id}|${client.email}|${connectionId}`,
    ),
  );
});

test("a client reads the chat of an earlier treatment beside a new one", async () => {
  const { client, therapist, connectionId } = await createConnectedUsers();
  await writeMessages(connectionId, therapist, ["Take care."]);
  await endConnection(therapist, connectionId);
  await connectUsers(
    client,
    await createTherapist({ displayName: "Noor Ali" }),
  );
  const app = await launchApp({ account: client });
  await app.openTab("Therapy");
  await app.findByLabelText("Chat with Noor Ali");

  await app.press("Chat with Sam Vos");

  expect(await app.findByText("Take care.")).toBeVisible();
  expect(app.queryByLabelText("Send")).toBeNull();
});
