import { fireEvent } from "@testing-library/react-native";

import { ROUTES } from "#constants/routes";

import { createConnectedUsers } from "../../support/account/accounts.js";
import { setAppState } from "../../support/app/appState.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import { buildConnection } from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import {
  buildBodies,
  buildMessage,
  readMessageBodies,
  writeMessages,
} from "../../support/chat/chat.js";
import {
  launchChat,
  openChat,
  renderChat,
  sendText,
  setMessages,
} from "../../support/chat/chatScreen.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { getInstantDaysAgo } from "../../support/connections/connections.js";
import { readDocument } from "../../support/firebase/adminFirestore.js";
import { interceptRequests } from "../../support/firebase/requestInterceptor.js";
import { waitForTextRemoval } from "../../support/journal/journal.js";
import { lockApp, unlockApp } from "../../support/settings/settings.js";

const HOUR_MS = 3_600_000;

/** Waits for the list's data, oldest first; only some of its rows are mounted. */
function waitForLoadedBodies(app, expectedBodies) {
  return waitUntil(() => {
    const rows = app.getByLabelText("Messages").props.data;
    expect(rows.map(({ message }) => message.body).reverse()).toEqual(
      expectedBodies,
    );
  });
}

function waitForUnreadCount(connectionId, account, expectedCount) {
  return waitUntil(async () => {
    const { unreadCounts } = await readDocument(`connections/${connectionId}`);
    expect(unreadCounts[account.id]).toBe(expectedCount);
  });
}

test("loads forty messages that arrived offline: thirty, then the rest on scroll", async () => {
  const { client, therapist, connectionId } = await createConnectedUsers();
  await writeMessages(connectionId, therapist, ["Message 1"]);
  const app = await launchChat(client);
  await app.findByText("Message 1");
  app.setOnline(false);
  await writeMessages(connectionId, therapist, buildBodies(2, 41));

  app.setOnline(true);
  await waitForLoadedBodies(app, buildBodies(12, 41));
  fireEvent(app.getByLabelText("Messages"), "endReached");

  await waitForLoadedBodies(app, buildBodies(1, 41));
  expect(app.queryByText("Show earlier messages")).toBeNull();
});

test("shows a client their newest messages after a restart offline", async () => {
  const firstApp = await renderChat();
  setMessages(firstApp, [buildMessage({ body: "See you on Monday" })]);

  const app = await openChat(await firstApp.restart());

  expect(await app.findByText("See you on Monday")).toHaveProp("selectable");
});

test("tells an offline client that newer messages are waiting", async () => {
  const app = await renderScreen(ROUTES.HOME, {
    connections: [
      buildConnection({
        lastMessageAt: new Date(),
        unreadCounts: { client: 1 },
      }),
    ],
  });
  setMessages(app, [
    buildMessage({
      senderId: "client",
      body: "When do we meet?",
      sentAt: getInstantDaysAgo(1),
    }),
  ]);

  await app.press("1 unread message");

  await app.findByText("When do we meet?");
  expect(app.getByText(/when you are online again/)).toBeVisible();
});

test("counts a client's unread messages on Home and the tab bar until read", async () => {
  const { client, therapist, connectionId } = await createConnectedUsers();
  await writeMessages(connectionId, therapist, ["One", "Two"]);
  const app = await launchApp({ account: client });
  await app.findByRole("tab", {
    name: "Therapy",
    value: { text: /^2 unread/ },
  });

  await app.press("2 unread messages");
  await app.findByText("New messages");
  await waitForUnreadCount(connectionId, client, 0);
  await app.press("Back");

  await app.findByRole("tab", { name: "Therapy" });
  await waitForTextRemoval(app, /unread message/);
});

test("shows a therapist the unread count and the last message", async () => {
  const { client, therapist, connectionId } = await createConnectedUsers();
  await writeMessages(connectionId, client, ["One", "Two"]);
  const app = await launchApp({ account: therapist });
  const value = { text: /^2 unread/ };

  await app.openTab("Chat");

  expect(await app.findByText("Two")).toBeVisible();
  expect(await app.findByRole("tab", { name: "Chat", value })).toBeVisible();
  expect(app.getByLabelText("Chat with Robin")).toHaveAccessibilityValue(value);
});

test("orders and counts a message from a phone whose clock is an hour slow", async () => {
  const { client, therapist, connectionId } = await createConnectedUsers();
  const app = await launchChat(client);
  await writeMessages(connectionId, therapist, ["Question"]);
  await app.findByText("Question");
  app.adapters.clock.set(new Date(Date.now() - HOUR_MS).toISOString());

  await sendText(app, "Answer");
  await app.findByText("Sent");

  await waitForUnreadCount(connectionId, therapist, 1);
  await waitForLoadedBodies(app, ["Question", "Answer"]);
  expect(await readMessageBodies(connectionId)).toEqual(["Question", "Answer"]);
});

test.each([
  {
    cause: "another screen covers it",
    hideChat: (app) => app.press("Need help now?"),
    showChat: (app) => app.press("Back"),
  },
  {
    cause: "the app is in the background",
    hideChat: () => setAppState("background"),
    showChat: () => setAppState("active"),
  },
  { cause: "the app is locked", hideChat: lockApp, showChat: unlockApp },
])(
  "marks nothing in a chat as read while $cause",
  async ({ hideChat, showChat }) => {
    const { client, therapist, connectionId } = await createConnectedUsers();
    const receiptRequests = interceptRequests(
      ({ body }) => body.includes(`${connectionId}/readReceipts/`),
      (sendRequest) => sendRequest(),
    );
    const app = await launchChat(therapist);
    await hideChat(app);

    await writeMessages(connectionId, client, ["Hello"]);
    await app.findByText("Hello", { includeHiddenElements: true });

    await waitForUnreadCount(connectionId, therapist, 1);
    expect(receiptRequests.count).toBe(0);
    await showChat(app);
    await waitForUnreadCount(connectionId, therapist, 0);
    expect(receiptRequests.count).toBe(1);
  },
);
