import { assertFails } from "@firebase/rules-unit-testing";
import { serverTimestamp } from "firebase/firestore/lite";

import { buildPrivateNote, PAST_DATE } from "./support/documents.js";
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
import { setDocument, updateDocument } from "./support/operations.js";

setUpRulesEnvironment();

const createNote = (caller, note) =>
  setDocument(caller, `users/${caller.userId}/privateNotes/new`, note);

describe("create", () => {
  testFields({
    document: buildPrivateNote(),
    write: (note) => createNote(therapist, note),
    fields: {
      id: { invalid: ["other"] },
      connectionId: { invalid: ["pending", "ended", "absent"] },
      clientId: { invalid: ["otherClient"] },
      sessionId: { valid: ["scheduled", "ended"], invalid: [1] },
      text: sampleStrings(1, 20_000),
      createdAt: DEVICE_TIMESTAMPS,
    },
  });

  test("denies a client", async () => {
    await assertFails(createNote(client, buildPrivateNote()));
  });

  test("denies a note on a client whose account is being deleted", async () => {
    await updateDocument(server, "users/client", { deletedAt: PAST_DATE });

    await assertFails(createNote(therapist, buildPrivateNote()));
  });
});

describe("update", () => {
  testFieldValues(
    (changes) =>
      updateDocument(therapist, "users/therapist/privateNotes/stored", {
        updatedAt: serverTimestamp(),
        ...changes,
      }),
    {
      text: { valid: ["Edited"], invalid: [""] },
      clientId: { invalid: ["otherClient"] },
    },
  );
});
