import { compact, difference, memoize, noop } from "es-toolkit";
import { disableNetwork, enableNetwork, terminate } from "firebase/firestore";

import { createOutbox } from "#services/chat/createOutbox";
import { createConnectionFiles } from "#services/connections/createConnectionFiles";
import { createFunctionCaller } from "#services/firebase/createFunctionCaller";
import { createAppLock } from "#services/lock/createAppLock";
import { createProfileService } from "#services/profile/createProfileService";
import { createLiveQueries } from "#services/query/createLiveQueries";
import { createQueryClient } from "#services/query/createQueryClient";
import { createQueryPersister } from "#services/query/createQueryPersister";
import { createReminderService } from "#services/reminders/createReminderService";
import { createReminderSources } from "#services/reminders/createReminderSources";
import { createEndedSessionSync } from "#services/sessions/createEndedSessionSync";
import { createNoteSync } from "#services/sessions/createNoteSync";
import {
  createUpcomingSessionsQuery,
  isSessionClosed,
} from "#services/sessions/sessionQueries";
import { createDraftStore } from "#services/storage/createDraftStore";
import { createEncryptedStorage } from "#services/storage/createEncryptedStorage";
import { createPersistedValues } from "#services/storage/createPersistedValues";
import { createSyncedCollections } from "#services/sync/createSyncedCollections";
import { createTaskService } from "#services/tasks/createTaskService";

function createUserSettings({ storage, role }) {
  return createPersistedValues({
    storage,
    key: "settings",
    defaultValues: {
      isTaskReminderEnabled: true,
      isSessionReminderEnabled: true,
      journalReminderTime: null,
      isAppLockEnabled: role === "therapist",
      hasAnsweredAppLockOffer: false,
      lastSharedRevisions: {},
      sharedPlanRevisions: {},
      endingsDismissedUntil: null,
      readArticleIds: [],
    },
  });
}

/**
 * Wires one user's stores, sync and queries. `connectivity` is online only
 * while the device is, and Firebase Auth has this user.
 */
export function createUserServices({
  firebase,
  adapters,
  connectivity,
  userId,
  role,
  onAccessDenied,
}) {
  const isClient = role === "client";
  const firestore = firebase.createFirestore();
  const storage = createEncryptedStorage({ ...adapters, namespace: userId });
  const dependencies = { firestore, storage, connectivity, userId };

  const callFunction = createFunctionCaller({
    functions: firebase.functions,
    connectivity: adapters.connectivity,
  });
  const profile = createProfileService({ ...dependencies, onAccessDenied });
  const settings = createUserSettings({ storage, role });
  const { deviceAuthentication } = adapters;
  const appLock = createAppLock({ settings, deviceAuthentication });
  const drafts = createDraftStore({ storage });
  const sync = isClient ? createSyncedCollections(dependencies) : null;
  const { fileSystem } = adapters;
  const getMediaStore = memoize((connectionId) =>
    adapters.createMediaStore({ firestore, fileSystem, userId, connectionId }),
  );
  const outbox = createOutbox({ ...dependencies, fileSystem, getMediaStore });
  const queryClient = createQueryClient();
  const liveQueries = createLiveQueries({
    queryClient,
    connectivity,
    // A therapist's device keeps nothing about clients on disk.
    persister: isClient ? createQueryPersister({ queryClient, storage }) : null,
  });
  const tasks = isClient
    ? createTaskService({ collection: sync.collections.tasks, userId })
    : null;
  const noteSync = createNoteSync({
    ...dependencies,
    drafts,
    isSessionClosed: (sessionId) => isSessionClosed(queryClient, sessionId),
  });
  const endedSessionSync = isClient
    ? createEndedSessionSync({ ...dependencies, role, liveQueries })
    : null;
  const reminders = createReminderService({
    notifier: adapters.notifier,
    sources: createReminderSources({
      settings,
      collections: sync?.collections,
      sessionsQuery: createUpcomingSessionsQuery({ firestore, userId, role }),
      queryClient,
      liveQueries,
    }),
  });

  // Each has `start` and `stop`. One that stores data has `removeSyncedData`,
  // which resolves with the storage keys to keep at sign-out.
  const backgroundServices = compact([
    appLock,
    profile,
    sync,
    outbox,
    noteSync,
    endedSessionSync,
    reminders,
  ]);
  let unsubscribeFromConnectivity = noop;

  /** Reads what the first screen needs. Collections load after `start`. */
  async function load() {
    await Promise.all([profile.load(), settings.load(), drafts.load()]);
  }

  function start() {
    // Switching the network off and on resets the SDK's reconnect backoff.
    unsubscribeFromConnectivity = connectivity.subscribe((isOnline) =>
      isOnline ? enableNetwork(firestore) : disableNetwork(firestore),
    );
    backgroundServices.forEach((service) => service.start());
  }

  async function stop() {
    unsubscribeFromConnectivity();
    await Promise.all([
      ...backgroundServices.map((service) => service.stop()),
      liveQueries.stop(),
      drafts.waitForWrites(),
      settings.waitForWrites(),
    ]);
    queryClient.clear();
  }

  /** Stops, and drops the Firestore instance with its cache. */
  async function dispose() {
    await stop();
    await terminate(firestore);
  }

  /** Removes the user's data from the device, except what exists only here. */
  async function removeSyncedData() {
    await reminders.cancelAll();
    const keptKeys = await Promise.all(
      [...backgroundServices, drafts].map(
        (service) => service.removeSyncedData?.() ?? [],
      ),
    ).then((keys) => keys.flat());

    if (keptKeys.length === 0) {
      await removeAllData();
    } else {
      await storage.removeItems(difference(await storage.listKeys(), keptKeys));
      await adapters.fileSystem.clearCache();
    }
  }

  async function removeAllData() {
    await reminders.cancelAll();
    await storage.destroy();
    await adapters.fileSystem.clearCache();
  }

  return {
    ...dependencies,
    role,
    callFunction,
    profile,
    settings,
    appLock,
    drafts,
    sync,
    collections: sync?.collections,
    queryClient,
    liveQueries,
    getMediaStore,
    connectionFiles: createConnectionFiles({ fileSystem }),
    outbox,
    noteSync,
    tasks,
    reminders,
    load,
    start,
    stop,
    dispose,
    removeSyncedData,
    removeAllData,
  };
}
