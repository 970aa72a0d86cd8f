import { compact, difference, uniq } from "es-toolkit";
import { AppState } from "react-native";

import { createFunctionCaller } from "#services/firebase/createFunctionCaller";
import { clearSharedQuarantines } from "#services/storage/clearSharedQuarantines";
import { createEncryptedStorage } from "#services/storage/createEncryptedStorage";
import { createScheduler } from "#services/sync/createScheduler";

// Every other storage namespace is a user id.
const DEVICE_NAMESPACES = ["auth", "device", "errorLog"];
// In these, the account service can be reading or removing a user's values.
const UNSETTLED_STATUSES = ["loading", "storageError"];

/**
 * Removes what signed-out users left on the device, once a function confirms that
 * their account is deleted, and calls `onRemoved(userId)`. An Auth error is
 * ambiguous: a revocation has the same code.
 */
export function createDeletionCheck({
  firebase,
  adapters,
  accountStore,
  onRemoved,
}) {
  const { connectivity, keyValueStorage } = adapters;
  const callFunction = createFunctionCaller({
    ...adapters,
    functions: firebase.functions,
  });
  const scheduler = createScheduler({
    ...adapters,
    name: "deletionCheck",
    runTask: removeDeletedUsers,
  });
  let unsubscribers = [];

  async function listSignedOutUserIds() {
    const keys = await keyValueStorage.getAllKeys();
    const namespaces = keys.map((key) => key.match(/^([\w-]+):/)?.[1]);
    const { forcedOutUserId, userServices } = accountStore.getState();
    return difference(uniq(compact([forcedOutUserId, ...namespaces])), [
      ...DEVICE_NAMESPACES,
      userServices?.userId,
    ]);
  }

  async function removeDeletedUsers(signal) {
    const { status } = accountStore.getState();
    if (!connectivity.isOnline() || UNSETTLED_STATUSES.includes(status)) {
      return;
    }
    for (const userId of await listSignedOutUserIds()) {
      const { isDeleted } = await callFunction(
        "checkAccountDeletion",
        { userId },
        { signal },
      );
      if (isDeleted) {
        await clearSharedQuarantines(adapters);
        await createEncryptedStorage({
          ...adapters,
          namespace: userId,
        }).destroy();
        onRemoved(userId);
      }
    }
  }

  function start() {
    if (unsubscribers.length > 0) {
      return;
    }
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        scheduler.requestRun();
      }
    });
    unsubscribers = [
      () => subscription.remove(),
      accountStore.subscribe(() => scheduler.requestRun()),
    ];
    scheduler.start();
  }

  function stop() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    unsubscribers = [];
    return scheduler.stop();
  }

  return { start, stop };
}
