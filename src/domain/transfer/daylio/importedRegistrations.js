// A registration from Daylio is recognised by its id: a hexadecimal entry id,
// then the index of the part.
import { countBy, partition } from "es-toolkit";

import { isUndeleted } from "#domain/conflicts/conflictCopies";

export const ENTRY_ID_LENGTH = 32;
/** An entry id starts with this many digits of a digest of its local minute. */
export const MINUTE_DIGEST_LENGTH = 12;

const ID_LENGTH = 37;
const ID_PATTERN = /^[\da-f]{32}-\d{4}$/;

export function createPartId(entryId, partIndex) {
  return `${entryId}-${String(partIndex).padStart(4, "0")}`;
}

export function getFirstPartId({ id }) {
  return createPartId(id.slice(0, ENTRY_ID_LENGTH), 0);
}

export function isFromDaylio({ id }) {
  // The length rejects every other id several times faster than the pattern.
  return id?.length === ID_LENGTH && ID_PATTERN.test(id);
}

/**
 * Returns a predicate for those of `imported`, all from Daylio, that the user
 * has edited. An import sets `updatedAt` to `occurredAt` or, in format 1, to one
 * instant for the whole file. An edit sets it to an instant of its own.
 */
export function createEditedPredicate(imported) {
  const countsByInstant = countBy(
    imported.filter(({ updatedAt, occurredAt }) => updatedAt !== occurredAt),
    ({ updatedAt }) => updatedAt,
  );
  return ({ updatedAt, occurredAt }) =>
    updatedAt !== occurredAt && countsByInstant[updatedAt] === 1;
}

/**
 * Splits a journal's registrations from Daylio into `shared`, `shareable`
 * (private and unedited) and `withheld` (private, and edited or once deleted).
 */
export function partitionDaylioImport(registrations) {
  const imported = registrations.filter(isFromDaylio);
  const isEdited = createEditedPredicate(imported);
  const [withheld, shareable] = partition(
    imported.filter(({ isPrivate }) => isPrivate),
    (record) => isEdited(record) || isUndeleted(record),
  );
  return {
    count: imported.length,
    shared: imported.filter(({ isPrivate }) => !isPrivate),
    shareable,
    withheld,
  };
}
