import {
  callFunction,
  expectRefusal,
  firestore,
  SIGNED_OUT,
} from "./support/functions.js";
import {
  createAuthAccount,
  registerClient,
  registerTherapist,
} from "./support/users.js";

const THERAPIST_CALLABLES = [
  "createInvite",
  "revokeInvite",
  "assignTask",
  "unassignTask",
];
const CLIENT_CALLABLES = ["previewInvite", "redeemInvite"];
const USER_CALLABLES = [
  ...THERAPIST_CALLABLES,
  ...CLIENT_CALLABLES,
  "endConnection",
  "revokeTokens",
  "exportUserData",
  "requestAccountDeletion",
];

async function registerClientWith(changes) {
  const client = await registerClient();
  await firestore.doc(`users/${client.id}`).update(changes);
  return client;
}

describe.each([
  ["a signed-out caller", () => SIGNED_OUT],
  ["an account without a role", () => createAuthAccount()],
  [
    "an unverified address",
    async () => ({
      ...(await registerClient()),
      claims: { email_verified: false },
    }),
  ],
  ["a deleted account", () => registerClientWith({ deletedAt: new Date() })],
  [
    "a revoked token",
    async () => ({
      ...(await registerClientWith({ tokensValidAfter: 1000 })),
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
  await expectRefusal(callFunction(await registerClient(), name), "wrong-role");
});

test.each(CLIENT_CALLABLES)("a therapist cannot call %s", async (name) => {
  await expectRefusal(
    callFunction(await registerTherapist(), name),
    "wrong-role",
  );
});
