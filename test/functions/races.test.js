import { countBy, identity, range } from "es-toolkit";
import { AsyncLocalStorage } from "node:async_hooks";

import { hashValues } from "../../functions/src/codes/hashValues.js";
import { addTeardown } from "../support/common/teardowns.js";
import { readData } from "./support/database.js";
import { callFunction, firestore, getOutcome } from "./support/functions.js";
import { seedClient, seedInvite } from "./support/seededUsers.js";
import { issueCode, verifyCode } from "./support/signInCodes.js";

jest.mock("../../functions/src/codes/hashValues.js", () => {
  const actual = jest.requireActual("../../functions/src/codes/hashValues.js");
  return { hashValues: jest.fn(actual.hashValues) };
});

// The emulator resolves a deadlock only by a lock timeout. Under load, the retries
// can deadlock again, and use up the default 5 attempts.
const MAX_TRANSACTION_ATTEMPTS = 10;

const guessIndexStorage = new AsyncLocalStorage();
const runSdkTransaction = firestore.runTransaction.bind(firestore);
const runTransaction = (runAttempt) =>
  runSdkTransaction(runAttempt, { maxAttempts: MAX_TRANSACTION_ATTEMPTS });

beforeEach(() => {
  jest.spyOn(firestore, "runTransaction").mockImplementation(runTransaction);
});

/**
 * Returns the set of the guesses whose result depends on the hash of `code`.
 * A transaction's retry discards the comparison of its previous attempt.
 */
function trackComparisons(code) {
  const guessIndexes = new Set();
  const computeHash = hashValues.getMockImplementation();
  hashValues.mockImplementation((...values) => {
    if (values.includes(code)) {
      guessIndexes.add(guessIndexStorage.getStore());
    }
    return computeHash(...values);
  });
  addTeardown(() => hashValues.mockImplementation(computeHash));

  firestore.runTransaction.mockImplementation((runAttempt) =>
    runTransaction((transaction) => {
      guessIndexes.delete(guessIndexStorage.getStore());
      return runAttempt(transaction);
    }),
  );
  return guessIndexes;
}

function redeemInvite(client, { inviteCode }) {
  return getOutcome(callFunction(client, "redeemInvite", { inviteCode }));
}

test("of twenty clients who redeem one code at once, one connects", async () => {
  const invite = await seedInvite();
  const clients = await Promise.all(range(20).map(() => seedClient()));

  const outcomes = await Promise.all(
    clients.map((client) => redeemInvite(client, invite)),
  );

  const { docs } = await firestore
    .collection("users")
    .where("activeTherapistId", "==", invite.therapist.id)
    .get();
  expect(countBy(outcomes, identity)).toEqual({ ok: 1, "invalid-invite": 19 });
  expect(docs.map(({ id }) => id)).toEqual([
    clients[outcomes.indexOf("ok")].id,
  ]);
});

test("a client who redeems two codes at once uses one", async () => {
  const client = await seedClient();
  const invites = [await seedInvite(), await seedInvite()];

  const outcomes = await Promise.all(
    invites.map((invite) => redeemInvite(client, invite)),
  );

  const connections = await Promise.all(
    invites.map(({ connectionId }) => readData(`connections/${connectionId}`)),
  );
  expect(outcomes.sort()).toEqual(["already-connected", "ok"]);
  expect(connections.map(({ status }) => status).sort()).toEqual([
    "active",
    "pending",
  ]);
});

test("of ten guesses at once, five are compared with the code", async () => {
  const { email, wrongCode } = await issueCode();
  const comparedGuessIndexes = trackComparisons(wrongCode);

  await Promise.all(
    range(10).map((index) =>
      guessIndexStorage.run(index, () =>
        getOutcome(verifyCode(email, wrongCode)),
      ),
    ),
  );

  expect(comparedGuessIndexes.size).toBe(5);
});

test("of fifty guesses at once, at least thirty are rate-limited", async () => {
  const { email, wrongCode } = await issueCode();

  const outcomes = await Promise.all(
    range(50).map(() => getOutcome(verifyCode(email, wrongCode))),
  );

  expect(countBy(outcomes, identity)["rate-limited"]).toBeGreaterThanOrEqual(
    30,
  );
});

test("five guesses at once use up all five attempts", async () => {
  const { email, code, wrongCode } = await issueCode();

  await Promise.all(
    range(5).map(() => getOutcome(verifyCode(email, wrongCode))),
  );

  expect(await getOutcome(verifyCode(email, code))).toBe("invalid-code");
});

test("the right code, sent twice at once, signs in once", async () => {
  const { email, code } = await issueCode();

  const outcomes = await Promise.all(
    range(2).map(() => getOutcome(verifyCode(email, code))),
  );

  expect(outcomes.sort()).toEqual(["invalid-code", "ok"]);
});
