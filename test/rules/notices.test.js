import { client, setUpRulesEnvironment } from "./support/environment.js";
import { testFieldValues } from "./support/fieldTests.js";
import { updateDocument } from "./support/operations.js";

setUpRulesEnvironment();

describe("marking a notice as seen", () => {
  testFieldValues(
    (changes) =>
      updateDocument(client, "users/client/notices/stored", {
        isSeen: true,
        isMailed: false,
        ...changes,
      }),
    {
      isSeen: { valid: [true], invalid: [false, "true"] },
      isMailed: { invalid: [true] },
      kind: { invalid: ["treatmentEnded"] },
      versionId: { invalid: ["other"] },
    },
  );
});
