import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";

import { buildTaskOccurrence, buildTombstone } from "./support/documents.js";
import {
  client,
  server,
  setUpRulesEnvironment,
  therapist,
} from "./support/environment.js";
import {
  INSTANTS,
  sampleIntegers,
  sampleLists,
  testFields,
} from "./support/fieldTests.js";
import {
  listDocuments,
  pushDocuments,
  setDocument,
} from "./support/operations.js";

setUpRulesEnvironment();

const push = (document) => pushDocuments(client, "taskOccurrences", [document]);
const pushShared = (seriesId) =>
  push(buildTaskOccurrence({ seriesId, assignedBy: "therapist" }));

describe("an occurrence", () => {
  testFields({
    document: buildTaskOccurrence(),
    write: push,
    fields: {
      ownerId: { invalid: ["otherClient"] },
      seriesId: { invalid: ["other"] },
      date: { invalid: ["2027-02-11"] },
      doneStepIds: sampleLists("step", 0, 200),
      stepCount: sampleIntegers(0, 50),
      completionTimes: sampleLists(INSTANTS.valid[0], 0, 20),
      attempts: sampleLists({ id: "attempt" }, 0, 100),
      originalTexts: sampleLists("Walk", 0, 200),
      updatedAt: INSTANTS,
    },
  });
});

test.each(["own", "former", "absent"])(
  "denies sharing an occurrence of the task %s",
  async (seriesId) => {
    await assertFails(pushShared(seriesId));
  },
);

test("accepts a shared occurrence whose first format 1 instance is a tombstone", async () => {
  const tombstone = buildTombstone({
    id: "assigned",
    seriesId: "assigned",
    assignedBy: "therapist",
  });
  await setDocument(server, "users/client/tasks/assigned", tombstone);

  await assertSucceeds(pushShared("assigned"));
});

test("denies the therapist a query that could match the client's own occurrences", async () => {
  await assertFails(listDocuments(therapist, "users/client/taskOccurrences"));
});
