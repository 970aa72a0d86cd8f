import { isEqual, mapKeys, omit, omitBy, pick } from "es-toolkit";
import { doc } from "firebase/firestore";

import { AppError } from "#domain/common/errors";
import { subscribeWhileOnline } from "#services/app/connectivity";
import { fetchDocument } from "#services/firebase/fetchDocuments";
import { subscribeToDocument } from "#services/firebase/snapshots";
import { changeDocument } from "#services/firebase/transactions";
import { createQueue } from "#services/queues/createQueue";
import { createPersistedValues } from "#services/storage/createPersistedValues";
import { createScheduler } from "#services/sync/createScheduler";

const TOP_LEVEL_FIELDS = [
  "displayName",
  "email",
  "gpPhone",
  "activeTherapistId",
];

// Written by the server, and only for a therapist. See `getRestriction`.
export const RESTRICTION_FIELDS = [
  "suspendedAt",
  "isSecondFactorRequired",
  "secondFactorId",
];

// The fallback for a damaged profile until the listener delivers the document.
const BLANK_PROFILE = {
  displayName: "",
  email: "",
  gpPhone: null,
  activeTherapistId: null,
  crisisCountry: null,
  customCrisisPhone: null,
};

function convertToProfile(user) {
  return {
    ...pick(user, [...TOP_LEVEL_FIELDS, ...RESTRICTION_FIELDS]),
    ...user.preferences,
  };
}

function convertToFieldPaths(changes) {
  return mapKeys(changes, (value, name) =>
    TOP_LEVEL_FIELDS.includes(name) ? name : `preferences.${name}`,
  );
}

/** Returns the user document `user` as it will be once `changes` are pushed. */
function applyChanges(user, changes) {
  return {
    ...user,
    ...pick(changes, TOP_LEVEL_FIELDS),
    preferences: { ...user.preferences, ...omit(changes, TOP_LEVEL_FIELDS) },
  };
}

export function selectProfile({ serverProfile, pendingChanges }) {
  return { ...serverProfile, ...pendingChanges };
}

/**
 * Keeps the user document on the device as one flat profile that can be edited
 * offline. Calls `onAccessDenied` when the account was deleted or this device's
 * sign-in was revoked.
 */
export function createProfileService({ onAccessDenied, ...dependencies }) {
  const { firestore, storage, userId, timeouts, reportError } = dependencies;
  const reference = doc(firestore, "users", userId);
  const state = createPersistedValues({
    storage,
    key: "profile",
    defaultValues: {
      serverProfile: null,
      pendingChanges: {},
    },
    recoveryValues: { serverProfile: BLANK_PROFILE },
    isSynced: ({ pendingChanges }) => isEqual(pendingChanges, {}),
  });
  const scheduler = createScheduler({
    ...dependencies,
    name: "profile",
    runTask: pushChanges,
  });
  let unsubscribe = null;

  const getPendingChanges = () => state.getValues().pendingChanges;
  const countPendingChanges = () => Object.keys(getPendingChanges()).length;

  async function storeUser(user) {
    const values = {
      ...state.getValues(),
      serverProfile: convertToProfile(user),
    };
    if (!isEqual(values, state.getValues())) {
      // The server holds this data, so a failed write loses nothing.
      await state
        .replace(values)
        .catch((error) => reportError("profile.store", error));
    }
  }

  /** Needs the network only the first time on a device. */
  async function fetchIfMissing() {
    if (state.getValues().serverProfile !== null) {
      return;
    }
    const user = await fetchDocument(
      { app: firestore.app, timeouts },
      reference.path,
    );
    if (!user) {
      throw new AppError("not-found", `User ${userId} has no document`);
    }
    await storeUser(user);
  }

  async function pushChanges(signal) {
    const changes = getPendingChanges();
    if (countPendingChanges() === 0) {
      return;
    }
    await changeDocument(
      dependencies,
      reference.path,
      (transaction, user) =>
        transaction.update(user.ref, convertToFieldPaths(changes)),
      { signal },
    );
    const { serverProfile, pendingChanges } = state.getValues();
    await state.update({
      serverProfile: { ...serverProfile, ...changes },
      pendingChanges: omitBy(
        pendingChanges,
        (value, name) => value === changes[name],
      ),
    });
  }

  /** Resolves when `changes` are on the device. */
  async function update(changes) {
    const pendingChanges = { ...getPendingChanges(), ...changes };
    await state.update({ pendingChanges });
    scheduler.requestRun();
  }

  async function captureChanges() {
    const changes = getPendingChanges();
    const applyToPage = (page) =>
      page.map((user) => applyChanges(user, changes));
    return { users: { applyToPage, readPages: () => [] } };
  }

  function start() {
    unsubscribe = subscribeWhileOnline(dependencies.profileConnectivity, () =>
      subscribeToDocument(
        reference,
        (user) =>
          user && !user.deletedAt ? storeUser(user) : onAccessDenied(),
        (error) => error.code === "permission-denied" && onAccessDenied(),
      ),
    );
    scheduler.start();
  }

  async function stop() {
    unsubscribe?.();
    unsubscribe = null;
    await scheduler.stop();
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
    queue: createQueue({
      kind: "changes",
      scheduler,
      stores: [state.store],
      getStatus: () => ({ unsyncedCount: countPendingChanges() }),
      start,
      stop,
      removeSyncedData,
      captureChanges,
    }),
  };
}
