// A registration's `activities` are keys. A key is one of STARTER_ACTIVITIES,
// or the id of a record in the `activities` collection, which holds its name.
// A record whose id is a starter key has no name, and only stores `isHidden`.
import { countBy, sortBy, uniq } from "es-toolkit";
import { z } from "zod";

import { createTextSchema, normalizeSearchText } from "#domain/common/text";

export const MAX_ACTIVITY_COUNT = 100;
export const MAX_ACTIVITY_NAME_LENGTH = 60;

/** Translation keys, in the order in which they are offered. */
export const STARTER_ACTIVITIES = [
  "sleptWell",
  "sleptBadly",
  "exercise",
  "outdoors",
  "friends",
  "family",
  "work",
  "study",
  "chores",
  "hobby",
  "rest",
  "screenTime",
  "alcohol",
  "medication",
];

export function isStarterActivity(key) {
  return STARTER_ACTIVITIES.includes(key);
}

export const activityKeysSchema = z
  .array(z.string().regex(/^[\w-]{1,64}$/))
  .transform(uniq)
  .refine(
    (keys) => keys.length <= MAX_ACTIVITY_COUNT,
    "activities:errors.tooMany",
  );

export const activityNameSchema = createTextSchema(
  MAX_ACTIVITY_NAME_LENGTH,
  "activities:errors.nameTooLong",
).refine((name) => name !== "", "activities:errors.nameMissing");

/** A stored activity. Parsing drops sync metadata and unknown keys. */
export const activitySchema = z.object({
  id: z.union([z.enum(STARTER_ACTIVITIES), z.guid()]),
  name: activityNameSchema.nullable(),
  isHidden: z.boolean(),
});

/** Returns the form in which two activity names are compared. */
export function normalizeActivityName(name) {
  return normalizeSearchText(name).trim().replace(/\s+/g, " ");
}

/** Returns every starter activity, then the user's own `records` by name. */
export function listActivities(records) {
  const starters = STARTER_ACTIVITIES.map(
    (id) =>
      records.find((record) => record.id === id) ?? {
        id,
        name: null,
        isHidden: false,
      },
  );
  const ownRecords = records.filter(({ id }) => !isStarterActivity(id));
  return [
    ...starters,
    ...sortBy(ownRecords, [({ name }) => normalizeActivityName(name), "id"]),
  ];
}

/**
 * Maps each of `names` to the key of the activity with that label. An unknown
 * name gets a record in `newActivities`, which the caller saves before any
 * registration that uses it. Each name must pass `activityNameSchema`.
 *
 * @returns {{ keysByName: Map<string, string>, newActivities: object[] }}
 */
export function resolveActivityNames(
  names,
  { records, getActivityLabel, getNewId },
) {
  const keysByLabel = new Map(
    listActivities(records).map(({ id, name }) => [
      normalizeActivityName(name ?? getActivityLabel(id)),
      id,
    ]),
  );
  const keysByName = new Map();
  const newActivities = [];
  for (const name of uniq(names)) {
    const label = normalizeActivityName(name);
    if (!keysByLabel.has(label)) {
      const id = getNewId(name);
      keysByLabel.set(label, id);
      newActivities.push({ id, name: name.trim(), isHidden: false });
    }
    keysByName.set(name, keysByLabel.get(label));
  }
  return { keysByName, newActivities };
}

/** Returns how many of `registrations` have each activity, by key. */
export function countActivityUses(registrations) {
  return countBy(
    registrations.flatMap(({ activities }) => activities),
    (key) => key,
  );
}

/** Returns the keys of the `activities` that are not hidden, most used first. */
export function suggestActivities(activities, useCountsByKey) {
  return activities
    .filter(({ isHidden }) => !isHidden)
    .map(({ id }) => id)
    .sort((a, b) => (useCountsByKey[b] ?? 0) - (useCountsByKey[a] ?? 0));
}

/** Returns the schema of `{ name }`, which must differ from `takenLabels`. */
export function createActivityFormSchema(takenLabels) {
  const takenNames = new Set(takenLabels.map(normalizeActivityName));
  return z.object({
    name: activityNameSchema.refine(
      (name) => !takenNames.has(normalizeActivityName(name)),
      "activities:errors.nameTaken",
    ),
  });
}
