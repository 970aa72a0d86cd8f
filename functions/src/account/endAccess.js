import { getFirestore } from "firebase-admin/firestore";

import { closeUserConnections } from "../connections/closeConnection.js";
import { deleteAuthAccount } from "../users/authAccounts.js";

/** Ends a deleted user's connections and sign-in, which frees their address. */
export async function endAccess({ id, role }) {
  await closeUserConnections(getFirestore(), {
    userId: id,
    role,
    endedBy: role,
  });
  await deleteAuthAccount(id);
}
