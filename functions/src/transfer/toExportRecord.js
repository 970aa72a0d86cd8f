import { mapValues, omit } from "es-toolkit/object";
import { Timestamp } from "firebase-admin/firestore";

const INTERNAL_FIELDS = [
  "closingMessageId",
  "deviceId",
  "hasEndingNotice",
  "hasMessage",
  "isDeleted",
  "isMailed",
  "revision",
  "saveIds",
  "summary",
  "secondFactorId",
  "tokensValidAfter",
  "unreadCounts",
  "unreadMailSince",
  "versionId",
];

const PARENT_ID_FIELDS = {
  attachments: "attachmentId",
  connections: "connectionId",
  sessions: "sessionId",
};

/** Returns a document as JSON, with its own id and that of its parent. */
export function toExportRecord(snapshot) {
  const fields = mapValues(omit(snapshot.data(), INTERNAL_FIELDS), (value) =>
    value instanceof Timestamp ? value.toDate().toISOString() : value,
  );
  const parentRef = snapshot.ref.parent.parent;
  const parentIdField = PARENT_ID_FIELDS[parentRef?.parent.id];
  return {
    id: snapshot.id,
    ...(parentIdField && { [parentIdField]: parentRef.id }),
    ...fields,
  };
}
