import { getFirestore } from "firebase-admin/firestore";

import { queryConnections } from "../connections/queryConnections.js";
import { deleteDocumentTree } from "../database/deleteDocuments.js";
import { forEachDocument } from "../database/forEachDocument.js";
import { getAccountTombstoneRef } from "./deletedAccounts.js";
import { endAccess } from "./endAccess.js";

function deleteDocuments(query) {
  return forEachDocument(query, ({ ref }) => ref.delete());
}

function deleteDocumentTrees(query) {
  return forEachDocument(query, ({ ref }) => deleteDocumentTree(ref));
}

// Deletes every session and connection with this `clientId`: after a
// connection ends, only its client can read them. Therapists' private notes on
// the client are deleted too.
async function purgeClientData(firestore, client) {
  await deleteDocumentTrees(
    firestore.collection("sessions").where("clientId", "==", client.id),
  );
  // Release 1.0.0 deleted a cancelled session, which could orphan its topics.
  await deleteDocuments(
    firestore
      .collectionGroup("agendaTopics")
      .where("authorId", "==", client.id),
  );
  await deleteDocuments(
    firestore
      .collectionGroup("privateNotes")
      .where("clientId", "==", client.id),
  );
  await deleteDocumentTrees(queryConnections(firestore, client));
}

// Clients keep their own messages and tasks, and their ended sessions with the
// notes and the name of the therapist who wrote them.
async function purgeTherapistData(firestore, therapist) {
  await forEachDocument(
    queryConnections(firestore, therapist),
    async ({ ref }) => {
      await deleteDocuments(
        ref.collection("messages").where("senderId", "==", therapist.id),
      );
      await deleteDocumentTrees(
        ref.collection("attachments").where("ownerId", "==", therapist.id),
      );
      await ref.collection("readReceipts").doc(therapist.id).delete();
      await ref.update({ therapistEmail: null, unreadCounts: {} });
    },
  );
  await firestore.doc(`therapistProfiles/${therapist.id}`).delete();
}

/**
 * Deletes the data of a user who has `deletedAt`. Idempotent. The user document
 * is deleted last, so it marks an interrupted purge.
 */
export async function purgeAccount(user) {
  const firestore = getFirestore();
  await getAccountTombstoneRef(user.id).set({});
  await endAccess(user);
  if (user.role === "client") {
    await purgeClientData(firestore, user);
  } else {
    await purgeTherapistData(firestore, user);
  }
  await deleteDocuments(
    firestore.collection("helpTickets").where("userId", "==", user.id),
  );
  await deleteDocuments(
    firestore
      .collection("connections")
      .where("status", "==", "pending")
      .where("invitedEmail", "==", user.email),
  );
  await deleteDocumentTree(firestore.doc(`users/${user.id}`));
}
