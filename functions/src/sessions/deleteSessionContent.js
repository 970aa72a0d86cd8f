import { getFirestore } from "firebase-admin/firestore";
import { onDocumentDeleted } from "firebase-functions/firestore";

import { deleteSubcollections } from "../database/deleteDocuments.js";

/** Deleting a document does not delete its subcollections. */
export const deleteSessionContent = onDocumentDeleted(
  { document: "sessions/{sessionId}", retry: true },
  ({ params }) =>
    deleteSubcollections(getFirestore().doc(`sessions/${params.sessionId}`)),
);
