import { toInstant } from "#domain/common/calendar";
import { deriveReminders } from "#services/reminders/deriveReminders";
import { planReminders } from "#services/reminders/planReminders";

import { buildTask } from "../../support/tasks/tasks.js";
import { buildSources } from "./reminderFixtures.js";

const TASK = buildTask({ dueDate: "2027-02-10", dueTime: "12:00" });

function buildSourcesAt(time, overrides) {
  const now = toInstant("2027-02-10", time);
  return buildSources({ tasks: [TASK], now, ...overrides });
}

test.each([
  ["keeps", "that the system delivers late", "12:05", {}, 0],
  ["cancels", "that is late, once its task is gone", "12:05", { tasks: [] }, 1],
  ["cancels", "that is more than an hour late", "13:01", {}, 1],
  ["keeps", "whose tasks have not loaded", "09:00", { tasks: null }, 0],
  [
    "cancels",
    "that is turned off, even before the tasks have loaded",
    "09:00",
    { tasks: null, settings: { isTaskReminderEnabled: false } },
    1,
  ],
])(
  "%s a reminder %s",
  (_verb, _description, time, overrides, expectedCount) => {
    const pendingReminders = deriveReminders(buildSourcesAt("08:00"));

    const plan = planReminders(
      pendingReminders,
      buildSourcesAt(time, overrides),
    );

    expect(plan.obsoleteReminders).toHaveLength(expectedCount);
  },
);

test("counts the reminders of unloaded data towards the limit", () => {
  const pendingReminders = deriveReminders(buildSourcesAt("08:00"));
  const sources = buildSourcesAt("09:00", {
    tasks: null,
    settings: { journalReminderTime: "20:00" },
  });

  const plan = planReminders(pendingReminders, sources);

  expect(plan.expectedReminders).toHaveLength(59);
});
