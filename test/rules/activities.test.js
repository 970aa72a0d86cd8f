import { assertFails } from "@firebase/rules-unit-testing";

import { buildActivity } from "./support/documents.js";
import { client, setUpRulesEnvironment } from "./support/environment.js";
import { BOOLEANS, sampleStrings, testFields } from "./support/fieldTests.js";
import { pushDocuments } from "./support/operations.js";

setUpRulesEnvironment();

const pushActivity = (activity) =>
  pushDocuments(client, "activities", [activity]);

describe("an activity", () => {
  testFields({
    document: buildActivity(),
    write: pushActivity,
    fields: { name: sampleStrings(1, 60), isHidden: BOOLEANS },
  });

  test("denies a name under an id that is not a UUID", async () => {
    await assertFails(pushActivity(buildActivity({ id: "choir" })));
  });
});
