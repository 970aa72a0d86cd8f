import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { serverTimestamp } from "firebase/firestore/lite";

import {
  buildAgendaTopic,
  buildNote,
  FUTURE_DATE,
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
  testFieldValues,
} from "./support/fieldTests.js";
import {
  getDocument,
  setDocument,
  updateDocument,
} from "./support/operations.js";

setUpRulesEnvironment();

describe.each([
  {
    name: "notes",
    document: buildNote(),
    editableFields: {
      text: sampleStrings(0, 20_000),
      updatedAt: DEVICE_TIMESTAMPS,
    },
    edit: { text: "Edited", updatedAt: serverTimestamp() },
  },
  {
    name: "agendaTopics",
    document: buildAgendaTopic(),
    editableFields: { text: sampleStrings(1, 500) },
    edit: { text: "Edited" },
  },
])("$name", ({ name, document, editableFields, edit }) => {
  const newPath = `sessions/live/${name}/new`;
  const storedPath = `sessions/live/${name}/stored`;

  describe("create", () => {
    testFields({
      document,
      write: (data) => setDocument(client, newPath, data),
      fields: {
        ...editableFields,
        id: { invalid: ["other"] },
        authorId: { invalid: ["therapist"] },
        createdAt: DEVICE_TIMESTAMPS,
      },
    });
  });

  describe("update", () => {
    testFieldValues(
      (changes) => updateDocument(client, storedPath, { ...edit, ...changes }),
      {
        ...editableFields,
        authorId: { invalid: ["therapist"] },
        createdAt: { invalid: [FUTURE_DATE] },
      },
    );

    test("denies the other member who claims authorId", async () => {
      await assertFails(
        updateDocument(therapist, storedPath, {
          ...edit,
          authorId: "therapist",
        }),
      );
    });
  });

  test("lets a member check that an id is unused", async () => {
    await assertSucceeds(getDocument(client, newPath));
  });

  describe("in a live session whose connection has ended", () => {
    beforeEach(() =>
      updateDocument(server, "connections/active", { status: "ended" }),
    );

    test("denies the client a write", async () => {
      await assertFails(setDocument(client, newPath, document));
    });

    test("denies the therapist a read", async () => {
      await assertFails(getDocument(therapist, storedPath));
    });
  });
});

describe("a topic without text", () => {
  testFieldValues(
    (changes) =>
      setDocument(
        client,
        "sessions/live/agendaTopics/new",
        buildAgendaTopic({ text: "", ...changes }),
      ),
    { registrationId: { valid: ["shared"], invalid: [null, 1] } },
  );
});
