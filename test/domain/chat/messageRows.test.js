import { toInstant } from "#domain/common/calendar";
import { buildMessageRows } from "#domain/chat/messageRows";

const DATE = "2027-02-10";

function buildMessage(senderId, time, date = DATE) {
  return { senderId, sentAt: toInstant(date, time) };
}

/** Returns `field` of each row. `messages` and the result are oldest first. */
function getRowValues(field, messages, context) {
  return buildMessageRows([...messages].reverse(), {
    userId: "own",
    ...context,
  })
    .map((row) => row[field])
    .reverse();
}

test("marks own messages as read up to the recipient's receipt", () => {
  const messages = [
    buildMessage("other", "09:00"),
    buildMessage("own", "09:01"),
    buildMessage("own", "09:02"),
  ];
  const context = { recipientReadAt: messages[1].sentAt };

  expect(getRowValues("state", messages, context)).toEqual([
    "received",
    "read",
    "sent",
  ]);
});

test("never marks an unsent message as read, whatever the device's clock says", () => {
  const messages = [{ ...buildMessage("own", "08:00"), state: "sending" }];
  const context = { recipientReadAt: toInstant(DATE, "09:00") };

  expect(getRowValues("state", messages, context)).toEqual(["sending"]);
});

test("starts a day at midnight in the device's time zone", () => {
  const messages = [
    buildMessage("own", "00:00"),
    buildMessage("own", "23:59"),
    buildMessage("own", "00:00", "2027-02-11"),
  ];

  expect(getRowValues("isFirstOfDay", messages)).toEqual([true, false, true]);
});

test("gives one sender's messages of the same minute one footer", () => {
  const messages = [
    buildMessage("own", "09:00"),
    buildMessage("own", "09:00"),
    buildMessage("other", "09:00"),
    buildMessage("other", "09:01"),
  ];

  expect(getRowValues("hasFooter", messages)).toEqual([
    false,
    true,
    true,
    true,
  ]);
});

test("gives each failed message its own footer", () => {
  const message = { ...buildMessage("own", "09:00"), state: "failed" };

  expect(getRowValues("hasFooter", [message, message])).toEqual([true, true]);
});

test("marks the first message that was unread when the chat was opened", () => {
  const messages = ["09:00", "09:01", "09:02", "09:03"].map((time) =>
    buildMessage("other", time),
  );
  const context = { unreadCount: 2, lastMessageAt: messages[2].sentAt };

  expect(getRowValues("isFirstUnread", messages, context)).toEqual([
    false,
    true,
    false,
    false,
  ]);
});
