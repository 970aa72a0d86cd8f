import { chunk } from "es-toolkit";
import { getAuth } from "firebase-admin/auth";

import { deleteAccount } from "../../functions/src/account/deleteAccount.js";
import { OPERATOR_ID } from "../../functions/src/audit/auditEvents.js";
import {
  closeConnection,
  deleteInvite,
} from "../../functions/src/connections/closeConnection.js";
import { forEachDocument } from "../../functions/src/database/forEachDocument.js";
import { askConfirmation } from "../askConfirmation.js";
import { createAction } from "../createAction.js";
import { readQuery } from "../documents.js";
import { formatTable } from "../format.js";
import { listTherapists } from "./therapists.js";

const MAX_AUTH_LOOKUP_COUNT = 100;

async function findUsersWithoutAuthAccount(firestore) {
  const users = await readQuery(
    firestore
      .collection("users")
      .where("deletedAt", "==", null)
      .select("id", "email", "role"),
  );
  const missingIds = new Set();
  for (const batch of chunk(users, MAX_AUTH_LOOKUP_COUNT)) {
    const { notFound } = await getAuth().getUsers(
      batch.map(({ id }) => ({ uid: id })),
    );
    notFound.forEach(({ uid }) => missingIds.add(uid));
  }
  return users.filter(({ id }) => missingIds.has(id));
}

/** Resolves with the number of connections that had `status`. */
async function forEachConnection(firestore, status, operation) {
  let count = 0;
  await forEachDocument(
    firestore.collection("connections").where("status", "==", status),
    (connection) => {
      count += 1;
      return operation(connection);
    },
  );
  return count;
}

// The backup also holds an older epoch, so an increment could repeat a value.
async function raiseEpoch(firestore) {
  const config = await firestore.doc("config/app").get();
  const epoch = Math.max(
    (config.get("epoch") ?? 0) + 1,
    config.readTime.toMillis(),
  );
  await config.ref.set({ epoch }, { merge: true });
  return epoch;
}

async function purgeIfConfirmed(users, terminal) {
  if (users.length === 0) {
    return "Every user has an Auth account.";
  }
  const isConfirmed = await askConfirmation(terminal, [
    "These users have no Auth account, so the backup has revived deleted data:",
    ...formatTable(
      ["ID", "ROLE", "E-MAIL"],
      users.map(({ id, role, email }) => [id, role, email]),
    ),
    "Purge their data? This cannot be undone.",
  ]);
  if (!isConfirmed) {
    return "Nothing was purged. Run this command again to purge them.";
  }
  for (const user of users) {
    await deleteAccount(user, { actorId: OPERATOR_ID });
  }
  return `Purges started: ${users.length}.`;
}

// Idempotent: a retry completes an interrupted run.
async function finishRestore(firestore, terminal) {
  const inviteCount = await forEachConnection(firestore, "pending", ({ ref }) =>
    deleteInvite(ref),
  );
  const connectionCount = await forEachConnection(
    firestore,
    "active",
    ({ id }) =>
      closeConnection(firestore, { connectionId: id, endedBy: "operator" }),
  );
  const epoch = await raiseEpoch(firestore);
  const users = await findUsersWithoutAuthAccount(firestore);
  return [
    `Epoch: ${epoch}. Connections ended: ${connectionCount}. Invites revoked: ${inviteCount}.`,
    await purgeIfConfirmed(users, terminal),
    "",
    "Repeat each deactivation, suspension and second-factor reset since the backup:",
    ...(await listTherapists(firestore, {})),
  ];
}

export function addRestoreCommands(program, terminal) {
  program
    .command("restore")
    .description("repair what restoring a Firestore backup has undone")
    .command("finish")
    .description("end every connection and invite, and make phones reconcile")
    .action(
      createAction((firestore) => finishRestore(firestore, terminal), {
        usesAuth: true,
      }),
    );
}
