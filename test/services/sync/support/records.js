import { createId } from "#domain/common/ids";

import { buildRegistration as buildBaseRegistration } from "../../../support/journal/registrations.js";
import { buildTask as buildBaseTask } from "../../../support/tasks/tasks.js";

const INSTANT = "2027-02-10T09:00:00.000Z";

export function buildRegistration(client, overrides) {
  return buildBaseRegistration({
    clientId: client.id,
    text: "Original",
    ...overrides,
  });
}

export function buildRegistrations(client, count) {
  return Array.from({ length: count }, () => buildRegistration(client));
}

export function buildTask(client, overrides) {
  return {
    ...buildBaseTask({ id: "series", ownerId: client.id }),
    ...overrides,
  };
}

export function buildBookmark(client, overrides) {
  return {
    id: "sleep",
    userId: client.id,
    articleId: "sleep",
    savedAt: INSTANT,
    ...overrides,
  };
}

export function buildSafetyPlanItem(client, overrides) {
  return {
    id: createId(),
    ownerId: client.id,
    section: "contacts",
    text: "Original",
    phone: null,
    sharedWithTherapistId: null,
    createdAt: INSTANT,
    updatedAt: INSTANT,
    ...overrides,
  };
}
