import { createUnshareTracker } from "#services/collections/pendingUnshares";

const unshares = createUnshareTracker({
  collectionName: "registrations",
  settingName: "lastSharedRevisions",
  isShared: (record) => !record.isDeleted && !record.isPrivate,
});

/** Returns whether the stored registration `id` is shared, and has left the device. */
export function isSharedOnServer({ collections: { registrations } }, id) {
  const record = registrations.getRecord(id);
  return (
    record !== null && !record.isPrivate && registrations.isOnServer(record)
  );
}

async function trackUnshare(services, id) {
  if (isSharedOnServer(services, id)) {
    const record = services.collections.registrations.getRecord(id);
    await unshares.trackRecords(services, [record]);
  }
}

export const countPendingUnshares = unshares.countPending;

export async function saveRegistration(services, registration) {
  if (registration.isPrivate) {
    await trackUnshare(services, registration.id);
  }
  await services.collections.registrations.save(registration);
}

/** `revision` is the one that the user saw, so a later edit survives. */
export async function deleteRegistration(services, { id, revision }) {
  await trackUnshare(services, id);
  await services.collections.registrations.remove(id, { revision });
}
