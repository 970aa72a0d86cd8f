import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";

import { buildTask, buildTombstone } from "./support/documents.js";
import {
  client,
  server,
  setUpRulesEnvironment,
  therapist,
} from "./support/environment.js";
import {
  allowNull,
  BOOLEANS,
  INSTANTS,
  sampleEnum,
  sampleLists,
  sampleStrings,
  testFields,
  testFieldValues,
} from "./support/fieldTests.js";
import {
  listDocuments,
  pushDocuments,
  setDocument,
} from "./support/operations.js";

const ASSIGNED_SERIES = { seriesId: "assigned", assignedBy: "therapist" };

setUpRulesEnvironment();

const push = (document) => pushDocuments(client, "tasks", [document]);
const pushTask = (overrides) => push(buildTask(overrides));

describe("a task", () => {
  testFields({
    document: buildTask(),
    write: push,
    fields: {
      ownerId: { invalid: ["otherClient"] },
      seriesId: sampleStrings(1, 128),
      title: sampleStrings(1, 200),
      dueDate: {
        valid: ["2027-12-31", null],
        invalid: ["2027-2-10", "2027-00-10", "2027-01-32", "2027-02-10T08:00"],
      },
      dueTime: {
        valid: ["00:00", "23:59", null],
        invalid: ["8:00", "24:00", "08:60", "08:00:00"],
      },
      repeat: sampleEnum("none", "daily", "weekly", "biweekly"),
      kind: sampleEnum("todo", "fearLadder"),
      instructions: sampleStrings(0, 2000),
      resourceId: allowNull(sampleStrings(0, 128)),
      weekdays: sampleLists(1, 0, 7),
      endDate: { valid: ["2027-12-31", null], invalid: ["soon"] },
      pastSchedules: sampleLists({}, 0, 20),
      assignment: { valid: [null], invalid: [{ title: "Forged" }] },
      removedBy: { valid: ["client", null], invalid: ["other"] },
      removedAt: allowNull(INSTANTS),
      status: sampleEnum("open", "done"),
      completedAt: allowNull(INSTANTS),
      steps: sampleLists({ id: "step", text: "Stretch", done: true }, 0, 50),
      isHidden: BOOLEANS,
      updatedAt: INSTANTS,
    },
  });
});

describe("a task without a dueDate", () => {
  testFieldValues((overrides) => pushTask({ dueDate: null, ...overrides }), {
    dueTime: { invalid: ["08:00"] },
    repeat: { invalid: ["daily", "weekly"] },
  });
});

describe("the client", () => {
  test("can complete an assigned task", async () => {
    await assertSucceeds(
      pushTask({ id: "assigned", ...ASSIGNED_SERIES, status: "done" }),
    );
  });

  test("can delete an assigned task", async () => {
    await assertSucceeds(
      push(buildTombstone({ id: "assigned", ...ASSIGNED_SERIES })),
    );
  });

  test("cannot start a series with assignedBy", async () => {
    await assertFails(pushTask({ assignedBy: "therapist" }));
  });

  test("cannot start a series with assignedBy on a tombstone", async () => {
    await assertFails(
      push(buildTombstone({ seriesId: "new", assignedBy: "therapist" })),
    );
  });

  test.each([
    ["own", "therapist"],
    ["assigned", null],
    ["former", "therapist"],
  ])(
    "cannot change assignedBy of the task %s to %s",
    async (id, assignedBy) => {
      await assertFails(pushTask({ id, assignedBy }));
    },
  );

  test("cannot make a stored task invalid", async () => {
    await assertFails(pushTask({ id: "own", title: "" }));
  });

  test("cannot change a task's seriesId", async () => {
    await assertFails(pushTask({ id: "own", seriesId: "assigned" }));
  });
});

describe("a withdrawn task", () => {
  const WITHDRAWN = {
    id: "assigned",
    ...ASSIGNED_SERIES,
    assignment: { title: "Walk" },
    removedBy: "therapist",
    isHidden: true,
  };

  async function pushEdit(changes) {
    await setDocument(
      server,
      "users/client/tasks/assigned",
      buildTask(WITHDRAWN),
    );
    return pushTask({ ...WITHDRAWN, ...changes });
  }

  testFieldValues(pushEdit, {
    title: { valid: ["Run"], invalid: [] },
    assignment: { invalid: [null, { title: "Run" }] },
    removedBy: { invalid: [null, "client"] },
    isHidden: { invalid: [false] },
  });
});

describe("a later format 1 instance of an assigned task", () => {
  const pushNextInstance = (overrides) =>
    pushTask({ id: "assigned_1", ...ASSIGNED_SERIES, ...overrides });

  testFieldValues(pushNextInstance, {
    id: {
      valid: ["assigned_1", "assigned_365"],
      invalid: [
        "other_1",
        "assigned_",
        "assigned_0",
        "assigned_x",
        "assigned_1_1",
      ],
    },
    assignedBy: { invalid: ["otherTherapist"] },
  });

  test.each(["own", "former", "absent"])(
    "denies assignedBy in the series %s",
    async (seriesId) => {
      await assertFails(pushNextInstance({ id: `${seriesId}_1`, seriesId }));
    },
  );

  test("accepts a series whose first task is a tombstone", async () => {
    const tombstone = buildTombstone({ id: "assigned", ...ASSIGNED_SERIES });
    await setDocument(server, "users/client/tasks/assigned", tombstone);

    await assertSucceeds(pushNextInstance());
  });

  test("accepts a series of a former therapist", async () => {
    await assertSucceeds(
      pushNextInstance({
        id: "former_1",
        seriesId: "former",
        assignedBy: "formerTherapist",
      }),
    );
  });
});

test("denies the therapist a query that could match the client's own tasks", async () => {
  await assertFails(listDocuments(therapist, "users/client/tasks"));
});
