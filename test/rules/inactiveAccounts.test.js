import { ACCESS_TABLE, isAllowed } from "./accessTable/accessTable.js";
import { PAST_DATE } from "./support/documents.js";
import {
  createCaller,
  server,
  setUpRulesEnvironment,
} from "./support/environment.js";
import { FIXTURES, TOKENS_VALID_AFTER } from "./support/fixtures.js";
import { setDocuments } from "./support/operations.js";

setUpRulesEnvironment();

/** Repeats each grant of `row` for an inactive account, and returns those that pass. */
async function findRemainingGrants(row, { claims, userChanges }) {
  const remainingGrants = [];
  for (const [operation, userIds] of Object.entries(row.allowed)) {
    for (const userId of userIds) {
      const userPath = `users/${userId}`;
      await setDocuments(server, {
        [row.path]: FIXTURES[row.path],
        [userPath]: { ...FIXTURES[userPath], ...userChanges },
      });
      if (await isAllowed(createCaller(userId, claims), operation, row)) {
        remainingGrants.push({ operation, userId });
      }
    }
  }
  return remainingGrants;
}

const ROWS_WITH_GRANTS = ACCESS_TABLE.filter(
  (row) => Object.keys(row.allowed).length > 0,
);

describe.each([
  { name: "a deleted account", userChanges: { deletedAt: PAST_DATE } },
  { name: "a revoked token", claims: { auth_time: TOKENS_VALID_AFTER - 1 } },
  { name: "an unverified address", claims: { email_verified: false } },
])("$name", (accountState) => {
  test.each(ROWS_WITH_GRANTS)("has no access to $path", async (row) => {
    expect(await findRemainingGrants(row, accountState)).toEqual([]);
  });
});
