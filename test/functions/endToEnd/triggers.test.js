import { randomUUID } from "node:crypto";

import { HOUR_MS } from "../../../functions/src/config/durations.js";
import {
  createClient,
  createConnectedUsers,
} from "../../support/account/accounts.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import {
  readDocument,
  updateDocument,
  writeDocument,
} from "../../support/firebase/adminFirestore.js";
import { listMails, waitForMail } from "../../support/firebase/mailInbox.js";
import { writeSession } from "../../support/sessions/sessions.js";

function waitForConnection(connectionId, expected) {
  return waitUntil(async () =>
    expect(await readDocument(`connections/${connectionId}`)).toMatchObject(
      expected,
    ),
  );
}

async function createUnreadMessage() {
  const { client, therapist, connectionId } = await createConnectedUsers();
  // Dated back, so that the trigger does not wait for a read receipt.
  const sentAt = new Date(Date.now() - HOUR_MS);

  await writeDocument(`connections/${connectionId}/messages/first`, {
    senderId: therapist.id,
    sentAt,
  });
  return { client, connectionId, sentAt };
}

test("a message increments the unread count", async () => {
  const { client, connectionId } = await createUnreadMessage();

  await waitForConnection(connectionId, { unreadCounts: { [client.id]: 1 } });
});

test("a read receipt clears the unread count", async () => {
  const { client, connectionId, sentAt } = await createUnreadMessage();
  await waitForConnection(connectionId, { unreadCounts: { [client.id]: 1 } });

  await writeDocument(`connections/${connectionId}/readReceipts/${client.id}`, {
    readAt: sentAt,
  });
  await waitForConnection(connectionId, { unreadCounts: { [client.id]: 0 } });
});

test("a new display name reaches the connection", async () => {
  const { client, connectionId } = await createConnectedUsers();

  await updateDocument(`users/${client.id}`, { displayName: "Alex" });

  await waitForConnection(connectionId, { clientName: "Alex" });
});

test("a booked session is announced by mail", async () => {
  const users = await createConnectedUsers();
  const { client } = users;
  await updateDocument(`users/${client.id}`, {
    "preferences.isUnreadMailEnabled": true,
  });
  await writeSession(users);

  const { text } = await waitForMail(client.email);

  expect(text).toContain("There is an update for you");
});

test("a new help ticket is mailed to the helpdesk", async () => {
  const client = await createClient();
  const id = randomUUID();

  await writeDocument(`helpTickets/${id}`, {
    id,
    userId: client.id,
    subject: "Export",
    message: "Where is it?",
  });

  await waitUntil(async () => {
    const mails = await listMails("helpdesk@example.org");
    expect(mails.map(({ subject }) => subject)).toContain(
      `Tidenote help ticket ${id}`,
    );
  });
});
