import { Mutex } from "async-mutex";
import { isEqual, mapKeys, noop, omit, omitBy, pick } from "es-toolkit";
import { doc, getDocFromServer, updateDoc } from "firebase/firestore";

import { AppError } from "#domain/errors";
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
    defaultValues: {
      serverProfile: null,
      pendingChanges: {},
      // True from a deletion request until the account is seen to exist still.
      isDeletionRequested: false,
    },
  });
  // Overlapping pushes could mark a value as stored while an older one follows.
  const pushMutex = new Mutex();
  let unsubscribe = null;

  const getPendingChanges = () => state.getValues().pendingChanges;
  const countPendingChanges = () => Object.keys(getPendingChanges()).length;

  async function storeUser(user) {
    const values = {
      ...state.getValues(),
      serverProfile: convertToProfile(user),
      isDeletionRequested: false,
    };
    if (!isEqual(values, state.getValues())) {
      // The server holds this data, so a failed write loses nothing.
      await state.replace(values).catch(noop);
    }
  }

  /** Needs the network only the first time on a device. */
  async function fetchIfMissing() {
    if (state.getValues().serverProfile !== null) {
      return;
    }
    const snapshot = await getDocFromServer(reference);
    if (!snapshot.exists()) {
      throw new AppError("unauthenticated", `User ${userId} has no document`);
    }
    await storeUser(snapshot.data());
  }

  async function pushChanges() {
    const changes = getPendingChanges();
    if (!connectivity.isOnline() || countPendingChanges() === 0) {
      return;
    }
    await updateDoc(reference, convertToFieldPaths(changes));
    // After `stop`, a write would restore what a sign-out has removed.
    if (!unsubscribe) {
      return;
    }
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
  const requestPush = () => pushMutex.runExclusive(pushChanges).catch(noop);

  /** Resolves when `changes` are on the device. */
  async function update(changes) {
    const pendingChanges = { ...getPendingChanges(), ...changes };
    await state.update({ pendingChanges });
    requestPush();
  }

  /** Returns the user document `user` as it will be after the next push. */
  function applyPendingChanges(user) {
    const changes = getPendingChanges();
    return {
      ...user,
      ...pick(changes, TOP_LEVEL_FIELDS),
      preferences: { ...user.preferences, ...omit(changes, TOP_LEVEL_FIELDS) },
    };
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
    unsubscribe?.();
    unsubscribe = null;
    await state.waitForWrites();
  }

  /** Resolves with the storage keys that still hold pending changes. */
  async function removeSyncedData() {
    if (countPendingChanges() === 0) {
      return [];
    }
    await storage.setItem(state.key, { pendingChanges: getPendingChanges() });
    return [state.key];
  }

  return {
    store: state.store,
    getProfile: () => selectProfile(state.getValues()),
    load: state.load,
    fetchIfMissing,
    update,
    countPendingChanges,
    applyPendingChanges,
    isDeletionRequested: () => state.getValues().isDeletionRequested,
    setDeletionRequested: (isDeletionRequested) =>
      state.update({ isDeletionRequested }).catch(noop),
    start,
    stop,
    removeSyncedData,
  };
}
