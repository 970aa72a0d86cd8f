import { getFirestore, Timestamp } from "firebase-admin/firestore";
import { onSchedule } from "firebase-functions/scheduler";

import { DAILY_SCHEDULE } from "../config/dailySchedule.js";
import { DAY_MS } from "../config/durations.js";
import { deleteDocumentTree } from "../database/deleteDocuments.js";
import { forEachDocument } from "../database/forEachDocument.js";

const UPLOAD_TIMEOUT_MS = DAY_MS;

async function deleteUploadIfOrphaned(attachment) {
  const connectionRef = attachment.ref.parent.parent;
  const messageQuery = connectionRef
    .collection("messages")
    .where("attachmentId", "==", attachment.id)
    .limit(1);
  const lastChunkRef = attachment.ref
    .collection("chunks")
    .doc(String(attachment.get("chunkCount") - 1));

  const isOrphaned = await getFirestore().runTransaction(
    async (transaction) => {
      const messages = await transaction.get(messageQuery);
      if (messages.empty) {
        // Without the last chunk, the rules deny a later message for it.
        transaction.delete(lastChunkRef);
      } else {
        transaction.update(attachment.ref, { hasMessage: true });
      }
      return messages.empty;
    },
  );
  if (isOrphaned) {
    await deleteDocumentTree(attachment.ref);
  }
}

/** Deletes uploads that no message references, and sets `hasMessage` on the others. */
export const deleteOrphanedUploads = onSchedule(DAILY_SCHEDULE, () => {
  const uncheckedUploads = getFirestore()
    .collectionGroup("attachments")
    .where("hasMessage", "==", false)
    .where(
      "createdAt",
      "<",
      Timestamp.fromMillis(Date.now() - UPLOAD_TIMEOUT_MS),
    );
  return forEachDocument(uncheckedUploads, deleteUploadIfOrphaned);
});
