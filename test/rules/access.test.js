import { assertFails } from "@firebase/rules-unit-testing";
import { difference, uniq } from "es-toolkit";
import { collectionGroup, getDocs } from "firebase/firestore/lite";

import {
  ACCESS_TABLE,
  isAllowed,
  OPERATIONS,
} from "./accessTable/accessTable.js";
import {
  client,
  formerTherapist,
  otherClient,
  otherTherapist,
  RULES_SOURCE,
  setUpRulesEnvironment,
  signedOut,
  therapist,
} from "./support/environment.js";
import { FIXTURES } from "./support/fixtures.js";

const CALLERS = [
  client,
  therapist,
  formerTherapist,
  otherTherapist,
  otherClient,
  signedOut,
];
const TABLE_PATHS = ACCESS_TABLE.map((row) => row.path);

setUpRulesEnvironment();

async function findAllowedUserIds(operation, row) {
  const allowedUserIds = [];
  for (const caller of CALLERS) {
    if (await isAllowed(caller, operation, row)) {
      allowedUserIds.push(caller.userId);
    }
  }
  return allowedUserIds;
}

const getCollectionIds = (documentPath) =>
  documentPath.split("/").filter((_, index) => index % 2 === 0);

/** Returns the document path of each `match` block, nested by indentation. */
function parseMatchPaths(rulesSource) {
  const [, ...blocks] = rulesSource.matchAll(/^( *)match \/(\S+)/gm);
  let openBlocks = [];
  return blocks.map(([, indentation, path]) => {
    const depth = indentation.length;
    openBlocks = [
      ...openBlocks.filter((block) => block.depth < depth),
      { depth, path },
    ];
    return openBlocks.map((block) => block.path).join("/");
  });
}

describe.each(ACCESS_TABLE)("$path", (row) => {
  for (const operation of OPERATIONS) {
    const expectedUserIds = row.allowed[operation] ?? [];

    test(`allows ${operation} to ${expectedUserIds.join(", ") || "nobody"}`, async () => {
      expect(await findAllowedUserIds(operation, row)).toEqual(expectedUserIds);
    });
  }
});

test.each(uniq(TABLE_PATHS.flatMap(getCollectionIds)))(
  "denies a collection group query on %s",
  async (collectionId) => {
    await assertFails(
      getDocs(collectionGroup(therapist.firestore, collectionId)),
    );
  },
);

describe("the access table", () => {
  test("has a row for every collection in the rules, and for the server's own", () => {
    const formatCollection = (path) => getCollectionIds(path).join("/");
    const rulesCollections =
      parseMatchPaths(RULES_SOURCE).map(formatCollection);

    expect(new Set(TABLE_PATHS.map(formatCollection))).toEqual(
      new Set([
        ...rulesCollections,
        "deletedAccounts",
        "institutions",
        "signInCodes",
        "rateLimits",
        "auditEvents",
        "users/secondFactors",
      ]),
    );
  });

  test("names only documents that exist", () => {
    expect(difference(TABLE_PATHS, Object.keys(FIXTURES))).toEqual([]);
  });
});
