import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from "expo-crypto";

import { normalizeActivityName } from "#domain/activities/activities";

/** A therapist can read the id, so never derive it from a name alone. */
export function createActivityId() {
  return randomUUID();
}

/**
 * Resolves with the same id on every device that imports one file. `fileDigest`
 * is the salt: without the file, a guess of `name` cannot be checked.
 */
export async function deriveActivityId(name, fileDigest) {
  const digest = await digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    `${fileDigest} ${normalizeActivityName(name)}`,
  );
  return digest.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, "$1-$2-$3-$4-$5");
}

/**
 * Resolves with `{ id, name }` for up to MAX_ACTIVITY_COUNT `activityIds`. `name`
 * is null until the activity has synced, or if no shared registration uses it.
 */
export async function fetchActivityNames(
  { callFunction },
  { clientId, activityIds },
) {
  const { activities } = await callFunction("getActivityNames", {
    clientId,
    activityIds,
  });
  return activities;
}
