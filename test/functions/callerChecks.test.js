import {
  callFunction,
  expectRefusal,
  SIGNED_OUT,
} from "./support/functions.js";
import { seedClient, seedTherapist } from "./support/seededUsers.js";
import { createAuthAccount } from "./support/users.js";

const THERAPIST_CALLABLES = [
  "createInvite",
  "revokeInvite",
  "assignTask",
  "editAssignedTask",
  "unassignTask",
  "getActivityNames",
];
const CLIENT_CALLABLES = ["previewInvite", "redeemInvite", "sharePhoneNumber"];
const USER_CALLABLES = [
  ...THERAPIST_CALLABLES,
  ...CLIENT_CALLABLES,
  "endConnection",
  "updateSummaries",
  "revokeTokens",
  "exportUserData",
  "requestAccountDeletion",
];

describe.each([
  ["a signed-out caller", () => SIGNED_OUT],
  ["an account without a role", () => createAuthAccount()],
  [
    "an unverified address",
    async () => ({
      ...(await seedClient()),
      claims: { email_verified: false },
    }),
  ],
  ["a deleted account", () => seedClient({ deletedAt: new Date() })],
  [
    "a revoked token",
    async () => ({
      ...(await seedClient({ tokensValidAfter: 1000 })),
      claims: { auth_time: 999 },
    }),
  ],
])("%s", (_, createCaller) => {
  let caller;

  beforeAll(async () => {
    caller = await createCaller();
  });

  test.each(USER_CALLABLES)("cannot call %s", async (name) => {
    await expectRefusal(callFunction(caller, name), "unauthenticated");
  });
});

test.each(THERAPIST_CALLABLES)("a client cannot call %s", async (name) => {
  await expectRefusal(callFunction(await seedClient(), name), "wrong-role");
});

test.each(CLIENT_CALLABLES)("a therapist cannot call %s", async (name) => {
  await expectRefusal(callFunction(await seedTherapist(), name), "wrong-role");
});
