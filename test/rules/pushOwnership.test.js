import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";

import { RECORD_ROWS } from "./accessTable/syncedRows.js";
import { buildRegistration } from "./support/documents.js";
import {
  createCaller,
  RULES_SOURCE,
  setUpRulesEnvironment,
  therapist,
} from "./support/environment.js";
import { pushDocuments } from "./support/operations.js";

// Every push writes its counter, whose rule would hide a missing check of the
// documents' owner. These tests therefore let anyone write the counter.
setUpRulesEnvironment(
  RULES_SOURCE.replace(
    "match /syncCounters/{collectionName} {",
    "$& allow write;",
  ),
);

describe.each([
  ["the active therapist", therapist],
  ["the owner's revoked token", createCaller("client", { auth_time: 0 })],
])("%s, with a writable counter", (_, caller) => {
  test("can write the counter alone", async () => {
    await assertSucceeds(pushDocuments(caller, "registrations", []));
  });

  test("cannot create a document", async () => {
    await assertFails(
      pushDocuments(caller, "registrations", [buildRegistration()]),
    );
  });

  test.each(RECORD_ROWS)("cannot update $path", async (row) => {
    await assertFails(row.update(caller));
  });
});
