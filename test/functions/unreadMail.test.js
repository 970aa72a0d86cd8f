// First, because the functions read the environment at import.
import "./support/environment.js";

import { range } from "es-toolkit";

import { mailUnreadMessage } from "../../functions/src/chat/mailUnreadMessage.js";
import { createEmail } from "../support/account/accounts.js";
import { listMails } from "../support/firebase/mailInbox.js";
import { createChat } from "./support/chat.js";
import {
  expectRefusal,
  firestore,
  functions,
  repeatCall,
} from "./support/functions.js";
import { runWithSmtpDown } from "./support/overrides.js";
import { seedAttempts } from "./support/rateLimits.js";

let chat;

beforeEach(async () => {
  chat = await createChat();
});

function updateClient(changes) {
  return firestore.doc(`users/${chat.client.id}`).update(changes);
}

/** Handles the therapist's message, with `onWait` as the wait for a read receipt. */
function handleMessage(onWait) {
  const connectionRef = firestore.doc(`connections/${chat.connectionId}`);
  const sleep = jest.fn().mockImplementationOnce(onWait);
  return mailUnreadMessage(connectionRef, chat.therapist.id, sleep);
}

async function countClientMails() {
  return (await listMails(chat.client.email)).length;
}

test("mails only the recipient, with no name and no content", async () => {
  await chat.sendMessage(chat.therapist);

  const [{ subject, text }] = await listMails(chat.client.email);
  expect(text).toContain("You have an unread message");
  expect(`${subject} ${text}`).not.toMatch(/Sam|Robin|Hello|therapist/);
  expect(await listMails(chat.therapist.email)).toEqual([]);
});

test("writes in the recipient's language", async () => {
  await updateClient({ "preferences.language": "nl" });

  await chat.sendMessage(chat.therapist);

  const [{ text }] = await listMails(chat.client.email);
  expect(text).toContain("Je hebt een ongelezen bericht");
});

test("mails once while the chat stays unread", async () => {
  await chat.sendMessage(chat.therapist);
  await chat.sendMessage(chat.therapist);

  expect(await countClientMails()).toBe(1);
});

test("mails once for ten events that run at once", async () => {
  const events = await Promise.all(
    range(10).map(() => chat.storeMessage(chat.therapist)),
  );

  await Promise.all(
    events.map((event) => functions.handleNewMessage.run(event)),
  );

  expect(await countClientMails()).toBe(1);
});

test("mails again after the recipient has read the chat", async () => {
  await chat.sendMessage(chat.therapist);
  await chat.readMessages(chat.client);

  await chat.sendMessage(chat.therapist);

  expect(await countClientMails()).toBe(2);
});

test("does not mail a recipient who has the chat open", async () => {
  await chat.storeMessage(chat.therapist);

  await handleMessage(() => chat.readMessages(chat.client));

  expect(await countClientMails()).toBe(0);
});

test("mails a recipient who closes the chat between two messages", async () => {
  const firstEvent = await chat.storeMessage(chat.therapist);

  await handleMessage(async () => {
    await chat.sendMessage(chat.therapist);
    await chat.readMessages(chat.client, firstEvent.data.get("sentAt"));
  });

  expect(await countClientMails()).toBe(1);
});

test("does not mail a recipient who turned it off", async () => {
  await updateClient({ "preferences.isUnreadMailEnabled": false });

  await chat.sendMessage(chat.therapist);

  expect(await countClientMails()).toBe(0);
});

test("does not mail a suspended recipient", async () => {
  await updateClient({ suspendedAt: new Date() });

  await chat.sendMessage(chat.therapist);

  expect(await countClientMails()).toBe(0);
});

test("mails at the next message after it is turned back on", async () => {
  await updateClient({ "preferences.isUnreadMailEnabled": false });
  await chat.sendMessage(chat.therapist);
  await updateClient({ "preferences.isUnreadMailEnabled": true });

  await chat.sendMessage(chat.therapist);

  expect(await countClientMails()).toBe(1);
});

test("mails at the next message after a failed delivery", async () => {
  await updateClient({ email: createEmail("undeliverable") });
  await chat.sendMessage(chat.therapist);
  await updateClient({ email: chat.client.email });

  await chat.sendMessage(chat.therapist);

  expect(await countClientMails()).toBe(1);
});

test("fails the event while SMTP is down, and mails once when it is redelivered", async () => {
  const event = await chat.storeMessage(chat.therapist);
  const deliverEvent = () => functions.handleNewMessage.run(event);
  // The failure must not use up the last attempt of the rate limit.
  await seedAttempts({
    action: "mailUnreadMessage",
    subject: `${chat.connectionId}/${chat.client.id}`,
    attemptCount: 9,
  });
  await expectRefusal(runWithSmtpDown(deliverEvent), "mail-not-sent");

  await repeatCall(2, deliverEvent);

  expect(await countClientMails()).toBe(1);
});
