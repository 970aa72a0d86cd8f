import { getFirestore } from "firebase-admin/firestore";
import { onDocumentUpdated } from "firebase-functions/firestore";

import { queryConnections } from "./queryConnections.js";

/** Copies a changed display name into pending and active connections. */
export const copyDisplayName = onDocumentUpdated(
  { document: "users/{userId}", retry: true },
  async ({ data: { before, after }, params }) => {
    if (before.get("displayName") === after.get("displayName")) {
      return;
    }
    const firestore = getFirestore();
    await firestore.runTransaction(async (transaction) => {
      // Events arrive in any order, so the name in this one can be outdated.
      const user = (
        await transaction.get(firestore.doc(`users/${params.userId}`))
      ).data();
      if (!user) {
        return;
      }
      const connections = await transaction.get(
        queryConnections(firestore, user).where("status", "in", [
          "pending",
          "active",
        ]),
      );
      for (const { ref } of connections.docs) {
        transaction.update(ref, { [`${user.role}Name`]: user.displayName });
      }
    });
  },
);
