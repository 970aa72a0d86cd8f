import { fireEvent } from "@testing-library/react-native";

import { interceptNextCommit } from "../../services/sync/support/commitInterceptor.js";
import { createConnectedUsers } from "../../support/account/accounts.js";
import { readStoredText } from "../../support/app/appServices.js";
import { readMessageBodies } from "../../support/chat/chat.js";
import {
  launchChat,
  openChat,
  renderChat,
  sendText,
  sendUntilFailed,
} from "../../support/chat/chatScreen.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import {
  dropRequest,
  matchCommit,
} from "../../support/firebase/requestInterceptor.js";

function listUnsentBodies(app) {
  const { collection } = app.getUserServices().outbox;
  return collection.getRecords().map(({ body }) => body);
}

async function launchEmptyChat() {
  const { client, connectionId } = await createConnectedUsers();
  const app = await launchChat(client);
  await app.findByText("No messages yet");
  return { app, client, connectionId };
}

test("queues one message for a double tap", async () => {
  const app = await renderChat();
  await app.fill("Message", "Hello");

  fireEvent.press(app.getByLabelText("Send"));
  fireEvent.press(app.getByLabelText("Send"));

  await waitUntil(() =>
    expect(app.getByLabelText("Message")).toHaveDisplayValue(""),
  );
  // The outbox is FIFO, so a duplicate would precede this message.
  await sendText(app, "Next");
  expect(listUnsentBodies(app).sort()).toEqual(["Hello", "Next"]);
  expect(app.getAllByText("Hello")).toHaveLength(1);
});

test("keeps a draft over a restart", async () => {
  const firstApp = await renderChat();
  await firstApp.fill("Message", "Half a thought");

  const app = await openChat(await firstApp.restart());

  expect(app.getByLabelText("Message")).toHaveDisplayValue("Half a thought");
});

test("sends a failed message after a restart, and leaves the composer's text", async () => {
  const { app: firstApp, connectionId } = await launchEmptyChat();
  firstApp.setOnline(false);
  await sendUntilFailed(firstApp, "Written offline");
  const app = await openChat(await firstApp.restart());
  await app.findByText("Written offline");
  await app.fill("Message", "Half a thought");

  app.setOnline(true);

  await app.findByText("Sent");
  expect(await readMessageBodies(connectionId)).toEqual(["Written offline"]);
  expect(app.getByLabelText("Message")).toHaveDisplayValue("Half a thought");
});

test("shows a failed message as sending again after Retry", async () => {
  const app = await renderChat();
  await sendUntilFailed(app, "Hello");

  await app.press("Retry");

  expect(await app.findByText("Sending")).toBeVisible();
});

test("Remove takes a failed message out of the outbox", async () => {
  const app = await renderChat();
  await sendUntilFailed(app, "Removed");

  await app.press("Remove");
  await app.press("Remove message");

  await app.findByText("Message removed");
  expect(listUnsentBodies(app)).toEqual([]);
});

test("warns before Remove that a message in flight may have arrived", async () => {
  const { app } = await launchEmptyChat();
  const commit = dropRequest(matchCommit("/messages/"));
  await sendUntilFailed(app, "Hello");
  await waitUntil(() => expect(commit.count).toBe(1));

  await app.press("Remove");

  expect(
    await app.findByText(/may already have reached Sam Vos/),
  ).toBeVisible();
});

test("stores and shows one sent message when the response is lost", async () => {
  const { app, client, connectionId } = await launchEmptyChat();
  const heldCommit = interceptNextCommit();
  await sendUntilFailed(app, "Hello");
  await app.press("Retry");

  const commit = await heldCommit;
  await commit.sendRequest();
  commit.dropConnection();

  await app.findByText("Sent");
  await waitUntil(async () =>
    expect(await readStoredText(app, client)).not.toContain("hasCommitStarted"),
  );
  expect(app.getAllByText("Hello")).toHaveLength(1);
  expect(await readMessageBodies(connectionId)).toEqual(["Hello"]);
});
