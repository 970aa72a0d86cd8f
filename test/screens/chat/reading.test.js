import { fireEvent, waitFor } from "@testing-library/react-native";

import { createConnectedUsers } from "../../support/accounts.js";
import { readDocument } from "../../support/adminFirestore.js";
import { setAppState } from "../../support/appState.js";
import {
  buildBodies,
  readMessageBodies,
  writeMessages,
} from "../../support/chat.js";
import { launchChat, openChat, sendText } from "../../support/chatScreen.js";
import { setDeviceClock } from "../../support/deviceClock.js";
import { launchApp } from "../../support/launchApp.jsx";
import { waitForMail } from "../../support/mailInbox.js";
import { lockApp, unlockApp } from "../../support/settings.js";
import { waitUntil } from "../../support/waitUntil.js";

const HOUR_MS = 3_600_000;

let client;
let therapist;
let connectionId;

beforeEach(async () => {
  ({ client, therapist, connectionId } = await createConnectedUsers());
});

/** Waits for the list's data, oldest first; only some of its rows are mounted. */
function waitForLoadedBodies(app, expectedBodies) {
  return waitFor(() => {
    const rows = app.getByLabelText("Messages").props.data;
    expect(rows.map(({ message }) => message.body).reverse()).toEqual(
      expectedBodies,
    );
  });
}

function waitForUnreadCount(account, expectedCount) {
  return waitUntil(async () => {
    const { unreadCounts } = await readDocument(`connections/${connectionId}`);
    expect(unreadCounts[account.id]).toBe(expectedCount);
  });
}

test("loads forty messages that arrived offline: thirty, then the rest on scroll", async () => {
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
  await writeMessages(connectionId, therapist, ["See you on Monday"]);
  const firstApp = await launchChat(client);
  await firstApp.findByText("See you on Monday");
  firstApp.setOnline(false);

  const app = await openChat(await firstApp.restart());

  expect(await app.findByText("See you on Monday")).toHaveProp("selectable");
});

test("tells an offline client that newer messages are waiting", async () => {
  await writeMessages(connectionId, client, ["When do we meet?"]);
  const firstApp = await launchChat(client);
  await firstApp.findByText("When do we meet?");
  const app = await firstApp.restart();
  await writeMessages(connectionId, therapist, ["See you on Monday"]);
  await app.findByText("1 unread message");
  app.setOnline(false);

  await app.press("1 unread message");

  await app.findByText("When do we meet?");
  expect(app.getByText(/when you are online again/)).toBeVisible();
});

test("counts a client's unread messages on Home and the tab bar until read", async () => {
  await writeMessages(connectionId, therapist, ["One", "Two"]);
  const app = await launchApp({ account: client });
  await app.findByRole("tab", {
    name: "Therapy",
    value: { text: /^2 unread/ },
  });

  await app.press("2 unread messages");
  await app.findByText("New messages");
  await waitForUnreadCount(client, 0);
  await app.press("Back");

  await app.findByRole("tab", { name: "Therapy" });
  await waitFor(() => expect(app.queryByText(/unread message/)).toBeNull());
});

test("shows a therapist the unread count and the last message", async () => {
  await writeMessages(connectionId, client, ["One", "Two"]);
  const app = await launchApp({ account: therapist });
  const value = { text: /^2 unread/ };

  await app.openTab("Chat");

  expect(await app.findByText("Two")).toBeVisible();
  expect(await app.findByRole("tab", { name: "Chat", value })).toBeVisible();
  expect(app.getByLabelText("Chat with Robin")).toHaveAccessibilityValue(value);
});

test("orders and counts a message from a phone whose clock is an hour slow", async () => {
  const app = await launchChat(client);
  await writeMessages(connectionId, therapist, ["Question"]);
  await app.findByText("Question");
  setDeviceClock(new Date(Date.now() - HOUR_MS).toISOString());

  await sendText(app, "Answer");
  await app.findByText("Sent");

  await waitForUnreadCount(therapist, 1);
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
    const app = await launchChat(therapist);
    await hideChat(app);

    await writeMessages(connectionId, client, ["Hello"]);
    await app.findByText("Hello", { includeHiddenElements: true });
    // The server mails only about a message that has stayed unread.
    await waitForMail(therapist.email);

    await waitForUnreadCount(therapist, 1);
    await showChat(app);
    await waitForUnreadCount(therapist, 0);
  },
);

test("shows a client the guidance, and the note that the therapist saves", async () => {
  const clientApp = await launchChat(client);
  const therapistApp = await launchApp({ account: therapist });

  await therapistApp.openTab("Chat");
  await therapistApp.press("Your availability");
  await therapistApp.fill("Note for your clients", "Mondays only");
  await therapistApp.press("Save");

  expect(await clientApp.findByText("Mondays only")).toBeVisible();
  expect(
    clientApp.getByText("Chat is not watched live and is not for emergencies."),
  ).toBeVisible();
});

test("keeps an availability note that could not be saved offline", async () => {
  const app = await launchApp({ account: therapist });
  await app.openTab("Chat");
  await app.press("Your availability");
  await app.fill("Note for your clients", "Mondays only");
  app.setOnline(false);

  await app.press("Save");
  await app.findByText(/needs an internet connection/);
  await app.press("Close");
  await app.press("Your availability");

  expect(await app.findByDisplayValue("Mondays only")).toBeVisible();
});
