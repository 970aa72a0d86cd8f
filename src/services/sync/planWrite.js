import { isEqual, pick, union } from "es-toolkit";

import { normalizeRecord } from "#domain/collections/normalizeRecord";
import { createId } from "#domain/common/ids";
import { findBase } from "#domain/conflicts/bases";
import { mergeRecords } from "#domain/conflicts/mergeRecords";
import {
  hasLostSaves,
  includesHistory,
  MAX_SAVE_IDS,
} from "#domain/conflicts/saveHistory";
import { getContent } from "#services/collections/recordContent";

// No device has seen merged content, so none may overwrite it as its own.
const MERGE_DEVICE_ID = "merge";
const SERVER_DEVICE_ID = "server";

function isBasedOnDocument(record, document, deviceId) {
  const isSameVersion = record.serverSaveIds
    ? isEqual(document.saveIds, record.serverSaveIds)
    : document.revision === record.revision;
  const hasMissedOnlyOwnWrites =
    document.deviceId === deviceId && record.revision >= record.foreignRevision;
  return isSameVersion || hasMissedOnlyOwnWrites;
}

/** Resolves a record against a document from a restored backup. */
function resolveLostSaves({ record, document, definition }, { local, remote }) {
  const { serverSaveIds = [], isRequeued } = record;
  const unshare = (content) =>
    content.isDeleted
      ? content
      : { ...content, ...definition.merge.privateValues };

  if (includesHistory(serverSaveIds, document.saveIds)) {
    return { resolved: local };
  }
  // The restore ends every connection, which unshares documents of the backup.
  if (
    document.deviceId === SERVER_DEVICE_ID &&
    (definition.merge.privateValues || hasRestoredValues(definition, remote)) &&
    includesHistory(serverSaveIds, document.saveIds.slice(0, -1))
  ) {
    return { resolved: unshare(local) };
  }
  // The common ancestor is unknown, so either text can hold what the other removed.
  const { resolved, copy } = mergeRecords(
    definition,
    isRequeued ? { local: remote, remote: local } : { local, remote },
    createId(),
  );
  return { resolved: copy ? unshare(resolved) : resolved, copy };
}

/** Returns `{ resolved, copy }` to write, or null if `document` stays. */
function resolveRecord(parameters, local) {
  const { record, document, deviceId, definition } = parameters;
  if (!document) {
    const wasSynced = record.revision > 0;
    return { resolved: wasSynced ? restoreContent(definition, local) : local };
  }
  if (document.saveIds.includes(record.saveId)) {
    return null;
  }
  const remote = normalizeRecord(definition, getContent(document));
  const isEdit = !record.isGenerated && !record.isRequeued;
  if (isEqual(local, remote)) {
    // The write raises the counter, which fails any abandoned commit.
    return isEdit ? { resolved: local } : null;
  }
  if (hasLostSaves(record, document)) {
    // The rules deny a write that reverts a document's `restoredValues`.
    const isReleased = hasRestoredValues(definition, remote);
    return resolveLostSaves(parameters, {
      local: isReleased ? restoreContent(definition, local) : local,
      remote,
    });
  }
  if (record.isRequeued) {
    return null;
  }

  const storedBase = findBase(record, document);
  const base = storedBase && normalizeRecord(definition, storedBase);
  const hasConflict =
    base && !remote.isDeleted
      ? !isEqual(base, remote)
      : !isBasedOnDocument(record, document, deviceId);
  if (!hasConflict) {
    return { resolved: local };
  }
  return isEdit
    ? mergeRecords(definition, { base, local, remote }, createId())
    : null;
}

function restoreContent({ restoredValues = {} }, content) {
  return { ...content, ...pick(restoredValues, Object.keys(content)) };
}

function hasRestoredValues(definition, content) {
  return (
    Boolean(definition.restoredValues) &&
    isEqual(restoreContent(definition, content), content)
  );
}

function getNextSaveIds({ record, document }, isUnchanged) {
  const { serverSaveIds = [], saveId, isRequeued } = record;
  const saveIds = union(
    document?.saveIds ?? [],
    !document || hasLostSaves(record, document) ? serverSaveIds : [],
  );
  // Restoring a version is no new save: another device may hold its successor.
  const isRestoredVersion =
    isRequeued && isUnchanged && serverSaveIds.length > 0;
  return (isRestoredVersion ? saveIds : [...saveIds, saveId]).slice(
    -MAX_SAVE_IDS,
  );
}

/**
 * Returns the documents, without revisions, that a push of `record` writes:
 * none, the record's own, or that and a conflict copy. `parameters` is
 * `{ record, document, deviceId, definition }`, where `document` is the record's
 * server document, or undefined.
 */
export function planWrite(parameters) {
  const { record, deviceId } = parameters;
  const local = getContent(record);
  const resolution = resolveRecord(parameters, local);
  if (!resolution) {
    return [];
  }
  const { resolved, copy } = resolution;
  const isUnchanged = isEqual(resolved, local);
  const write = {
    ...resolved,
    deviceId: isUnchanged && !record.isRequeued ? deviceId : MERGE_DEVICE_ID,
    saveIds: getNextSaveIds(parameters, isUnchanged),
  };
  return copy ? [write, { ...copy, deviceId, saveIds: [createId()] }] : [write];
}
