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
export function buildSources({ settings, ...overrides }) {
  return {
    tasks: [],
    registrations: [],
    sessions: [],
    settings: { ...DEFAULT_SETTINGS, ...settings },
    texts: TEXTS,
    ...overrides,
  };
}
