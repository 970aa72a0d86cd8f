import { Mutex } from "async-mutex";
import { debounce, differenceBy, noop } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { REMINDER_KINDS } from "#services/reminders/deriveReminders";
import {
  getReminderKey,
  planReminders,
} from "#services/reminders/planReminders";

// Keeps the derivation off the path of a save, and merges a burst of changes.
const RECONCILE_DELAY_MS = 200;

/**
 * Keeps the pending notifications of `notifier` in line with `sources`. The
 * store's `permission` is "granted", "denied", "undetermined", or null until it
 * has been read.
 */
export function createReminderService({ notifier, sources }) {
  const store = createStore(() => ({ permission: null, hasReminders: false }));
  const mutex = new Mutex();
  // A force stop on Android drops the alarms but not their list, so each
  // reminder is scheduled once in each launch.
  const scheduledIds = new Set();
  let texts = null;
  let unsubscribe = null;

  async function scheduleReminder({ id, fireAt, title, target }) {
    await notifier.schedule(id, fireAt, title, target);
    scheduledIds.add(id);
  }

  function selectMissingReminders(expectedReminders, pendingReminders) {
    const activeReminders = pendingReminders.filter(({ id }) =>
      scheduledIds.has(id),
    );
    return differenceBy(expectedReminders, activeReminders, getReminderKey);
  }

  async function updateNotifier() {
    if (!unsubscribe || !texts) {
      return;
    }
    await notifier.createChannel(texts.channelName);
    const permission = await notifier.permission();
    const pendingReminders = await notifier.listPending();
    const { expectedReminders, obsoleteReminders } = planReminders(
      pendingReminders,
      { ...sources.getValues(), texts, now: new Date().toISOString() },
    );
    store.setState({ permission, hasReminders: expectedReminders.length > 0 });

    await Promise.allSettled(
      obsoleteReminders.map(({ id }) => notifier.cancel(id)),
    );
    if (permission === "granted") {
      await Promise.allSettled(
        selectMissingReminders(expectedReminders, pendingReminders).map(
          scheduleReminder,
        ),
      );
    }
  }

  /** Never rejects: the next run repeats a `notifier` call that failed. */
  function reconcile() {
    return mutex.runExclusive(updateNotifier).catch(noop);
  }

  const requestReconcile = debounce(reconcile, RECONCILE_DELAY_MS);

  /** Nothing is scheduled before `{ channelName, journalTitle, sessionTitle }` is set. */
  function setTexts(translatedTexts) {
    texts = translatedTexts;
    return reconcile();
  }

  /** Shows the system's prompt, unless the user has answered it. Never rejects. */
  async function requestPermission() {
    await notifier.requestPermission().catch(noop);
    await reconcile();
  }

  /** As `requestPermission`, unless reminders of `kind` are turned off. */
  async function requestPermissionFor(kind) {
    if (sources.getValues().settings[REMINDER_KINDS[kind].settingName]) {
      await requestPermission();
    }
  }

  function start() {
    unsubscribe = sources.subscribe(() => requestReconcile());
    requestReconcile();
  }

  /** Leaves the reminders pending, so that they fire while the app is closed. */
  async function stop() {
    unsubscribe?.();
    unsubscribe = null;
    requestReconcile.cancel();
    await mutex.runExclusive(noop);
  }

  /** Never rejects, so that a `notifier` fault cannot block a sign-out. */
  async function cancelAll() {
    await stop();
    await notifier.cancelAll().catch(noop);
  }

  return {
    store,
    start,
    stop,
    reconcile,
    setTexts,
    requestPermission,
    requestPermissionFor,
    cancelAll,
  };
}
