import { uniq, zip } from "es-toolkit";
import { getDocumentAsync } from "expo-document-picker";

import { resolveActivityNames } from "#domain/activities/activities";
import { partitionDaylioImport } from "#domain/transfer/daylio/importedRegistrations";
import { planDaylioImport } from "#domain/transfer/daylio/planDaylioImport";
import { createImportedRegistration } from "#domain/transfer/importCandidates";
import { deriveActivityId } from "#services/activities/activityAccess";
import { parseImportText } from "#services/transfer/parseImportText";
import { readImportText } from "#services/transfer/readImportText";

/**
 * Opens the file picker. Resolves with the result of `parseImportText` and the
 * `fileName`, or with null if the user cancels.
 */
export async function pickImportFile(fileSystem, { now, onProgress }) {
  // No type filter: Android's file providers disagree on the type of a CSV.
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) {
    return null;
  }
  const [{ uri, name: fileName }] = assets;
  try {
    onProgress(0);
    const content = await readImportText(fileSystem, uri);
    return {
      fileName,
      ...(await parseImportText(content, { now, onProgress })),
    };
  } finally {
    await fileSystem.removeFile(uri);
  }
}

/**
 * Returns the `newCandidates` of `file`, which the journal neither has nor has
 * deleted, and the `upgrades` of `planDaylioImport`.
 */
export function planImport({ collections }, { sourceName, candidates }) {
  const { getStoredIds, getStoredRecord } = collections.registrations;
  return sourceName === "daylio"
    ? planDaylioImport(candidates, getStoredIds().map(getStoredRecord))
    : {
        newCandidates: candidates.filter(({ id }) => !getStoredRecord(id)),
        upgrades: [],
      };
}

/** Saves the new activities of `candidates`. Resolves with `getActivityKeys(candidate)`. */
async function saveActivities(
  collection,
  candidates,
  { fileDigest, getActivityLabel },
) {
  const names = uniq(candidates.flatMap(({ activityNames }) => activityNames));
  const ids = await Promise.all(
    names.map((name) => deriveActivityId(name, fileDigest)),
  );
  const idsByName = new Map(zip(names, ids));
  await collection.load();
  collection.assertLoaded();
  const { keysByName, newActivities } = resolveActivityNames(names, {
    records: collection.getRecords(),
    getActivityLabel,
    getNewId: (name) => idsByName.get(name),
  });
  await collection.saveManyGenerated(newActivities);
  return ({ activities, activityNames }) =>
    uniq([...activities, ...activityNames.map((name) => keysByName.get(name))]);
}

/**
 * Saves what `planImport` finds in `file`. Idempotent: each new registration is
 * insert-if-absent by id, here and on the server.
 */
export async function importFile(
  services,
  file,
  { moodsByLabel, isShared, getActivityLabel, onProgress },
) {
  const { activities, registrations } = services.collections;
  const { newCandidates, upgrades } = planImport(services, file);
  const getActivityKeys = await saveActivities(
    activities,
    [...newCandidates, ...upgrades.map(({ candidate }) => candidate)],
    { fileDigest: file.digest, getActivityLabel },
  );
  const options = {
    clientId: services.userId,
    moodsByLabel,
    isShared,
    getActivityKeys,
  };

  // `updatedAt` is unchanged, since it marks an edit by the user.
  await registrations.saveMany(
    upgrades.map(({ record, candidate }) => ({
      ...record,
      activities: getActivityKeys(candidate),
      situation: candidate.situation,
    })),
  );
  await registrations.saveManyGenerated(
    newCandidates.map((candidate) =>
      createImportedRegistration(candidate, options),
    ),
    onProgress,
  );
}

/** Makes every registration from Daylio private, or shares the unedited ones. */
export function setDaylioPrivacy(
  { collections: { registrations } },
  isPrivate,
) {
  const { shared, shareable } = partitionDaylioImport(
    registrations.getRecords(),
  );
  return registrations.saveMany(
    (isPrivate ? shared : shareable).map((record) => ({
      ...record,
      isPrivate,
    })),
  );
}
