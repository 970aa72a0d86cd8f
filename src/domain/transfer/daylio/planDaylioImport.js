import { compact, groupBy, isEqual, pick } from "es-toolkit";

import { normalizeActivityName } from "#domain/activities/activities";
import {
  getRegistrationDate,
  getRegistrationTime,
} from "#domain/journal/registration";
import { ACTIVITY_SEPARATOR } from "#domain/transfer/daylio/createCandidates";
import {
  createEditedPredicate,
  getFirstPartId,
  isFromDaylio,
  MINUTE_DIGEST_LENGTH,
} from "#domain/transfer/daylio/importedRegistrations";

// Among the entries of one minute, the most similar ones are paired first.
const MATCHED_FIELD_LISTS = [["text", "mood"], ["text"], []];
const IMPORTED_FIELDS = ["type", "mood", "feelings", "text", "thoughtRecord"];

const isFirstPart = (record) => record.id === getFirstPartId(record);
const getMinuteDigest = ({ id }) => id.slice(0, MINUTE_DIGEST_LENGTH);
const getLocalMinute = (record) =>
  `${getRegistrationDate(record)}T${getRegistrationTime(record)}`;

/** Returns the stored record, which can be a tombstone, by candidate id. Each matches once. */
function matchEntries(candidates, storedRecords) {
  const unmatchedById = new Map(
    storedRecords.map((record) => [record.id, record]),
  );
  const matchesById = new Map();

  function matchRemaining(findRecord) {
    for (const candidate of candidates) {
      const record = !matchesById.has(candidate.id) && findRecord(candidate);
      if (record) {
        matchesById.set(candidate.id, record);
        unmatchedById.delete(record.id);
      }
    }
  }

  // The id still gives the minute after a deletion or an edit of the time.
  const minutesByDigest = new Map(
    candidates.map((candidate) => [
      getMinuteDigest(candidate),
      getLocalMinute(candidate),
    ]),
  );
  const getMinute = (record) =>
    minutesByDigest.get(getMinuteDigest(record)) ??
    (record.isDeleted ? null : getLocalMinute(record));

  matchRemaining(
    ({ id, format1Id }) =>
      unmatchedById.get(id) ?? unmatchedById.get(format1Id),
  );
  for (const fields of MATCHED_FIELD_LISTS) {
    const getKey = (record) =>
      JSON.stringify([
        getMinute(record),
        ...fields.map((field) => record[field]),
      ]);
    const recordsByKey = groupBy([...unmatchedById.values()], getKey);
    matchRemaining((candidate) => recordsByKey[getKey(candidate)]?.pop());
  }
  return matchesById;
}

function listNames(texts) {
  return compact(texts)
    .flatMap((text) => text.split(ACTIVITY_SEPARATOR))
    .map(normalizeActivityName)
    .sort();
}

/** Format 1 stored an entry's activities as its situation. */
function hasActivitiesAsSituation(record, { activityNames, situation }) {
  return (
    activityNames.length > 0 &&
    record.activities.length === 0 &&
    isEqual(
      listNames([record.situation]),
      listNames([...activityNames, situation]),
    )
  );
}

/**
 * Returns the `newCandidates` that `storedRecords`, tombstones included, do not
 * have, and `upgrades`: a `{ record, candidate }` for each unedited registration
 * whose situation is to become activities. The CSV and the backup of one diary
 * differ in mood labels and markup, so entries match by local minute too.
 */
export function planDaylioImport(candidates, storedRecords) {
  const imported = storedRecords.filter(isFromDaylio);
  const firstParts = candidates.filter(isFirstPart);
  const matchesById = matchEntries(firstParts, imported.filter(isFirstPart));
  const storedIds = new Set(imported.map(({ id }) => id));
  const isEdited = createEditedPredicate(imported);

  function isNew(candidate) {
    const firstPartId = getFirstPartId(candidate);
    const match = matchesById.get(firstPartId);
    // An interrupted import can have saved some parts of an entry.
    return !storedIds.has(candidate.id) && (!match || match.id === firstPartId);
  }

  // The only entry of a format 1 import counts as edited, so content decides too.
  const isUpgradable = ({ record, candidate }) =>
    record &&
    !record.isDeleted &&
    hasActivitiesAsSituation(record, candidate) &&
    (!isEdited(record) ||
      isEqual(pick(record, IMPORTED_FIELDS), pick(candidate, IMPORTED_FIELDS)));

  return {
    newCandidates: candidates.filter(isNew),
    upgrades: firstParts
      .map((candidate) => ({
        record: matchesById.get(candidate.id),
        candidate,
      }))
      .filter(isUpgradable),
  };
}
