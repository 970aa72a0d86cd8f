import { isEqual } from "es-toolkit";

import { createId } from "#domain/ids";
import { getContent } from "#services/collections/recordContent";

const MAX_SAVE_IDS = 20;

// No device has seen merged content, so none may overwrite it as its own.
const MERGE_DEVICE_ID = "merge";

function isBasedOnDocument(record, document, deviceId) {
  const hasMissedOnlyOwnWrites =
    document.deviceId === deviceId && record.revision >= record.foreignRevision;
  return document.revision === record.revision || hasMissedOnlyOwnWrites;
}

/**
 * Returns the documents, without revisions, that a push of `record` writes:
 * none, the record's own, or that and a conflict copy. `document` is the
 * record's server document, or undefined.
 */
export function planWrite({ record, document, deviceId, resolveConflict }) {
  const local = getContent(record);
  if (!document) {
    return [{ ...local, deviceId, saveIds: [record.saveId] }];
  }

  const remote = getContent(document);
  if (document.saveIds.includes(record.saveId) || isEqual(local, remote)) {
    return [];
  }
  const saveIds = [...document.saveIds, record.saveId].slice(-MAX_SAVE_IDS);
  if (isBasedOnDocument(record, document, deviceId)) {
    return [{ ...local, deviceId, saveIds }];
  }
  if (record.isGenerated) {
    return [];
  }

  const { resolved, copy } = resolveConflict({ local, remote });
  if (isEqual(resolved, remote)) {
    return [];
  }
  const writerId = isEqual(resolved, local) ? deviceId : MERGE_DEVICE_ID;
  const writes = [{ ...resolved, deviceId: writerId, saveIds }];
  if (copy) {
    writes.push({ ...copy, id: createId(), deviceId, saveIds: [createId()] });
  }
  return writes;
}
