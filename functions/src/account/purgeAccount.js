import { getFirestore } from "firebase-admin/firestore";

import { queryConnections } from "../connections/queryConnections.js";
import { deleteDocumentTree } from "../database/deleteDocuments.js";
import { forEachDocument } from "../database/forEachDocument.js";
import { endAccess } from "./endAccess.js";

function deleteDocuments(query) {
  return forEachDocument(query, ({ ref }) => ref.delete());
}

function deleteDocumentTrees(query) {
  return forEachDocument(query, ({ ref }) => deleteDocumentTree(ref));
}

// Only the client can read an ended treatment, so all of it goes with them.
async function purgeClientData(firestore, client) {
  await deleteDocumentTrees(
    firestore.collection("sessions").where("clientId", "==", client.id),
  );
  // The topics of a cancelled session have no parent that a query could find.
  await deleteDocuments(
    firestore
      .collectionGroup("agendaTopics")
      .where("authorId", "==", client.id),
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
      await ref.update({ therapistEmail: null });
    },
  );
  await firestore.doc(`therapistProfiles/${therapist.id}`).delete();
}

/**
 * Removes the data of a user who has `deletedAt`. Every step can be repeated,
 * and the user document goes last, so that it marks an unfinished purge.
 */
export async function purgeAccount(user) {
  const firestore = getFirestore();
  await endAccess(user);
  if (user.role === "client") {
    await purgeClientData(firestore, user);
  } else {
    await purgeTherapistData(firestore, user);
  }
  await deleteDocuments(
    firestore.collection("helpTickets").where("userId", "==", user.id),
  );
  await deleteDocumentTree(firestore.doc(`users/${user.id}`));
}
