import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { serverTimestamp } from "firebase/firestore/lite";

import {
  buildMessage,
  FUTURE_DATE,
  INSTANT,
  PAST_DATE,
} from "./support/documents.js";
import {
  client,
  server,
  setUpRulesEnvironment,
  therapist,
} from "./support/environment.js";
import {
  DEVICE_TIMESTAMPS,
  sampleStrings,
  testFields,
} from "./support/fieldTests.js";
import {
  deleteDocument,
  getDocument,
  setDocument,
} from "./support/operations.js";

const MESSAGE_PATH = "connections/active/messages/new";

setUpRulesEnvironment();

describe("a message", () => {
  testFields({
    document: buildMessage(),
    write: (message) => setDocument(client, MESSAGE_PATH, message),
    fields: {
      id: { invalid: ["other"] },
      connectionId: { invalid: ["ended"] },
      senderId: { invalid: ["therapist"] },
      body: sampleStrings(1, 5000),
      attachmentId: { valid: ["sent"], invalid: ["absent", "", 1] },
      reference: {
        valid: [
          { type: "registration", id: "a" },
          { type: "attempt", id: "a", occurrenceId: "b" },
        ],
        invalid: [
          { type: "other", id: "a" },
          { type: "article" },
          { type: "attempt", id: "a" },
          { type: "registration", id: "a", text: "A copy" },
        ],
      },
      sentAt: DEVICE_TIMESTAMPS,
    },
  });

  test("denies a message with neither body nor attachmentId", async () => {
    await assertFails(
      setDocument(client, MESSAGE_PATH, buildMessage({ body: null })),
    );
  });

  test("accepts a message with only an article", async () => {
    const reference = { type: "article", id: "sleep" };

    await assertSucceeds(
      setDocument(
        client,
        MESSAGE_PATH,
        buildMessage({ body: null, reference }),
      ),
    );
  });

  test("lets a member check that an id is unused", async () => {
    await assertSucceeds(getDocument(client, MESSAGE_PATH));
  });
});

describe("a message with only an attachment", () => {
  const sendAttachment = (caller) =>
    setDocument(
      caller,
      MESSAGE_PATH,
      buildMessage({
        senderId: caller.userId,
        body: null,
        attachmentId: "sent",
      }),
    );

  test("accepts the sender's complete upload", async () => {
    await assertSucceeds(sendAttachment(client));
  });

  test("denies the other member's upload", async () => {
    await assertFails(sendAttachment(therapist));
  });

  test("denies an upload without its last chunk", async () => {
    await deleteDocument(
      server,
      "connections/active/attachments/sent/chunks/1",
    );

    await assertFails(sendAttachment(client));
  });
});

describe("a read receipt", () => {
  const writeReceipt = (receipt) =>
    setDocument(
      therapist,
      "connections/active/readReceipts/therapist",
      receipt,
    );

  testFields({
    document: { readAt: serverTimestamp() },
    write: writeReceipt,
    fields: {
      readAt: { valid: [PAST_DATE], invalid: [FUTURE_DATE, INSTANT, 0, null] },
    },
  });
});
