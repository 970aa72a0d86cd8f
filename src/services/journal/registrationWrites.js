// An unshare is a change to private, or a deletion, of a registration that is
// shared on the server. It is pending until the server has it. The local record
// no longer shows that it was shared, so `settings` keeps its last shared
// revision.
import { pickBy } from "es-toolkit";

/** Returns whether the stored registration `id` is shared, and has left the device. */
export function isSharedOnServer({ collections: { registrations } }, id) {
  const record = registrations.getRecord(id);
  return (
    record !== null && !record.isPrivate && registrations.isOnServer(record)
  );
}

function getPendingUnshares({ collections, settings }) {
  return pickBy(settings.getValues().lastSharedRevisions, (revision, id) => {
    const record = collections.registrations.getStoredRecord(id);
    return (
      (record?.isDeleted || record?.isPrivate) && record.revision <= revision
    );
  });
}

async function trackUnshare(services, id) {
  if (isSharedOnServer(services, id)) {
    const { revision } = services.collections.registrations.getRecord(id);
    await services.settings.update({
      lastSharedRevisions: {
        ...getPendingUnshares(services),
        [id]: revision,
      },
    });
  }
}

export function countPendingUnshares(services) {
  return Object.keys(getPendingUnshares(services)).length;
}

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
