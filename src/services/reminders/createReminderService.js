import { Mutex } from "async-mutex";
import { debounce, differenceBy, noop } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { REMINDER_KINDS } from "#services/reminders/deriveReminders";
import {
  getReminderKey,
  planReminders,
  selectDismissibleReminders,
} from "#services/reminders/planReminders";

/**
 * Reconciles the pending and delivered notifications with `sources`. The
 * store's `permission` is "granted", "denied", "undetermined", or null until it
 * has been read.
 */
export function createReminderService({
  notifier,
  sources,
  clock,
  timeouts,
  reportError,
}) {
  const store = createStore(() => ({ permission: null, hasReminders: false }));
  const mutex = new Mutex();
  // A force stop on Android drops the alarms but not their list, so each
  // reminder is scheduled once in each launch.
  const scheduledIds = new Set();
  let texts = null;
  let unsubscribe = null;

  async function scheduleReminder({ id, fireAt, title, target }) {
    try {
      await notifier.schedule(id, fireAt, title, target);
      scheduledIds.add(id);
    } catch (error) {
      reportError("reminders.schedule", error);
    }
  }

  function cancelReminder({ id }) {
    return notifier
      .cancel(id)
      .catch((error) => reportError("reminders.cancel", error));
  }

  function selectMissingReminders(expectedReminders, pendingReminders) {
    const activeReminders = pendingReminders.filter(({ id }) =>
      scheduledIds.has(id),
    );
    return differenceBy(expectedReminders, activeReminders, getReminderKey);
  }

  async function dismissReminders(values) {
    const reminders = selectDismissibleReminders(
      await notifier.listDelivered(),
      values,
    );
    await Promise.all(reminders.map(({ id }) => notifier.dismiss(id)));
  }

  async function updateNotifier() {
    if (!unsubscribe || !texts) {
      return;
    }
    await notifier.createChannel(texts.channelName);
    const permission = await notifier.permission();
    const pendingReminders = await notifier.listPending();
    const values = { ...sources.getValues(), texts, now: clock.getInstant() };
    const { expectedReminders, obsoleteReminders } = planReminders(
      pendingReminders,
      values,
    );
    store.setState({ permission, hasReminders: expectedReminders.length > 0 });

    await Promise.all(obsoleteReminders.map(cancelReminder));
    if (permission === "granted") {
      await Promise.all(
        selectMissingReminders(expectedReminders, pendingReminders).map(
          scheduleReminder,
        ),
      );
    }
    await dismissReminders(values);
  }

  /** Never rejects: the next run repeats a `notifier` call that failed. */
  function reconcile() {
    return mutex
      .runExclusive(updateNotifier)
      .catch((error) => reportError("reminders.reconcile", error));
  }

  // Defers the derivation until after a save, and coalesces consecutive
  // changes.
  const requestReconcile = debounce(reconcile, timeouts.reminderDebounceMs);

  /** Nothing is scheduled before `{ channelName, journalTitle, sessionTitle }` is set. */
  function setTexts(translatedTexts) {
    texts = translatedTexts;
    return reconcile();
  }

  /** Shows the system's prompt, unless the user has answered it. Never rejects. */
  async function requestPermission() {
    await notifier
      .requestPermission()
      .catch((error) => reportError("reminders.requestPermission", error));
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
    await notifier
      .cancelAll()
      .catch((error) => reportError("reminders.cancelAll", error));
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
