import { useStore } from "zustand";

import { useUserServices } from "#hooks/app/useUserServices";

/** Returns `{ permission, hasReminders, requestPermission }`. */
export function useReminderPermission() {
  const { store, requestPermission } = useUserServices().reminders;
  return { ...useStore(store), requestPermission };
}

/**
 * Returns the function to call when the user has set a reminder of `kind`:
 * "task", "journal" or "session". Only the first call shows the system's prompt.
 */
export function useRequestReminderPermission(kind) {
  const { reminders } = useUserServices();
  return () => {
    reminders.requestPermissionFor(kind);
  };
}
