import { compact, isPlainObject, partition } from "es-toolkit";

import { activitySchema } from "#domain/activities/activities";
import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";
import { normalizeRecord } from "#domain/collections/normalizeRecord";
import { EXPORT_FORMAT, EXPORT_VERSION } from "#domain/transfer/exportFormat";
import { ImportFileError } from "#domain/transfer/importErrors";
import {
  assertNameCount,
  assertRowCount,
  isOversizedList,
} from "#domain/transfer/importLimits";
import { parseJson } from "#domain/transfer/parseJson";
import { registrationSchema } from "#domain/journal/registration";

const JSON_START = /^\s*(?:\[\s*)?\{/;
// An id becomes a segment of a Firestore path.
const ID_PATTERN = /^[a-z\d][\w-]{0,127}$/i;

const importedRegistrationSchema = registrationSchema
  .refine(({ id }) => ID_PATTERN.test(id), { path: ["id"] })
  .refine(
    ({ conflictOfId }) =>
      conflictOfId === null || ID_PATTERN.test(conflictOfId),
    { path: ["conflictOfId"] },
  );

function parseRow({ rowNumber, record, hasRepeatedId }) {
  const rejectField = (value) => ({
    rowError: { rowNumber, reason: "field", value },
  });
  if (!isPlainObject(record)) {
    return rejectField("id");
  }
  if (Object.values(record).some(isOversizedList)) {
    return { rowError: { rowNumber, reason: "long-list", value: "" } };
  }
  const { data, error } = importedRegistrationSchema.safeParse(
    normalizeRecord(COLLECTION_DEFINITIONS.registrations, record),
  );
  if (error) {
    return rejectField(error.issues[0].path.join("."));
  }
  return hasRepeatedId ? rejectField("id") : { entry: data };
}

function createRows(records) {
  const earlierIds = new Set();
  return records.map((record, index) => {
    const hasRepeatedId = earlierIds.has(record?.id);
    earlierIds.add(record?.id);
    return { rowNumber: index + 1, record, hasRepeatedId };
  });
}

/** Returns whether `text` starts with a JSON object, or an array of objects. */
export function startsAsJson(text) {
  return JSON_START.test(text);
}

/** Own activities are imported by name, since their ids belong to one account. */
function createEntryConverter(activities) {
  assertNameCount(activities.length);
  const namesById = new Map(
    compact(
      activities.map((record) => activitySchema.safeParse(record).data),
    ).map(({ id, name }) => [id, name]),
  );
  const getName = (key) => namesById.get(key);
  return function convertEntry(registration) {
    const [namedKeys, otherKeys] = partition(registration.activities, getName);
    return [
      {
        ...registration,
        activities: otherKeys,
        activityNames: namedKeys.map(getName),
      },
    ];
  };
}

/**
 * Returns `{ rows, parseRow, convertEntry }` for the registrations of a Tidenote
 * export. `parseRow` gives `{ entry }` or `{ rowError }`, and `convertEntry` an
 * entry's candidates. Throws an ImportFileError for any other text.
 */
export function openJsonExport(jsonText) {
  const {
    format,
    version = EXPORT_VERSION,
    activities = [],
    registrations,
  } = parseJson(jsonText, "invalid-json") ?? {};
  const isExport =
    format === EXPORT_FORMAT &&
    Number.isInteger(version) &&
    [activities, registrations].every(Array.isArray);
  if (!isExport) {
    throw new ImportFileError("unknown-json");
  }
  if (version > EXPORT_VERSION) {
    throw new ImportFileError("newer-version");
  }
  assertRowCount(registrations.length);
  return {
    rows: createRows(registrations),
    parseRow,
    convertEntry: createEntryConverter(activities),
  };
}
