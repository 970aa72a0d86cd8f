import { randomUUID } from "node:crypto";

import { deleteDoc, doc } from "firebase/firestore/lite";

import { createClient, createConnectedUsers } from "../../support/accounts.js";
import {
  adminFirestore,
  readCollection,
  readDocument,
  updateDocument,
  writeDocument,
} from "../../support/adminFirestore.js";
import { listMails } from "../../support/mailInbox.js";
import { waitUntil } from "../../support/waitUntil.js";

function waitForConnection(connectionId, expected) {
  return waitUntil(async () =>
    expect(await readDocument(`connections/${connectionId}`)).toMatchObject(
      expected,
    ),
  );
}

test("a message raises the unread count, and a read receipt clears it", async () => {
  const { client, therapist, connectionId } = await createConnectedUsers();
  const sentAt = new Date();

  await writeDocument(`connections/${connectionId}/messages/first`, {
    senderId: therapist.id,
    sentAt,
  });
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

test("a deleted session loses its agenda topics", async () => {
  const sessionPath = `sessions/${randomUUID()}`;
  await writeDocument(sessionPath, { status: "scheduled" });
  await writeDocument(`${sessionPath}/agendaTopics/first`, { text: "Sleep" });

  await deleteDoc(doc(adminFirestore, sessionPath));

  await waitUntil(async () =>
    expect(await readCollection(`${sessionPath}/agendaTopics`)).toEqual([]),
  );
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
