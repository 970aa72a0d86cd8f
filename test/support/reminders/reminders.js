import { waitUntil } from "../common/waitUntil.js";

/** Resolves with the pending reminders of `notifier` once they match `expected`. */
export function waitForPendingReminders(notifier, expected) {
  return waitUntil(async () => {
    const reminders = await notifier.listPending();
    expect(reminders).toMatchObject(expected);
    return reminders;
  });
}

/** Makes a test device's reminders follow a change at once. Call it before the launch. */
export function disableReminderDebounce({ timeouts }) {
  timeouts.reminderDebounceMs = 0;
}
