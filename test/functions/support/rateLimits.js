import { range } from "es-toolkit";
import { randomUUID } from "node:crypto";

import { hashValues } from "../../../functions/src/codes/hashValues.js";
import { HOUR_MS } from "../../../functions/src/config/durations.js";
import { ageDocument, writeDocuments } from "./database.js";
import { firestore } from "./functions.js";

/** Stores `attemptCount` attempts at `action` by `subject`. */
export function seedAttempts({
  action,
  subject,
  attemptCount,
  expiresAt = new Date(Date.now() + HOUR_MS),
}) {
  const attempt = { key: hashValues(action, subject), expiresAt };
  return writeDocuments(
    Object.fromEntries(
      range(attemptCount).map(() => [`rateLimits/${randomUUID()}`, attempt]),
    ),
  );
}

/** Makes the stored attempts at `action` by `subject` `ageMs` older. */
export async function ageAttempts({ action, subject, ageMs }) {
  const { docs } = await firestore
    .collection("rateLimits")
    .where("key", "==", hashValues(action, subject))
    .get();
  await Promise.all(docs.map(({ ref }) => ageDocument(ref.path, ageMs)));
}
