// An unknown field is one that a newer app wrote, and that is not in this
// version's CollectionDefinition. Records here have no sync metadata.
import { mapValues, omit, pick } from "es-toolkit";

function copyUnknownKeys(target, source, knownKeys) {
  if (!target || !source) {
    return target;
  }
  if (Array.isArray(target)) {
    const findSource = ({ id }) => source.find((item) => item?.id === id);
    return target.map((item) =>
      copyUnknownKeys(item, item && findSource(item), knownKeys),
    );
  }
  return { ...target, ...omit(source, knownKeys) };
}

function pickKnownKeys(value, knownKeys) {
  return Array.isArray(value)
    ? value.map((item) => pickKnownKeys(item, knownKeys))
    : value && pick(value, knownKeys);
}

/**
 * Returns `record` with the unknown fields of `replacedRecord`. This version
 * cannot have edited them, so a different value in `record` is stale.
 */
export function keepUnknownFields(
  { fields, nestedFields = {} },
  record,
  replacedRecord,
) {
  if (
    !fields ||
    !replacedRecord ||
    replacedRecord.isDeleted ||
    record.isDeleted
  ) {
    return record;
  }
  return {
    ...copyUnknownKeys(record, replacedRecord, fields),
    ...mapValues(nestedFields, (knownKeys, name) =>
      copyUnknownKeys(record[name], replacedRecord[name], knownKeys),
    ),
  };
}

/** Returns a conflict's `copy` without the unknown fields that `resolved` keeps. */
export function omitKeptUnknownFields(
  { fields, nestedFields = {} },
  copy,
  resolved,
) {
  return {
    ...pick(copy, [...fields, "isDeleted"]),
    ...mapValues(nestedFields, (knownKeys, name) =>
      resolved[name] ? pickKnownKeys(copy[name], knownKeys) : copy[name],
    ),
  };
}
