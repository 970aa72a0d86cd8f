import { AppError } from "#domain/errors";
import { getNewItemTherapistId } from "#domain/safetyPlan";
import { createUnshareTracker } from "#services/collections/pendingUnshares";

const isShared = (item) => Boolean(item.sharedWithTherapistId);

const unshares = createUnshareTracker({
  collectionName: "safetyPlanItems",
  settingName: "sharedPlanRevisions",
  isShared,
});

function trackUnshares(services, items) {
  return unshares.trackRecords(services, items.filter(isShared));
}

async function shareItems(services, items, therapistId) {
  const changedItems = items.filter(
    (item) => item.sharedWithTherapistId !== therapistId,
  );
  await trackUnshares(services, changedItems);
  await services.collections.safetyPlanItems.saveMany(
    changedItems.map((item) => ({
      ...item,
      sharedWithTherapistId: therapistId,
    })),
  );
}

export function hasPendingUnshares(services) {
  return unshares.countPending(services) > 0;
}

/** Shares every item with `therapistId`, or with nobody if it is null. */
export function setPlanTherapist(services, therapistId) {
  const items = services.collections.safetyPlanItems.getRecords();
  return shareItems(services, items, therapistId);
}

/**
 * Unshares the items that reached the server after their connection had ended.
 * A new connection to the same therapist would otherwise share them again.
 */
export async function clearEndedSharing(services) {
  const { activeTherapistId } = services.profile.getProfile();
  const collection = services.collections.safetyPlanItems;
  await collection.load();
  const staleItems = collection
    .getRecords()
    .filter((item) => item.sharedWithTherapistId !== activeTherapistId);
  await shareItems(services, staleItems, null);
  if (hasPendingUnshares(services)) {
    await services.sync.syncNow();
  }
  if (hasPendingUnshares(services)) {
    throw new AppError("unreachable");
  }
}

/** Follows the stored plan, so that neither a stale editor nor Undo shares an item. */
function getItemTherapistId(collection, item, therapistId) {
  const storedItem = collection.getRecord(item.id);
  if (storedItem) {
    return storedItem.sharedWithTherapistId;
  }
  const wasUnshared =
    item.createdAt && item.sharedWithTherapistId !== therapistId;
  return wasUnshared
    ? null
    : getNewItemTherapistId(collection.getRecords(), therapistId);
}

/** Saves `item`, whose `revision` is the one that its editor opened. */
export async function saveItem({ collections, userId }, item, therapistId) {
  const collection = collections.safetyPlanItems;
  const now = new Date().toISOString();
  await collection.save({
    createdAt: now,
    ...item,
    ownerId: userId,
    sharedWithTherapistId: getItemTherapistId(collection, item, therapistId),
    updatedAt: now,
  });
}

export async function removeItem(services, item) {
  await trackUnshares(services, [item]);
  await services.collections.safetyPlanItems.remove(item.id, {
    revision: item.revision,
  });
}
