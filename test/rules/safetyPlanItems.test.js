import { assertFails } from "@firebase/rules-unit-testing";

import { buildSafetyPlanItem } from "./support/documents.js";
import {
  client,
  setUpRulesEnvironment,
  therapist,
} from "./support/environment.js";
import {
  allowNull,
  INSTANTS,
  sampleEnum,
  sampleStrings,
  testFields,
} from "./support/fieldTests.js";
import { listDocuments, pushDocuments } from "./support/operations.js";

setUpRulesEnvironment();

describe("a safety plan item", () => {
  testFields({
    document: buildSafetyPlanItem(),
    write: (item) => pushDocuments(client, "safetyPlanItems", [item]),
    fields: {
      ownerId: { invalid: ["otherClient"] },
      section: sampleEnum(
        "warningSigns",
        "copingStrategies",
        "contacts",
        "safeSurroundings",
        "reasonsToLive",
      ),
      text: sampleStrings(1, 500),
      phone: allowNull(sampleStrings(0, 32)),
      sharedWithTherapistId: allowNull(sampleStrings(0, 128)),
      createdAt: INSTANTS,
      updatedAt: INSTANTS,
    },
  });
});

test("denies the therapist a query that could match a private item", async () => {
  await assertFails(listDocuments(therapist, "users/client/safetyPlanItems"));
});
