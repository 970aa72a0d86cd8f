import { mapKeys, noop, omitBy, pick } from "es-toolkit";
import { doc, getDocFromServer, updateDoc } from "firebase/firestore";

import { subscribeWhileOnline } from "#services/app/connectivity";
import { subscribeToDocument } from "#services/firebase/snapshots";
import { createPersistedValues } from "#services/storage/createPersistedValues";

const TOP_LEVEL_FIELDS = [
  "displayName",
  "email",
  "gpPhone",
  "activeTherapistId",
];

function convertToProfile(user) {
  return { ...pick(user, TOP_LEVEL_FIELDS), ...user.preferences };
}

function convertToFieldPaths(changes) {
  return mapKeys(changes, (value, name) =>
    TOP_LEVEL_FIELDS.includes(name) ? name : `preferences.${name}`,
  );
}

export function selectProfile({ serverProfile, pendingChanges }) {
  return { ...serverProfile, ...pendingChanges };
}

/**
 * Keeps the user document on the device as one flat profile that can be edited
 * offline. Calls `onAccessDenied` when the account was deleted or this device's
 * sign-in was revoked.
 */
export function createProfileService({
  firestore,
  storage,
  connectivity,
  userId,
  onAccessDenied,
}) {
  const reference = doc(firestore, "users", userId);
  const state = createPersistedValues({
    storage,
    key: "profile",
    defaultValues: { serverProfile: null, pendingChanges: {} },
  });
  let unsubscribe = noop;

  function storeUser(user) {
    // The server holds this data, so a failed write loses nothing.
    return state.update({ serverProfile: convertToProfile(user) }).catch(noop);
  }

  /** Needs the network only the first time on a device. */
  async function load() {
    await state.load();
    if (state.getValues().serverProfile === null) {
      const snapshot = await getDocFromServer(reference);
      await storeUser(snapshot.data());
    }
  }

  async function pushChanges() {
    const changes = state.getValues().pendingChanges;
    if (!connectivity.isOnline() || Object.keys(changes).length === 0) {
      return;
    }
    await updateDoc(reference, convertToFieldPaths(changes));
    const { serverProfile, pendingChanges } = state.getValues();
    await state.update({
      serverProfile: { ...serverProfile, ...changes },
      pendingChanges: omitBy(
        pendingChanges,
        (value, name) => value === changes[name],
      ),
    });
  }

  // Changes that fail stay pending, and go with the next change or reconnect.
  const requestPush = () => pushChanges().catch(noop);

  /** Resolves when `changes` are on the device. */
  async function update(changes) {
    const { pendingChanges } = state.getValues();
    await state.update({ pendingChanges: { ...pendingChanges, ...changes } });
    requestPush();
  }

  function start() {
    unsubscribe = subscribeWhileOnline(connectivity, () => {
      requestPush();
      return subscribeToDocument(
        reference,
        (user) =>
          user && !user.deletedAt ? storeUser(user) : onAccessDenied(),
        (error) => error.code === "permission-denied" && onAccessDenied(),
      );
    });
  }

  async function stop() {
    unsubscribe();
    await state.waitForWrites();
  }

  /** Resolves with the storage keys that still hold pending changes. */
  async function removeSyncedData() {
    const { pendingChanges } = state.getValues();
    if (Object.keys(pendingChanges).length === 0) {
      return [];
    }
    await storage.setItem(state.key, { pendingChanges });
    return [state.key];
  }

  return {
    store: state.store,
    getProfile: () => selectProfile(state.getValues()),
    load,
    update,
    start,
    stop,
    removeSyncedData,
  };
}
