import { waitUntil } from "./waitUntil.js";

/** Resolves with the pending reminders of `notifier` once they match `expected`. */
export function waitForPendingReminders(notifier, expected) {
  return waitUntil(async () => {
    const reminders = await notifier.listPending();
    expect(reminders).toMatchObject(expected);
    return reminders;
  });
}
