import { identity } from "es-toolkit";

/**
 * Returns `record` in the current shape of its CollectionDefinition. Call it
 * wherever a record enters the app.
 */
export function normalizeRecord(
  { defaults = {}, upgradeRecord = identity },
  record,
) {
  if (record.isDeleted) {
    return record;
  }
  // A launch passes every record through here, so a complete one is not copied.
  const isComplete = Object.keys(defaults).every((name) => name in record);
  return upgradeRecord(isComplete ? record : { ...defaults, ...record });
}
