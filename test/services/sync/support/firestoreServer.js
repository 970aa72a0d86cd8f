import { collection, getDocs, writeBatch } from "firebase/firestore/lite";

import { createRemoteCollection } from "#services/sync/createRemoteCollection";

import { createClient } from "../../../support/account/accounts.js";
import {
  adminFirestore,
  readCollection,
} from "../../../support/firebase/adminFirestore.js";
import { waitForIdleChannels } from "../../../support/firebase/channelRequests.js";
import { createSignedInClient } from "../../../support/firebase/firebaseClient.js";
import { writeSyncedRecords } from "../../../support/firebase/syncedRecords.js";
import { interceptNextCommit } from "./commitInterceptor.js";

async function readSnapshots(client, names) {
  const results = await Promise.all(
    [...names, "syncCounters"].map((name) =>
      getDocs(collection(adminFirestore, "users", client.id, name)),
    ),
  );
  return results.flatMap(({ docs }) => docs);
}

async function createBackup(client, names = ["registrations"]) {
  const backup = await readSnapshots(client, names);

  return async function restoreBackup() {
    const batch = writeBatch(adminFirestore);
    (await readSnapshots(client, names)).forEach(({ ref }) =>
      batch.delete(ref),
    );
    backup.forEach((snapshot) => batch.set(snapshot.ref, snapshot.data()));
    await waitForIdleChannels();
    await batch.commit();
  };
}

/**
 * Resolves with a SyncServer on the emulators, for `account` or a new client.
 * Use it if the rules, a transaction or the SDK can make the test fail.
 */
export async function createFirestoreServer(account) {
  const client = account ?? (await createClient());
  return {
    client,
    signIn: () => createSignedInClient(client),
    createRemote: createRemoteCollection,
    readDocuments: (name) => readCollection(`users/${client.id}/${name}`),
    writeRecords: (name, records) => writeSyncedRecords(client, name, records),
    createBackup: (names) => createBackup(client, names),
    interceptNextCommit,
  };
}
