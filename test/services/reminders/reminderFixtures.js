import { listSeries } from "#domain/tasks/taskSeries";

export const TEXTS = {
  channelName: "Reminders",
  journalTitle: "Journal title",
  sessionTitle: "Session title",
};

export const DEFAULT_SETTINGS = {
  isTaskReminderEnabled: true,
  isSessionReminderEnabled: true,
  journalReminderTime: null,
};

/** Returns the input of `deriveReminders`, with every list loaded and empty. */
export function buildSources({ settings, tasks = [], ...overrides }) {
  return {
    taskSeries: tasks && listSeries({ tasks, occurrences: [] }),
    registrations: [],
    sessions: [],
    settings: { ...DEFAULT_SETTINGS, ...settings },
    texts: TEXTS,
    ...overrides,
  };
}
