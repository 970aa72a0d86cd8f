import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { createCallableError } from "../callables/errors.js";
import { hashValues } from "../codes/hashValues.js";
import { HOUR_MS } from "../config/durations.js";
import { RATE_LIMIT_PER_IP } from "../config/params.js";
import { RATE_LIMIT_POLICIES } from "./policies.js";

// Each attempt is a document that is stored before the attempts are counted.
// Concurrent attempts therefore see each other, and need no lock.
async function recordAttempt(key, { limit, windowMs }) {
  const attempts = getFirestore().collection("rateLimits");
  const nowMs = Date.now();
  const ref = await attempts.add({
    key,
    expiresAt: Timestamp.fromMillis(nowMs + windowMs),
  });
  const aggregate = await attempts
    .where("key", "==", key)
    .where("expiresAt", ">", Timestamp.fromMillis(nowMs))
    .count()
    .get();
  return { ref, isOverLimit: aggregate.data().count > limit };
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

/**
 * Returns the result of `operation`, or throws "rate-limited" without running
 * it. `origin` is `{ subject, ipAddress }`: a user id or an e-mail address and,
 * for a callable, the caller's IP address.
 */
export async function runRateLimited(action, origin, operation) {
  const attempts = await recordAttempts(action, origin);
  if (attempts.some(({ isOverLimit }) => isOverLimit)) {
    await deleteAttempts(attempts);
    throw createCallableError(
      "rate-limited",
      `Action ${action} exceeds its rate limit`,
    );
  }
  const result = await operation();
  if (RATE_LIMIT_POLICIES[action].isGuess) {
    await deleteAttempts(attempts);
  }
  return result;
}
