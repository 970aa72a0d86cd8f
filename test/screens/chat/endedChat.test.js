import { waitFor } from "@testing-library/react-native";

import { createConnectedUsers } from "../../support/accounts.js";
import { markConnectionEnded, writeMessages } from "../../support/chat.js";
import { launchChat, sendText } from "../../support/chatScreen.js";

let client;
let therapist;
let connectionId;

beforeEach(async () => {
  ({ client, therapist, connectionId } = await createConnectedUsers());
});

async function endWithUnsentText(account, otherAccount) {
  await writeMessages(connectionId, otherAccount, ["Earlier message"]);
  const app = await launchChat(account);
  await app.findByText("Earlier message");
  app.setOnline(false);
  await sendText(app, "Unsent message");
  await app.fill("Message", "Unsent draft");
  await markConnectionEnded(connectionId);
  app.setOnline(true);
  await app.findByText(/This connection has ended/);
  await app.findByText("Failed to send");
  return app;
}

test("the client reads the chat and their unsent text, and cannot send", async () => {
  const app = await endWithUnsentText(client, therapist);

  expect(app.getByText("Earlier message")).toBeVisible();
  expect(app.getByText("Unsent message")).toBeVisible();
  expect(app.getByText("Unsent draft")).toBeVisible();
  expect(app.queryByLabelText(/^(Send|Retry)$/)).toBeNull();
});

test("a draft is deleted after a confirmation", async () => {
  const app = await endWithUnsentText(client, therapist);

  await app.press("Delete text");
  await app.press("Delete");

  await waitFor(() => expect(app.queryByText("Unsent draft")).toBeNull());
});

test("the therapist loses the messages, and can still reach their unsent text", async () => {
  const app = await endWithUnsentText(therapist, client);
  await waitFor(() => expect(app.queryByText("Earlier message")).toBeNull());

  await app.press("Back");
  await app.press("Chat with Robin");

  expect(await app.findByText("Unsent message")).toBeVisible();
  expect(app.getByText("Unsent draft")).toBeVisible();
});
