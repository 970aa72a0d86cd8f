export function markCopy(copy, originalId) {
  return { ...copy, conflictOfId: originalId };
}

export function markUndeleted(record) {
  return { ...record, conflictOfId: record.id };
}

/** A conflict copy repeats another record, so it counts in no figure. */
export function isConflictCopy({ id, conflictOfId }) {
  return Boolean(conflictOfId) && conflictOfId !== id;
}

/** True after an edit wins a conflict with a deletion, until the next save. */
export function isUndeleted({ id, conflictOfId }) {
  return conflictOfId === id;
}

/**
 * Returns the records that count in a figure. Without a copy that is `records`
 * itself, so results that are cached by the array still apply.
 */
export function omitConflictCopies(records) {
  const counted = records.filter((record) => !isConflictCopy(record));
  return counted.length === records.length ? records : counted;
}
