import { createId } from "#domain/ids";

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
    text: "A quiet day.",
    situation: null,
    occurredAt,
    // Subtraction, because negation gives -0 in UTC.
    utcOffsetMinutes: 0 - new Date(occurredAt).getTimezoneOffset(),
    updatedAt: occurredAt,
    isPrivate: false,
    conflictOfId: null,
    thoughtRecord: null,
    ...overrides,
  };
}
