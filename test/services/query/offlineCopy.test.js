import { hashKey } from "@tanstack/react-query";
import { Mutex } from "async-mutex";
import { disableNetwork } from "firebase/firestore";

import { createNewestMessagesQuery } from "#services/chat/messageQueries";

import { createConnectedUsers } from "../../support/account/accounts.js";
import { startServices } from "../../support/app/appServices.js";
import { writeMessages } from "../../support/chat/chat.js";
import { waitUntil } from "../../support/common/waitUntil.js";

const MESSAGES = [{ body: "Hello" }];
let connectionId;
let services;
let chat;

/** Observes the chat. `overrides` replaces parts of its live query. */
function observeChat(overrides) {
  const { userServices } = services;
  const liveQuery = createNewestMessagesQuery(userServices, connectionId);
  const { queryKey } = liveQuery;
  userServices.liveQueries.observeQuery({ ...liveQuery, ...overrides });
  const getResult = () => userServices.queryClient.getQueryData(queryKey);
  return {
    queryHash: hashKey(queryKey),
    getResult,
    waitForResult: (expected) =>
      waitUntil(() => expect(getResult()).toMatchObject(expected)),
  };
}

async function restart() {
  await services.close();
  services = await startServices({ device: services.device });
}

/** The device stays online, as behind a captive portal. */
async function disconnectServer() {
  const { connectivity, firestore } = services.userServices;
  await waitUntil(() => expect(connectivity.isOnline()).toBe(true));
  await disableNetwork(firestore);
}

beforeEach(async () => {
  const users = await createConnectedUsers();
  connectionId = users.connectionId;
  await writeMessages(connectionId, users.client, ["Hello"]);
  services = await startServices({ account: users.client });
  chat = observeChat();
  await chat.waitForResult({ value: MESSAGES });
});

test("an open chat keeps its messages when the server becomes unreachable", async () => {
  const { queryClient } = services.userServices;
  const getUpdateCount = () =>
    queryClient.getQueryCache().get(chat.queryHash).state.dataUpdateCount;
  const updateCount = getUpdateCount();

  await disconnectServer();

  await waitUntil(() => expect(getUpdateCount()).toBeGreaterThan(updateCount));
  expect(chat.getResult().value).toMatchObject(MESSAGES);
});

test("shows the stored chat if the server is found unreachable before it is read", async () => {
  await restart();
  await disconnectServer();
  const readMutex = new Mutex();
  const releaseRead = await readMutex.acquire();
  services.adapters.keyValueStorage.beforeRead = () =>
    readMutex.waitForUnlock();
  chat = observeChat();
  await chat.waitForResult({ errorCode: "unavailable" });

  releaseRead();

  await chat.waitForResult({ value: MESSAGES, errorCode: "unavailable" });
});

test("removes the stored chat when the server denies it", async () => {
  await restart();
  const subscribe = (onValue, onError) =>
    onError({ code: "permission-denied" });
  await observeChat({ subscribe }).waitForResult({
    errorCode: "permission-denied",
  });
  services.adapters.connectivity.setOnline(false);

  await restart();
  chat = observeChat();

  await chat.waitForResult({ errorCode: null });
  expect(chat.getResult().value).toBeUndefined();
});
