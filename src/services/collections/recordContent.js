import { omit } from "es-toolkit";

const METADATA_FIELDS = [
  "revision",
  "foreignRevision",
  "saveId",
  "bases",
  "serverSaveIds",
  "isRequeued",
  "syncState",
  "isGenerated",
  "isSharedOnServer",
  "deviceId",
  "saveIds",
];

/**
 * Returns a local record or a server document without its sync metadata.
 * `id` and `isDeleted` are content.
 */
export function getContent(recordOrDocument) {
  return omit(recordOrDocument, METADATA_FIELDS);
}
