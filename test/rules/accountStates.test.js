import { assertFails } from "@firebase/rules-unit-testing";
import { keyBy, uniq } from "es-toolkit";

import { ACCESS_TABLE, isAllowed } from "./accessTable/accessTable.js";
import { PAST_DATE } from "./support/documents.js";
import {
  createCaller,
  server,
  setUpRulesEnvironment,
} from "./support/environment.js";
import { FIXTURES, keyByPath, TOKENS_VALID_AFTER } from "./support/fixtures.js";
import { updateDocument } from "./support/operations.js";

setUpRulesEnvironment();

const ENROLLED = { isSecondFactorRequired: true, secondFactorId: "stored" };
const PASSED = { secondFactorId: "stored" };

/** Every cell of the access table that is allowed only after sign-in. */
const GRANTS = ACCESS_TABLE.flatMap((row) =>
  Object.entries(row.allowed)
    .filter(([, userIds]) => !userIds.includes("signedOut"))
    .flatMap(([operation, userIds]) =>
      userIds.map((userId) => ({ row, operation, userId })),
    ),
);
const THERAPIST_GRANTS = GRANTS.filter(
  ({ userId }) => FIXTURES[`users/${userId}`].role === "therapist",
);

const formatGrant = ({ row, operation, userId }) =>
  `${userId} ${operation} ${row.path}`;

/** Tries `grants` with every account in the given state, and returns those that pass. */
async function findRemainingGrants(grants, { userChanges, claims }) {
  const userIds = uniq(grants.map(({ userId }) => userId));
  const callersById = keyBy(
    userIds.map((userId) => createCaller(userId, claims)),
    ({ userId }) => userId,
  );
  const users = keyByPath(
    "users",
    userIds.map((id) => ({ ...FIXTURES[`users/${id}`], ...userChanges })),
  );
  const remainingGrants = [];
  for (const grant of grants) {
    const { row, operation, userId } = grant;
    if (await isAllowed(callersById[userId], operation, row, users)) {
      remainingGrants.push(formatGrant(grant));
    }
  }
  return remainingGrants;
}

test.each([
  { name: "a deleted account", userChanges: { deletedAt: PAST_DATE } },
  { name: "a revoked token", claims: { auth_time: TOKENS_VALID_AFTER - 1 } },
  {
    name: "a custom token redeemed after a revocation",
    claims: { issuedAt: TOKENS_VALID_AFTER - 1 },
  },
  { name: "an unverified address", claims: { email_verified: false } },
])("$name has no grant", async (state) => {
  expect(await findRemainingGrants(GRANTS, state)).toEqual([]);
});

test.each([
  { name: "a suspended therapist", userChanges: { suspendedAt: PAST_DATE } },
  {
    name: "a suspended therapist who passed the second factor",
    userChanges: { ...ENROLLED, suspendedAt: PAST_DATE },
    claims: PASSED,
  },
  {
    name: "a therapist who has not enrolled",
    userChanges: { isSecondFactorRequired: true },
  },
  { name: "a sign-in without the second factor", userChanges: ENROLLED },
  {
    name: "a sign-in with a replaced second factor",
    userChanges: ENROLLED,
    claims: { secondFactorId: "replaced" },
  },
])("$name can only read their own user document", async (state) => {
  expect(await findRemainingGrants(THERAPIST_GRANTS, state)).toEqual([
    "therapist get users/therapist",
  ]);
});

test("a resumed therapist who passed the second factor has every grant", async () => {
  const state = {
    userChanges: { ...ENROLLED, suspendedAt: null },
    claims: PASSED,
  };

  expect(await findRemainingGrants(THERAPIST_GRANTS, state)).toEqual(
    THERAPIST_GRANTS.map(formatGrant),
  );
});

test.each([
  { isSecondFactorRequired: false },
  { secondFactorId: null },
  { suspendedAt: null },
])("a therapist cannot write %j", async (changes) => {
  await updateDocument(server, "users/therapist", ENROLLED);

  await assertFails(
    updateDocument(
      createCaller("therapist", PASSED),
      "users/therapist",
      changes,
    ),
  );
});
