import { identity } from "es-toolkit";

import {
  keepUnknownFields,
  omitKeptUnknownFields,
} from "#domain/collections/unknownFields";
import { mergeFields } from "#domain/conflicts/mergeFields";

/**
 * The `merge` of a CollectionDefinition. No function receives a tombstone.
 *
 * @typedef {object} MergeRules
 * @property {string[]} [textFields] Paths of what the user wrote, such as
 *   "steps.text". A displaced value is kept in a private copy of the record.
 * @property {string[][]} [fieldGroups] Top-level fields that merge as one value.
 * @property {object} [emptyValues] By path, the object that null stands for.
 * @property {object} [privateValues] The values that unshare a record. They
 *   apply if the versions differ in one of these fields, or one is deleted.
 * @property {(merged: object, versions: object) => object} [deriveFields]
 *   Returns `merged` with the fields that depend on others recomputed.
 * @property {(merged: object) => boolean} [isValid] If false, `local` wins
 *   whole, and `remote` becomes the copy.
 * @property {(copy: object, originalId: string) => object} [markCopy]
 * @property {(record: object) => object} [markUndeleted] Applies to a record
 *   whose edit beat its deletion.
 */

const DEFAULT_RULES = {
  privateValues: {},
  deriveFields: identity,
  isValid: () => true,
  markCopy: identity,
  markUndeleted: identity,
};

function mergeEdits(rules, versions) {
  const { merged, hasDisplacedText } = mergeFields(versions, rules);
  const record = rules.deriveFields(merged, versions);
  return rules.isValid(record)
    ? { record, needsCopy: hasDisplacedText }
    : { record: versions.local, needsCopy: true };
}

function mergeDeletion({ privateValues, markUndeleted }, { local, remote }) {
  const edited = [local, remote].find(({ isDeleted }) => !isDeleted);
  return edited ? markUndeleted({ ...edited, ...privateValues }) : remote;
}

/**
 * Resolves a conflict between the pushed `local` and the server's `remote`,
 * against `base` if it is known. Returns the `resolved` record, and a private
 * `copy` with the id `copyId` or null. No record here has sync metadata.
 */
export function mergeRecords(definition, { base, local, remote }, copyId) {
  const rules = { ...DEFAULT_RULES, ...definition.merge };
  const { privateValues } = rules;
  if (local.isDeleted || remote.isDeleted) {
    return { resolved: mergeDeletion(rules, { local, remote }), copy: null };
  }

  const { record, needsCopy } = mergeEdits(rules, { base, local, remote });
  const hasSameSharing = Object.keys(privateValues).every(
    (name) => local[name] === remote[name],
  );
  const resolved = keepUnknownFields(
    definition,
    hasSameSharing ? record : { ...record, ...privateValues },
    remote,
  );
  if (!needsCopy) {
    return { resolved, copy: null };
  }

  // With the sides swapped, the copy differs only where both changed a value.
  const displaced = mergeEdits(rules, { base, local: remote, remote: local });
  const copy = {
    ...omitKeptUnknownFields(definition, displaced.record, resolved),
    ...privateValues,
    id: copyId,
  };
  return { resolved, copy: rules.markCopy(copy, local.id) };
}
