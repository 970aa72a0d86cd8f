import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";

import { buildHelpTicket } from "./support/documents.js";
import {
  client,
  setUpRulesEnvironment,
  signedOut,
} from "./support/environment.js";
import {
  DEVICE_TIMESTAMPS,
  sampleStrings,
  testFields,
} from "./support/fieldTests.js";
import { getDocument, setDocument } from "./support/operations.js";

setUpRulesEnvironment();

describe("a help ticket", () => {
  testFields({
    document: buildHelpTicket(),
    write: (ticket) => setDocument(client, "helpTickets/new", ticket),
    fields: {
      id: { invalid: ["other"] },
      userId: { invalid: ["otherClient"] },
      subject: sampleStrings(1, 120),
      message: sampleStrings(1, 5000),
      errorLog: {
        valid: ["a".repeat(2500)],
        invalid: ["a".repeat(2501), ["code"]],
      },
      status: { invalid: ["closed"] },
      createdAt: DEVICE_TIMESTAMPS,
    },
  });
});

describe("an absent help ticket", () => {
  test("can be read by a signed-in user", async () => {
    await assertSucceeds(getDocument(client, "helpTickets/new"));
  });

  test("cannot be read by a signed-out caller", async () => {
    await assertFails(getDocument(signedOut, "helpTickets/new"));
  });
});
