import { FieldValue, getFirestore } from "firebase-admin/firestore";

import { assertTokenIsCurrent } from "../callables/caller.js";
import { assertCanRedeem, defineInviteCodeCallable } from "./invites.js";

function isRedeemedBy(client, connection) {
  return connection?.status === "active" && connection.clientId === client.id;
}

function activateConnection(auth, connectionId) {
  const firestore = getFirestore();
  const clientRef = firestore.doc(`users/${auth.uid}`);
  const connectionRef = firestore.doc(`connections/${connectionId}`);

  return firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(clientRef, connectionRef);
    const [client, connection] = snapshots.map((snapshot) => snapshot.data());
    assertTokenIsCurrent(auth, client);
    if (isRedeemedBy(client, connection)) {
      return;
    }
    assertCanRedeem(client, connection);
    transaction.update(clientRef, {
      activeTherapistId: connection.therapistId,
    });
    transaction.update(connectionRef, {
      status: "active",
      connectedAt: FieldValue.serverTimestamp(),
      // The client can read this document, and may not be the one invited.
      invitedEmail: null,
      clientId: client.id,
      clientName: client.displayName,
      clientEmail: client.email,
    });
  });
}

/** A client who repeats the call after a lost reply gets the same id. */
export const redeemInvite = defineInviteCodeCallable(
  async ({ auth, connection }) => {
    await activateConnection(auth, connection.id);
    return { connectionId: connection.id };
  },
);
