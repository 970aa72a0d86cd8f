import { buildBookmark } from "./support/documents.js";
import { client, setUpRulesEnvironment } from "./support/environment.js";
import { INSTANTS, testFields } from "./support/fieldTests.js";
import { pushDocuments } from "./support/operations.js";

setUpRulesEnvironment();

describe("a bookmark", () => {
  testFields({
    document: buildBookmark(),
    write: (bookmark) => pushDocuments(client, "bookmarks", [bookmark]),
    fields: {
      userId: { invalid: ["otherClient"] },
      articleId: { invalid: ["other"] },
      savedAt: INSTANTS,
    },
  });
});
