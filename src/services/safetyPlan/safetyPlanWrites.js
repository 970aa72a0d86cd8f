import { getNewItemTherapistId } from "#domain/safetyPlan/safetyPlan";

async function shareItems(services, items, therapistId) {
  const changedItems = items.filter(
    (item) => item.sharedWithTherapistId !== therapistId,
  );
  await services.collections.safetyPlanItems.saveMany(
    changedItems.map((item) => ({
      ...item,
      sharedWithTherapistId: therapistId,
    })),
  );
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
}

/** Derives from the stored plan, so that a stale editor shares no item. */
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

/** Saves `item`. `base` is the item as its editor opened it. */
export async function saveItem(
  { collections, userId, clock },
  item,
  therapistId,
  { base } = {},
) {
  const collection = collections.safetyPlanItems;
  const now = clock.getInstant();
  await collection.save(
    {
      createdAt: now,
      ...item,
      ownerId: userId,
      sharedWithTherapistId: getItemTherapistId(collection, item, therapistId),
      conflictOfId: null,
      updatedAt: now,
    },
    { base },
  );
}

/** Resolves with the `removal` that restoreItem takes. */
export async function removeItem({ collections }, item) {
  const collection = collections.safetyPlanItems;
  const sharedIds = collection
    .getRecords()
    .filter(({ sharedWithTherapistId }) => sharedWithTherapistId)
    .map(({ id }) => id);
  const removal = { item: collection.getRecord(item.id) ?? item, sharedIds };
  await collection.remove(item.id, { revision: item.revision });
  return removal;
}

/** The item is shared as before, unless the plan's sharing or the connection has ended since. */
export async function restoreItem(
  { collections, profile, clock },
  { item, sharedIds },
) {
  const collection = collections.safetyPlanItems;
  const { activeTherapistId } = profile.getProfile();
  const isShared =
    sharedIds.includes(item.id) &&
    item.sharedWithTherapistId === activeTherapistId &&
    sharedIds.every(
      (id) => collection.getRecord(id)?.sharedWithTherapistId !== null,
    );
  await collection.save({
    ...item,
    sharedWithTherapistId: isShared ? activeTherapistId : null,
    updatedAt: clock.getInstant(),
  });
}
