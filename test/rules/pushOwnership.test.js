import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";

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

test.each([
  ["the active therapist", therapist],
  ["the owner's revoked token", createCaller("client", { auth_time: 0 })],
])(
  "denies a document to %s even with a writable counter",
  async (_, caller) => {
    await assertSucceeds(pushDocuments(caller, "registrations", []));

    await assertFails(
      pushDocuments(caller, "registrations", [buildRegistration()]),
    );
  },
);
