import { memoize } from "es-toolkit";

import { createProfileService } from "#services/account/createProfileService";
import { createRestrictionFeature } from "#services/account/createRestrictionFeature";
import { createOutbox } from "#services/chat/createOutbox";
import { createConnectionFiles } from "#services/connections/createConnectionFiles";
import { createAppLock } from "#services/lock/createAppLock";
import { createNoticeSync } from "#services/notices/createNoticeSync";
import { createLiveQueries } from "#services/query/createLiveQueries";
import { createQueryClient } from "#services/query/createQueryClient";
import { createQueryPersister } from "#services/query/createQueryPersister";
import { createReminderService } from "#services/reminders/createReminderService";
import { createReminderSources } from "#services/reminders/createReminderSources";
import { createNoteSync } from "#services/sessionNotes/createNoteSync";
import { createNextSessionsQuery } from "#services/sessions/nextSessionsQuery";
import { isSessionClosed } from "#services/sessions/sessionQueries";
import { createUserSettings } from "#services/settings/createUserSettings";
import { createDraftStore } from "#services/drafts/createDraftStore";

function createSettingsFeature(dependencies) {
  const { load, waitForWrites, removeSyncedData, ...settings } =
    createUserSettings(dependencies);
  return {
    services: { settings },
    load,
    stop: waitForWrites,
    removeSyncedData,
  };
}

function createDraftsFeature(dependencies) {
  const { load, waitForWrites, removeSyncedData, ...drafts } =
    createDraftStore(dependencies);
  return { services: { drafts }, load, stop: waitForWrites, removeSyncedData };
}

function createQueryFeature({ role, connectivity, storage, reportError }) {
  const queryClient = createQueryClient();
  // A therapist's device keeps nothing about clients on disk.
  const persister =
    role === "client"
      ? createQueryPersister({ queryClient, storage, reportError })
      : null;
  const { stop, ...liveQueries } = createLiveQueries({
    queryClient,
    connectivity,
    persister,
  });
  return {
    services: { queryClient, liveQueries },
    stop: () => stop().then(() => queryClient.clear()),
  };
}

function createProfileFeature(dependencies) {
  const { load, queue, ...profile } = createProfileService(dependencies);
  return { services: { profile }, queues: [queue], load };
}

function createLockFeature(dependencies) {
  const { start, stop, ...appLock } = createAppLock(dependencies);
  return { services: { appLock }, start, stop };
}

function createConnectionsFeature(dependencies) {
  return { services: { connectionFiles: createConnectionFiles(dependencies) } };
}

function createChatFeature(dependencies) {
  const { createMediaStore, firestore, fileSystem, timeouts, userId } =
    dependencies;
  const getMediaStore = memoize((connectionId) =>
    createMediaStore({ firestore, fileSystem, timeouts, userId, connectionId }),
  );
  const { queue, ...outbox } = createOutbox({ ...dependencies, getMediaStore });
  return { services: { outbox, getMediaStore }, queues: [queue] };
}

function createSessionNotesFeature(dependencies) {
  const { queue, ...noteSync } = createNoteSync({
    ...dependencies,
    isSessionClosed: (sessionId) => isSessionClosed(dependencies, sessionId),
  });
  return { services: { noteSync }, queues: [queue] };
}

/** Both roles have it, but it follows CLIENT_FEATURES to read `collections`. */
export function createRemindersFeature(dependencies) {
  const sources = createReminderSources({
    ...dependencies,
    sessionsQuery: createNextSessionsQuery(dependencies),
  });
  const { start, stop, cancelAll, ...reminders } = createReminderService({
    ...dependencies,
    sources,
  });
  return { services: { reminders }, start, stop, removeSystemData: cancelAll };
}

/** The Feature factories of both roles. Each can use the services before it. */
export const COMMON_FEATURES = [
  createSettingsFeature,
  createDraftsFeature,
  createQueryFeature,
  createProfileFeature,
  createRestrictionFeature,
  createLockFeature,
  createConnectionsFeature,
  createChatFeature,
  createSessionNotesFeature,
  createNoticeSync,
];
