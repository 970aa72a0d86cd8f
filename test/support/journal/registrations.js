import { createId } from "#domain/common/ids";
import { getDeviceUtcOffset } from "#domain/journal/registration";

/**
 * Returns a valid registration. By default it occurred now, and
 * `utcOffsetMinutes` is the device's offset at `occurredAt`.
 */
export function buildRegistration(overrides = {}) {
  const occurredAt = overrides.occurredAt ?? new Date().toISOString();
  return {
    id: createId(),
    clientId: "client",
    type: "feeling",
    mood: 6,
    feelings: [],
    activities: [],
    text: "A quiet day.",
    situation: null,
    occurredAt,
    utcOffsetMinutes: getDeviceUtcOffset(occurredAt),
    updatedAt: occurredAt,
    isPrivate: false,
    conflictOfId: null,
    thoughtRecord: null,
    ...overrides,
  };
}
