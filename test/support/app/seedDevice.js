import { noop, pick } from "es-toolkit";

import { createUserLifecycle } from "#services/account/createUserLifecycle";
import { createAppServices } from "#services/app/createAppServices";
import { createEncryptedStorage } from "#services/storage/createEncryptedStorage";
import { FIRST_SCHEMA_VERSION } from "#services/storage/storageMigrations";
import { createCursor } from "#services/sync/createCursor";
import { storeDocuments } from "#services/sync/storeDocuments";

import {
  buildSyncedDocuments,
  buildUserDocument,
} from "../../../dev/seed/documents.js";
import { createOfflineClient } from "../firebase/offlineClient.js";

/** Stores the user as the Auth SDK does after a sign-in. */
function storeAuthUser(storage, { name, options }, account) {
  const user = {
    uid: account.id,
    email: account.email,
    emailVerified: true,
    isAnonymous: false,
    providerData: [{ providerId: "password", uid: account.email }],
    stsTokenManager: { refreshToken: "offline" },
  };
  return storage.setItem(
    `firebase:authUser:${options.apiKey}:${name}`,
    JSON.stringify(user),
  );
}

function storeServerProfile(storage, account, profile) {
  const user = buildUserDocument(account);
  const serverProfile = {
    ...pick(user, ["displayName", "email", "gpPhone", "activeTherapistId"]),
    ...user.preferences,
    ...profile,
  };
  return storage.setItem("profile", { serverProfile });
}

async function storeFirstPull(storage, collection, records) {
  if (records.length > 0) {
    await collection.load();
    await storeDocuments({ collection }, buildSyncedDocuments(records, 0));
  }
  const cursor = createCursor({
    storage,
    name: collection.name,
    onChange: noop,
  });
  await cursor.load();
  await cursor.save({ revision: records.length, hasCompletedFirstPull: true });
}

/**
 * Leaves `device` as a sign-in of `account` and a first pull would. `records` is
 * keyed by collection name; null stands for a collection that was never pulled.
 */
export async function seedDevice(device, { account, profile, records = {} }) {
  const { adapters } = device;
  const openStorage = (namespace, schemaVersion) =>
    createEncryptedStorage({ ...adapters, namespace, schemaVersion });
  const storage = openStorage(account.id);
  const firebase = await createOfflineClient(device);
  // Auth clears its stored user when it starts without one.
  await firebase.auth.authStateReady();
  await storeAuthUser(
    openStorage("auth", FIRST_SCHEMA_VERSION),
    firebase.app,
    account,
  );
  await storeServerProfile(storage, account, profile);

  const { deviceSettings } = createAppServices({ firebase, adapters });
  await deviceSettings.load();
  const userSession = await createUserLifecycle({
    firebase,
    adapters,
    connectivity: adapters.connectivity,
    deviceStorage: openStorage("device"),
    deviceSettings,
  }).addUser({ userId: account.id, role: account.role });

  const { collections } = userSession.userServices;
  for (const name of Object.keys({ ...collections, ...records })) {
    if (!collections[name]) {
      throw new Error(`Role ${account.role} has no collection ${name}`);
    }
    if (records[name] !== null) {
      await storeFirstPull(storage, collections[name], records[name] ?? []);
    }
  }
  await userSession.dispose();
  await firebase.close();
}
