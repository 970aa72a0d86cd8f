import { randomUUID } from "node:crypto";

import { FieldValue } from "firebase-admin/firestore";

/**
 * Returns the reference of the one notice that `userId` can have about a
 * subject, such as ("session", sessionId). A later event thus replaces it.
 */
export function getNoticeRef(firestore, userId, subjectType, subjectId) {
  return firestore.doc(`users/${userId}/notices/${subjectType}-${subjectId}`);
}

/**
 * Writes a notice in `transaction`; `mailNotice` then announces it. `fields` are
 * a `kind` from the app's NOTICE_KINDS, ids and timestamps, never a name or text.
 */
export function writeNotice(transaction, noticeRef, fields) {
  transaction.set(
    noticeRef,
    {
      ...fields,
      id: noticeRef.id,
      // A late dismissal of the replaced notice must not remove this one.
      versionId: randomUUID(),
      createdAt: FieldValue.serverTimestamp(),
      isSeen: false,
    },
    // Keeps `isMailed` of the replaced notice.
    { merge: true },
  );
}
