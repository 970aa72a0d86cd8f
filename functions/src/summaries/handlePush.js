import { getFirestore } from "firebase-admin/firestore";
import { onDocumentWritten } from "firebase-functions/firestore";

import { queryConnections } from "../connections/queryConnections.js";
import { SUMMARY_SOURCES } from "./summarySources.js";
import { updateSummary } from "./updateSummary.js";

/**
 * Updates the summary of a client's active connection. A push raises its
 * collection's counter once, however many records it holds.
 */
export const handlePush = onDocumentWritten(
  { document: "users/{userId}/syncCounters/{collectionName}", retry: true },
  async ({ params: { userId, collectionName } }) => {
    if (!Object.hasOwn(SUMMARY_SOURCES, collectionName)) {
      return;
    }
    const client = { id: userId, role: "client" };
    const { docs } = await queryConnections(getFirestore(), client)
      .where("status", "==", "active")
      .limit(1)
      .select()
      .get();
    for (const { ref } of docs) {
      await updateSummary(ref, { sourceNames: [collectionName] });
    }
  },
);
