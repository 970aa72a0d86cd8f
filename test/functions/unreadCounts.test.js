import { range } from "es-toolkit";

import { createChat } from "./support/chat.js";
import { readData } from "./support/database.js";
import { callFunction, functions } from "./support/functions.js";

let chat;

beforeEach(async () => {
  chat = await createChat();
});

function readConnection() {
  return readData(`connections/${chat.connectionId}`);
}

async function readUnreadCounts() {
  const { unreadCounts } = await readConnection();
  return {
    client: unreadCounts[chat.client.id],
    therapist: unreadCounts[chat.therapist.id],
  };
}

test("counts the other member's messages", async () => {
  await chat.sendMessage(chat.therapist);
  await chat.sendMessage(chat.therapist);
  await chat.sendMessage(chat.client);

  expect(await readUnreadCounts()).toEqual({ client: 2, therapist: 1 });
});

test("a read receipt clears only the reader's count", async () => {
  await chat.sendMessage(chat.client);
  await chat.sendMessage(chat.therapist);

  await chat.readMessages(chat.client);

  expect(await readUnreadCounts()).toEqual({ client: 0, therapist: 1 });
});

test("repeated and reordered events give the same result", async () => {
  const firstEvent = await chat.storeMessage(chat.therapist);
  const secondEvent = await chat.storeMessage(chat.therapist);

  for (const event of [secondEvent, firstEvent, firstEvent]) {
    await functions.handleNewMessage.run(event);
  }

  expect((await readUnreadCounts()).client).toBe(2);
  expect((await readConnection()).lastMessageAt).toEqual(
    secondEvent.data.get("sentAt"),
  );
});

test("counts forty messages that arrive at once", async () => {
  await Promise.all(range(40).map(() => chat.sendMessage(chat.therapist)));

  expect((await readUnreadCounts()).client).toBe(40);
});

test("a late event gives a former therapist no count", async () => {
  const event = await chat.storeMessage(chat.client);
  await callFunction(chat.client, "endConnection", {
    connectionId: chat.connectionId,
  });

  await functions.handleNewMessage.run(event);

  expect((await readConnection()).unreadCounts).toEqual({
    [chat.client.id]: 0,
  });
});

test("the client's count outlasts the connection, until they have read", async () => {
  await chat.sendMessage(chat.therapist);
  await callFunction(chat.therapist, "endConnection", {
    connectionId: chat.connectionId,
  });
  expect(await readUnreadCounts()).toEqual({ client: 1 });

  await chat.readMessages(chat.client);

  expect(await readUnreadCounts()).toEqual({ client: 0 });
});
