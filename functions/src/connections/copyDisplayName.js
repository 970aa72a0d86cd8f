import { getFirestore } from "firebase-admin/firestore";
import { onDocumentUpdated } from "firebase-functions/firestore";

import { queryConnections } from "./queryConnections.js";

const OPEN_STATUSES = ["pending", "active"];

const isOpen = (connection) => OPEN_STATUSES.includes(connection.get("status"));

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
      // The query needs no lock: a later connection starts with the new name.
      const { docs } = await queryConnections(firestore, user)
        .where("status", "in", OPEN_STATUSES)
        .select()
        .get();
      const connections = await Promise.all(
        docs.map(({ ref }) => transaction.get(ref)),
      );
      for (const { ref } of connections.filter(isOpen)) {
        transaction.update(ref, { [`${user.role}Name`]: user.displayName });
      }
    });
  },
);
