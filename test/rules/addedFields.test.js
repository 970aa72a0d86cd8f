import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";

import {
  buildAgendaTopic,
  buildBookmark,
  buildNote,
  buildPreferences,
  buildRegistration,
  buildSafetyPlanItem,
  buildTask,
  buildTombstone,
  PAST_DATE,
} from "./support/documents.js";
import {
  client,
  RULES_SOURCE,
  server,
  setUpRulesEnvironment,
} from "./support/environment.js";
import { FIXTURES } from "./support/fixtures.js";
import { pushDocuments, setDocument } from "./support/operations.js";

// Adds `optionalField` to every `optionalKeys` list, as a release adds a field.
setUpRulesEnvironment(
  RULES_SOURCE.replace(
    /\], \[([^\]]*)\]\)/g,
    "], [$1].concat(['optionalField']))",
  ),
);

const THOUGHT_RECORD = {
  evidenceFor: "",
  evidenceAgainst: "",
  balancedThought: "",
  moodAfter: null,
};

function buildSyncedCase(collectionName, buildRecord, name = collectionName) {
  return {
    name,
    path: `users/client/${collectionName}/new`,
    buildDocument: buildRecord,
    writeDocument: (document) =>
      pushDocuments(client, collectionName, [document]),
  };
}

function buildCase(name, path, buildDocument) {
  const writeDocument = (document) => setDocument(client, path, document);
  return { name, path, buildDocument, writeDocument };
}

describe.each([
  buildSyncedCase("registrations", buildRegistration),
  buildSyncedCase(
    "registrations",
    (fields) =>
      buildRegistration({ thoughtRecord: { ...THOUGHT_RECORD, ...fields } }),
    "thoughtRecord",
  ),
  buildSyncedCase("tasks", buildTask),
  buildSyncedCase("bookmarks", buildBookmark),
  buildSyncedCase("safetyPlanItems", buildSafetyPlanItem),
  buildCase("preferences", "users/client", (fields) => ({
    ...FIXTURES["users/client"],
    preferences: { ...buildPreferences(), ...fields },
  })),
  buildCase(
    "readReceipts",
    "connections/active/readReceipts/client",
    (fields) => ({ readAt: PAST_DATE, ...fields }),
  ),
  buildCase("notes", "sessions/live/notes/new", (fields) =>
    buildNote({ createdAt: PAST_DATE, ...fields }),
  ),
  buildCase("agendaTopics", "sessions/live/agendaTopics/new", (fields) =>
    buildAgendaTopic({ createdAt: PAST_DATE, ...fields }),
  ),
])("an unlisted key of $name", ({ path, buildDocument, writeDocument }) => {
  beforeEach(() =>
    setDocument(server, path, buildDocument({ unlistedField: 1 })),
  );

  test("is accepted with its stored value", async () => {
    await assertSucceeds(writeDocument(buildDocument({ unlistedField: 1 })));
  });

  test("is denied with another value", async () => {
    await assertFails(writeDocument(buildDocument({ unlistedField: 2 })));
  });
});

describe.each([
  ["present", { optionalField: 1 }],
  ["absent", {}],
])("an optional key that is %s", (_, fields) => {
  test("is accepted in a synced record", async () => {
    await assertSucceeds(
      pushDocuments(client, "registrations", [buildRegistration(fields)]),
    );
  });

  test("is accepted in the preferences", async () => {
    await assertSucceeds(
      setDocument(client, "users/client", {
        ...FIXTURES["users/client"],
        preferences: { ...buildPreferences(), ...fields },
      }),
    );
  });

  test("is accepted in a note", async () => {
    await assertSucceeds(
      setDocument(client, "sessions/live/notes/new", buildNote(fields)),
    );
  });
});

test("denies a tombstone that retains a stored field", async () => {
  const { id, text } = FIXTURES["users/client/registrations/shared"];

  await assertFails(
    pushDocuments(client, "registrations", [buildTombstone({ id, text })]),
  );
});
