import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { range } from "es-toolkit";

import {
  buildBookmark,
  buildRegistration,
  buildSafetyPlanItem,
  buildTask,
  buildTombstone,
  INSTANT,
  STORED_REVISION,
} from "./support/documents.js";
import {
  client,
  server,
  setUpRulesEnvironment,
} from "./support/environment.js";
import {
  sampleIntegers,
  sampleLists,
  sampleStrings,
  testFields,
  testFieldValues,
} from "./support/fieldTests.js";
import {
  deleteDocument,
  pushDocuments,
  setDocument,
  setDocuments,
} from "./support/operations.js";

const COUNTER_PATH = "users/client/syncCounters/registrations";
const DOCUMENT_PATH = "users/client/registrations/new";
const NEXT_REVISION = STORED_REVISION + 1;
const LARGE_PUSH_SIZE = 100;

// `buildDocument` fills the optional fields, which cost the most expressions.
const SYNCED_COLLECTIONS = [
  {
    name: "registrations",
    buildDocument: (overrides) =>
      buildRegistration({
        text: "",
        situation: "At work",
        conflictOfId: "shared",
        thoughtRecord: {
          evidenceFor: "",
          evidenceAgainst: "",
          balancedThought: "",
          moodAfter: 5,
        },
        ...overrides,
      }),
  },
  {
    name: "tasks",
    retainedFields: { assignedBy: null, seriesId: "new" },
    buildDocument: (overrides) =>
      buildTask({
        assignedBy: "therapist",
        seriesId: "assigned",
        dueTime: "08:00",
        repeat: "daily",
        status: "done",
        completedAt: INSTANT,
        kind: "safetyPlan",
        instructions: "Read it aloud",
        resourceId: "resource",
        weekdays: [1],
        endDate: "2027-12-31",
        pastSchedules: [],
        assignment: null,
        isHidden: true,
        removedBy: "client",
        removedAt: INSTANT,
        conflictOfId: "assigned",
        ...overrides,
      }),
  },
  { name: "bookmarks", buildDocument: buildBookmark },
  {
    name: "safetyPlanItems",
    buildDocument: (overrides) =>
      buildSafetyPlanItem({
        phone: "0100",
        sharedWithTherapistId: "therapist",
        ...overrides,
      }),
  },
];

setUpRulesEnvironment();

describe.each(SYNCED_COLLECTIONS)(
  "$name",
  ({ name, buildDocument, retainedFields }) => {
    const push = (...documents) => pushDocuments(client, name, documents);
    const buildRevision = (revision) =>
      buildDocument({ id: `assigned_${revision}`, revision });

    test(`accepts a push of ${LARGE_PUSH_SIZE} documents`, async () => {
      const revisions = range(NEXT_REVISION, NEXT_REVISION + LARGE_PUSH_SIZE);

      await assertSucceeds(push(...revisions.map(buildRevision)));
    });

    test("denies a revision that the counter has already issued", async () => {
      await assertFails(push(buildRevision(STORED_REVISION)));
    });

    test("denies a revision above the raised counter", async () => {
      await assertFails(push(buildRevision(NEXT_REVISION + 1)));
    });

    test("accepts a tombstone", async () => {
      await assertSucceeds(push(buildTombstone(retainedFields)));
    });

    test("denies a tombstone that keeps its content", async () => {
      await assertFails(
        push({ ...buildRevision(NEXT_REVISION), isDeleted: true }),
      );
    });

    test("denies a record without content", async () => {
      await assertFails(
        push(buildTombstone({ ...retainedFields, isDeleted: false })),
      );
    });
  },
);

describe("the sync fields", () => {
  testFieldValues(
    (overrides) =>
      pushDocuments(client, "registrations", [buildRegistration(overrides)]),
    {
      id: { valid: ["x".repeat(128)], invalid: ["x".repeat(129)] },
      revision: { invalid: [String(NEXT_REVISION)] },
      deviceId: sampleStrings(1, 64),
      saveIds: sampleLists("save", 1, 20),
      isDeleted: { invalid: [null] },
    },
  );

  test("denies an id that differs from the document's", async () => {
    await assertFails(
      setDocuments(client, {
        [DOCUMENT_PATH]: buildRegistration({ id: "other" }),
        [COUNTER_PATH]: { revision: NEXT_REVISION },
      }),
    );
  });

  test.each([STORED_REVISION, NEXT_REVISION])(
    "denies revision %i without a raised counter",
    async (revision) => {
      await assertFails(
        setDocument(client, DOCUMENT_PATH, buildRegistration({ revision })),
      );
    },
  );

  test("denies a revision from another collection's counter", async () => {
    await assertFails(
      setDocuments(client, {
        [DOCUMENT_PATH]: buildRegistration(),
        "users/client/syncCounters/tasks": { revision: NEXT_REVISION },
      }),
    );
  });
});

describe("the first push", () => {
  beforeEach(() => deleteDocument(server, COUNTER_PATH));

  const pushRevision = (revision) =>
    setDocuments(client, {
      [DOCUMENT_PATH]: buildRegistration({ revision }),
      [COUNTER_PATH]: { revision: 1 },
    });

  test("accepts revision 1", async () => {
    await assertSucceeds(pushRevision(1));
  });

  test("denies revision 0", async () => {
    await assertFails(pushRevision(0));
  });
});

describe("a counter", () => {
  testFields({
    document: { revision: NEXT_REVISION },
    write: (counter) => setDocument(client, COUNTER_PATH, counter),
    fields: { revision: sampleIntegers(NEXT_REVISION, STORED_REVISION + 500) },
  });

  test("denies a lower revision", async () => {
    await assertFails(
      setDocument(client, COUNTER_PATH, { revision: STORED_REVISION - 1 }),
    );
  });

  test("denies an unknown collection name", async () => {
    await assertFails(
      setDocument(client, "users/client/syncCounters/other", { revision: 1 }),
    );
  });
});

test("an update of a removed task with every field stays within the expression limit", async () => {
  const { buildDocument } = SYNCED_COLLECTIONS.find(
    ({ name }) => name === "tasks",
  );
  const task = buildDocument({ assignment: { title: "Walk" } });
  await setDocument(server, `users/client/tasks/${task.id}`, task);

  await assertSucceeds(pushDocuments(client, "tasks", [task]));
});
