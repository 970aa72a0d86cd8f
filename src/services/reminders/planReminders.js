import dayjs from "dayjs";
import { differenceBy, intersectionBy } from "es-toolkit";

import {
  deriveReminders,
  getUnloadedKinds,
  MAX_REMINDER_COUNT,
} from "#services/reminders/deriveReminders";

// Android delivers an alarm up to an hour late without the exact alarm permission.
const MAX_DELIVERY_DELAY_MINUTES = 60;

/** Returns a key that differs once a reminder has been moved or renamed. */
export function getReminderKey({ id, fireAt, title }) {
  return `${id} ${fireAt} ${title}`;
}

/** Returns the pending reminders that are past their time and still valid. */
function selectDelayedReminders(pendingReminders, sources) {
  const pastReminders = pendingReminders.filter(
    (reminder) => reminder.fireAt <= sources.now,
  );
  if (pastReminders.length === 0) {
    return [];
  }
  const earliestFireAt = dayjs(sources.now)
    .subtract(MAX_DELIVERY_DELAY_MINUTES, "minute")
    .toISOString();
  const validReminders = deriveReminders({ ...sources, now: earliestFireAt });
  return intersectionBy(pastReminders, validReminders, getReminderKey);
}

/**
 * Returns the `expectedReminders` that the device must have, and the
 * `obsoleteReminders` among `pendingReminders`. A reminder whose records have
 * not loaded is never obsolete.
 */
export function planReminders(pendingReminders, sources) {
  const unloadedKinds = getUnloadedKinds(sources);
  const retainedReminders = [
    ...pendingReminders.filter(({ target }) =>
      unloadedKinds.includes(target.kind),
    ),
    ...selectDelayedReminders(pendingReminders, sources),
  ];
  const capacity = Math.max(0, MAX_REMINDER_COUNT - retainedReminders.length);
  const expectedReminders = deriveReminders(sources).slice(0, capacity);
  return {
    expectedReminders,
    obsoleteReminders: differenceBy(
      pendingReminders,
      [...retainedReminders, ...expectedReminders],
      getReminderKey,
    ),
  };
}

/**
 * Returns the `deliveredReminders` that `sources` would not produce any more,
 * such as that of a task that is done, moved or deleted.
 */
export function selectDismissibleReminders(deliveredReminders, sources) {
  const unloadedKinds = getUnloadedKinds(sources);

  function isStillValid({ id, fireAt }) {
    const now = dayjs(fireAt).subtract(1, "minute").toISOString();
    return deriveReminders({ ...sources, now }).some(
      (reminder) => reminder.id === id && reminder.fireAt === fireAt,
    );
  }

  return deliveredReminders.filter(
    (reminder) =>
      !unloadedKinds.includes(reminder.target.kind) && !isStillValid(reminder),
  );
}
