import { fireEvent } from "@testing-library/react-native";
import { FlatList } from "react-native";

import { interceptNextCommit } from "../../services/sync/support/commitInterceptor.js";
import { createConnectedUsers } from "../../support/accounts.js";
import { readMessageBodies } from "../../support/chat.js";
import {
  captureSendTimeouts,
  launchChat,
  openChat,
  sendText,
} from "../../support/chatScreen.js";
import { addTeardown } from "../../support/teardowns.js";

let client;
let therapist;
let connectionId;

beforeEach(async () => {
  ({ client, therapist, connectionId } = await createConnectedUsers());
});

async function launchEmptyChat() {
  const app = await launchChat(client);
  await app.findByText("No messages yet");
  return app;
}

async function sendUntilFailed(app, text) {
  const fireSendTimeouts = captureSendTimeouts();
  await sendText(app, text);
  await app.findByText("Sending");
  fireSendTimeouts();
  await app.findByText("Failed to send");
}

test("sends one message for a double tap", async () => {
  const app = await launchEmptyChat();
  await app.fill("Message", "Hello");

  fireEvent.press(app.getByLabelText("Send"));
  fireEvent.press(app.getByLabelText("Send"));
  await app.findByText("Sent");

  expect(app.getAllByText("Hello")).toHaveLength(1);
  expect(await readMessageBodies(connectionId)).toEqual(["Hello"]);
  expect(app.getByLabelText("Message")).toHaveDisplayValue("");
});

test("blocks 5,001 characters with the count, and does not cut them", async () => {
  const app = await launchEmptyChat();
  const text = "a".repeat(5001);

  await app.fill("Message", text);

  expect(app.getByText(/has 5,001 characters/)).toBeVisible();
  expect(app.getByLabelText("Send")).toBeDisabled();
  expect(app.getByLabelText("Message")).toHaveDisplayValue(text);
});

test("keeps the text in the composer when the storage write fails", async () => {
  const app = await launchEmptyChat();
  await app.fill("Message", "Hello");
  app.adapters.keyValueStorage.beforeWrite = () =>
    Promise.reject(new Error("Disk full"));

  await app.press("Send");

  expect(await app.findByText(/could not be saved/)).toBeVisible();
  expect(app.getByLabelText("Message")).toHaveDisplayValue("Hello");
});

test("renders no list for a keystroke", async () => {
  const app = await launchEmptyChat();
  app.setOnline(false);
  await sendText(app, "Hello");
  const renderList = jest.spyOn(FlatList.prototype, "render");
  addTeardown(() => renderList.mockRestore());

  fireEvent.changeText(app.getByLabelText("Message"), "A");

  expect(app.getByLabelText("Message")).toHaveDisplayValue("A");
  expect(renderList).not.toHaveBeenCalled();
});

test("keeps an unsent message and a draft over a restart", async () => {
  const firstApp = await launchEmptyChat();
  firstApp.setOnline(false);
  await sendUntilFailed(firstApp, "Written offline");
  await firstApp.fill("Message", "Half a thought");

  const app = await openChat(await firstApp.restart());
  await app.findByText("Written offline");
  app.setOnline(true);

  await app.findByText("Sent");
  expect(await readMessageBodies(connectionId)).toEqual(["Written offline"]);
  expect(app.getByLabelText("Message")).toHaveDisplayValue("Half a thought");
});

test("shows a failed message as sending again after Retry", async () => {
  const app = await launchEmptyChat();
  app.setOnline(false);
  await sendUntilFailed(app, "Hello");

  await app.press("Retry");

  expect(await app.findByText("Sending")).toBeVisible();
});

test("never sends a failed message after Remove", async () => {
  const app = await launchEmptyChat();
  app.setOnline(false);
  await sendUntilFailed(app, "Removed");

  await app.press("Remove");
  await app.press("Remove message");
  await app.findByText("Message removed");
  app.setOnline(true);
  await sendText(app, "Kept");

  await app.findByText("Sent");
  expect(await readMessageBodies(connectionId)).toEqual(["Kept"]);
});

test("warns before Remove that a message in flight may have arrived", async () => {
  const app = await launchEmptyChat();
  const heldCommit = interceptNextCommit();
  await sendUntilFailed(app, "Hello");
  addTeardown((await heldCommit).dropConnection);

  await app.press("Remove");

  expect(
    await app.findByText(/may already have reached Sam Vos/),
  ).toBeVisible();
});

test("shows one sent message on both sides when the reply is lost", async () => {
  const app = await launchEmptyChat();
  const heldCommit = interceptNextCommit();
  await sendUntilFailed(app, "Hello");
  await app.press("Retry");

  const commit = await heldCommit;
  await commit.sendRequest();
  commit.dropConnection();
  const therapistApp = await launchChat(therapist);

  await app.findByText("Read");
  expect(app.getAllByText("Hello")).toHaveLength(1);
  expect(therapistApp.getAllByText("Hello")).toHaveLength(1);
});
