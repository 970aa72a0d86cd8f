import { difference, noop } from "es-toolkit";
import { terminate } from "firebase/firestore";

import { createUserServices } from "#services/app/createUserServices";
import { createFunctionCaller } from "#services/firebase/createFunctionCaller";
import { clearSharedQuarantines } from "#services/storage/clearSharedQuarantines";
import { createDamageReport } from "#services/storage/createDamageReport";
import { followConnectivity } from "#services/firebase/followConnectivity";
import { createEncryptedStorage } from "#services/storage/createEncryptedStorage";
import {
  migrateStorage,
  SCHEMA_VERSION_KEY,
} from "#services/storage/migrateStorage";

/**
 * Returns one user's services with their lifecycle, which only the account
 * service holds. `createServerAccess` describes the connectivity states.
 * Schedulers follow `syncConnectivity`.
 */
export function createUserSession({
  firebase,
  adapters,
  connectivity,
  profileConnectivity = connectivity,
  syncConnectivity,
  userId,
  role,
  onAccessDenied,
}) {
  const { clock, timeouts, reportError, fileSystem } = adapters;
  const firestore = firebase.createFirestore();
  const storage = createEncryptedStorage({ ...adapters, namespace: userId });
  const damageReport = createDamageReport({ storage, reportError });
  const callFunction = createFunctionCaller({
    ...adapters,
    functions: firebase.functions,
  });
  const { userServices, clientServices, features } = createUserServices(
    {
      userId,
      role,
      firestore,
      connectivity,
      clock,
      timeouts,
      reportError,
      callFunction,
      damageReport,
    },
    {
      ...adapters,
      auth: firebase.auth,
      storage,
      profileConnectivity,
      syncConnectivity,
      onAccessDenied,
    },
  );
  const mapFeatures = (callback) => Promise.all(features.map(callback));
  let unsubscribeFromConnectivity = noop;

  /** Reads what the first screen needs. Collections load after `start`. */
  async function load() {
    await migrateStorage({ storage, reportError });
    await damageReport.load();
    await mapFeatures((feature) => feature.load?.());
  }

  function start() {
    unsubscribeFromConnectivity = followConnectivity(
      firestore,
      profileConnectivity,
    );
    features.forEach((feature) => feature.start?.());
  }

  async function stop() {
    unsubscribeFromConnectivity();
    await mapFeatures((feature) => feature.stop?.());
  }

  /** Stops, and drops the Firestore instance with its cache. */
  async function dispose() {
    await stop();
    await terminate(firestore);
  }

  async function removeDataExcept(keptKeys) {
    if (keptKeys.length === 0) {
      await storage.destroy();
    } else {
      await storage.removeItems(
        difference(await storage.listKeys(), [...keptKeys, SCHEMA_VERSION_KEY]),
      );
    }
    await fileSystem.clearCache();
  }

  /** Removes the user's data from the device, except what exists only here. */
  async function removeSyncedData() {
    await mapFeatures((feature) => feature.removeSystemData?.());
    const keptKeys = await mapFeatures(
      (feature) => feature.removeSyncedData?.() ?? [],
    );
    // Last, because removing synced data can quarantine a value.
    const quarantineKeys = await damageReport.listRetainedKeys();
    await removeDataExcept([...keptKeys.flat(), ...quarantineKeys]);
  }

  async function removeAllData() {
    await mapFeatures((feature) => feature.removeSystemData?.());
    await removeDataExcept([]);
    await clearSharedQuarantines(adapters);
  }

  return {
    userServices,
    clientServices,
    load,
    start,
    stop,
    dispose,
    removeSyncedData,
    removeAllData,
  };
}
