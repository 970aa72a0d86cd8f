import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { createCallableError } from "../callables/errors.js";
import { hashValues } from "../codes/hashValues.js";
import { HOUR_MS, MINUTE_MS } from "../config/durations.js";
import { RATE_LIMIT_PER_IP } from "../config/params.js";
import { RATE_LIMIT_POLICIES } from "./policies.js";

function queryAttempts(key) {
  return getFirestore()
    .collection("rateLimits")
    .where("key", "==", key)
    .where("expiresAt", ">", Timestamp.fromMillis(Date.now()))
    .orderBy("expiresAt");
}

async function countAttempts(key) {
  return (await queryAttempts(key).count().get()).data().count;
}

async function getNextExpiryMs(key) {
  const { docs } = await queryAttempts(key).limit(1).get();
  return docs[0]?.get("expiresAt").toMillis() ?? Date.now();
}

/** `details.retryAt` is the first whole minute at which all `keys` allow an attempt. */
async function createRateLimitError(action, keys) {
  const expiryMs = Math.max(...(await Promise.all(keys.map(getNextExpiryMs))));
  const retryAt = new Date(Math.ceil(expiryMs / MINUTE_MS) * MINUTE_MS);
  return createCallableError(
    "rate-limited",
    `Action ${action} exceeds its rate limit`,
    { retryAt: retryAt.toISOString() },
  );
}

// Each attempt is a document that is stored before the attempts are counted.
// Concurrent attempts therefore see each other, and need no lock.
async function recordAttempt(key, { limit, windowMs }) {
  const ref = await getFirestore()
    .collection("rateLimits")
    .add({ key, expiresAt: Timestamp.fromMillis(Date.now() + windowMs) });
  return { key, ref, isOverLimit: (await countAttempts(key)) > limit };
}

function recordAttempts(action, { subject, ipAddress }) {
  const attempts = [
    recordAttempt(hashValues(action, subject), RATE_LIMIT_POLICIES[action]),
  ];
  if (ipAddress) {
    const ipPolicy = { limit: RATE_LIMIT_PER_IP.value(), windowMs: HOUR_MS };
    attempts.push(recordAttempt(hashValues(action, ipAddress), ipPolicy));
  }
  return Promise.all(attempts);
}

function deleteAttempts(attempts) {
  return Promise.all(attempts.map(({ ref }) => ref.delete()));
}

/** Throws "rate-limited" if `subject` has no attempt left. Records no attempt. */
export async function assertBelowRateLimit(action, subject) {
  const key = hashValues(action, subject);
  if ((await countAttempts(key)) >= RATE_LIMIT_POLICIES[action].limit) {
    throw await createRateLimitError(action, [key]);
  }
}

/**
 * Returns the result of `operation`, or throws "rate-limited" without running
 * it. `origin` is `{ subject, ipAddress }`: a user id or an e-mail address and,
 * for a callable, the caller's IP address.
 */
export async function runRateLimited(action, origin, operation) {
  const attempts = await recordAttempts(action, origin);
  const exceededKeys = attempts
    .filter(({ isOverLimit }) => isOverLimit)
    .map(({ key }) => key);
  if (exceededKeys.length > 0) {
    await deleteAttempts(attempts);
    throw await createRateLimitError(action, exceededKeys);
  }
  const { isGuess } = RATE_LIMIT_POLICIES[action];
  const result = await operation().catch(async (error) => {
    if (!isGuess) {
      await deleteAttempts(attempts);
    }
    throw error;
  });
  if (isGuess) {
    await deleteAttempts(attempts);
  }
  return result;
}
