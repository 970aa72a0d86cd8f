import { getFirestore } from "firebase-admin/firestore";

import { closeUserConnections } from "../connections/closeConnection.js";
import { deleteAuthAccount } from "./authAccounts.js";

/** Closes a deleted user's connections, and deletes their Auth account. */
export async function endAccess({ id, role, deletedBy }) {
  await closeUserConnections(getFirestore(), {
    userId: id,
    role,
    endedBy: role,
    actorId: deletedBy,
  });
  await deleteAuthAccount(id);
}
