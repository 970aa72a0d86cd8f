import { isEqual, pick } from "es-toolkit";

import { createPersistedValues } from "#services/storage/createPersistedValues";

// These persist after a sign-out. The others reveal what the user read or did.
const RETAINED_NAMES = [
  "isTaskReminderEnabled",
  "isSessionReminderEnabled",
  "journalReminderTime",
  "hasAnsweredReminderOffer",
  "isAppLockEnabled",
  "hasAnsweredAppLockOffer",
];

/** One user's settings on this device. They never sync. */
export function createUserSettings({ storage, role, reportError }) {
  const settings = createPersistedValues({
    storage,
    key: "settings",
    defaultValues: {
      isTaskReminderEnabled: true,
      isSessionReminderEnabled: true,
      journalReminderTime: null,
      hasAnsweredReminderOffer: false,
      isAppLockEnabled: role === "therapist",
      hasAnsweredAppLockOffer: false,
      endingsDismissedUntil: null,
      readArticleIds: [],
    },
    // The damaged value may have had the lock on.
    recoveryValues: { isAppLockEnabled: true, hasAnsweredAppLockOffer: true },
  });

  /** Resolves with the storage keys that hold a choice other than the default. */
  async function removeSyncedData() {
    const retainedValues = pick(settings.getValues(), RETAINED_NAMES);
    const defaultValues = pick(
      settings.store.getInitialState(),
      RETAINED_NAMES,
    );
    if (isEqual(retainedValues, defaultValues)) {
      return [];
    }
    await storage
      .setItem(settings.key, retainedValues)
      .catch((error) => reportError("settings.retain", error));
    return [settings.key];
  }

  return { ...settings, removeSyncedData };
}
