import { range } from "es-toolkit";

import {
  getNoticeRef,
  writeNotice,
} from "../../functions/src/notices/notices.js";
import { listMails } from "../support/firebase/mailInbox.js";
import {
  callFunction,
  expectRefusal,
  firestore,
  functions,
} from "./support/functions.js";
import { captureEvent } from "./support/notices.js";
import { runWithSmtpDown } from "./support/overrides.js";
import { seedConnection } from "./support/seededUsers.js";

let client;
let therapist;
let connectionId;

beforeEach(async () => {
  ({ client, therapist, connectionId } = await seedConnection());
});

/** Returns the event that the notice causes. */
function storeNotice(taskId) {
  const noticeRef = getNoticeRef(firestore, client.id, "task", taskId);
  return captureEvent(noticeRef, () =>
    firestore.runTransaction(async (transaction) =>
      writeNotice(transaction, noticeRef, { kind: "taskAssigned", taskId }),
    ),
  );
}

async function sendNotice(taskId) {
  const event = await storeNotice(taskId);
  await functions.mailNotice.run(event);
  return event.data.after.ref;
}

const countMails = async () => (await listMails(client.email)).length;

test("says neither who nor what", async () => {
  await sendNotice("first");

  const [{ subject, text }] = await listMails(client.email);
  expect(text).toContain("There is an update for you");
  expect(`${subject} ${text}`).not.toMatch(/Sam|Robin|task|therapist/);
});

test("mails once for a notice, its replacement and another one", async () => {
  for (const taskId of ["first", "first", "second"]) {
    await sendNotice(taskId);
  }

  expect(await countMails()).toBe(1);
});

test("mails once for two events that run at once", async () => {
  const events = await Promise.all(range(2).map(storeNotice));

  await Promise.all(events.map((event) => functions.mailNotice.run(event)));

  expect(await countMails()).toBe(1);
});

test("mails once when an ending replaces an unseen notice", async () => {
  await sendNotice("first");
  const event = await captureEvent(
    getNoticeRef(firestore, client.id, "connection", connectionId),
    () => callFunction(therapist, "endConnection", { connectionId }),
  );

  await functions.mailNotice.run(event);

  expect(await countMails()).toBe(1);
});

test("mails again after the recipient has looked", async () => {
  const noticeRef = await sendNotice("first");
  await noticeRef.update({ isSeen: true, isMailed: false });

  await sendNotice("first");

  expect(await countMails()).toBe(2);
});

test("fails the event while SMTP is down, and mails when it is redelivered", async () => {
  const event = await storeNotice("first");
  const deliverEvent = () => functions.mailNotice.run(event);
  await expectRefusal(runWithSmtpDown(deliverEvent), "mail-not-sent");

  await deliverEvent();

  expect(await countMails()).toBe(1);
});

test("mails nobody who turned these mails off", async () => {
  await firestore
    .doc(`users/${client.id}`)
    .update({ "preferences.isUnreadMailEnabled": false });

  await sendNotice("first");

  expect(await countMails()).toBe(0);
});

test("does not mail a suspended therapist, who cannot read the notice", async () => {
  await firestore
    .doc(`users/${therapist.id}`)
    .update({ suspendedAt: new Date() });
  const event = await captureEvent(
    getNoticeRef(firestore, therapist.id, "connection", connectionId),
    () => callFunction(client, "endConnection", { connectionId }),
  );

  await functions.mailNotice.run(event);

  expect(event.data.after.exists).toBe(true);
  expect(await listMails(therapist.email)).toEqual([]);
});
