import { remove } from "es-toolkit";

const CLOCK_INTERVAL_MS = 250;

/**
 * Stands in for the phone's Notifier: records each call in `calls`, and moves
 * a reminder to `delivered` when `clock` reaches its time.
 */
export function createTimerNotifier({ clock, onDeliver }) {
  const pendingById = new Map();
  const calls = [];
  const delivered = [];
  let permission = "granted";
  let promptAnswer = null;
  let timeoutId = null;
  let tapListener = null;
  let launchTarget = null;

  function deliverDueReminders() {
    clearTimeout(timeoutId);
    for (const reminder of pendingById.values()) {
      if (Date.parse(reminder.fireAt) <= clock.getTime()) {
        pendingById.delete(reminder.id);
        delivered.push(reminder);
        onDeliver?.(reminder);
      }
    }
    if (pendingById.size > 0) {
      timeoutId = setTimeout(deliverDueReminders, CLOCK_INTERVAL_MS);
    }
  }

  /** Taps a notification. Without a listener, the tap launches the app. */
  function tapReminder({ target }) {
    launchTarget = tapListener ? null : target;
    tapListener?.(target);
  }

  return {
    calls,
    delivered,
    tapReminder,
    /** `answer` is the permission after the prompt. */
    setPermission(newPermission, { answer = "granted" } = {}) {
      permission = newPermission;
      promptAnswer = answer;
    },

    async schedule(id, fireAt, title, target) {
      calls.push({ method: "schedule", id, fireAt, title });
      pendingById.set(id, { id, fireAt, title, target });
      deliverDueReminders();
    },
    async cancel(id) {
      calls.push({ method: "cancel", id });
      pendingById.delete(id);
    },
    permission: async () => permission,
    async requestPermission() {
      if (permission === "undetermined") {
        calls.push({ method: "requestPermission" });
        permission = promptAnswer;
      }
    },
    createChannel: async () => {},
    listPending: async () => [...pendingById.values()],
    listDelivered: async () => [...delivered],
    async dismiss(id) {
      remove(delivered, (reminder) => reminder.id === id);
    },
    async cancelAll() {
      calls.push({ method: "cancelAll" });
      clearTimeout(timeoutId);
      pendingById.clear();
      delivered.length = 0;
      launchTarget = null;
    },
    subscribeToTaps(onTap) {
      tapListener = onTap;
      if (launchTarget) {
        tapReminder({ target: launchTarget });
      }
      return () => {
        tapListener = null;
      };
    },
  };
}
