// States format 1's own rules, so that no later definition changes the result.
import { omit } from "es-toolkit";

const SHARED_COLLECTIONS = [
  {
    name: "registrations",
    settingName: "lastSharedRevisions",
    isShared: (record) => record.isPrivate === false,
  },
  {
    name: "safetyPlanItems",
    settingName: "sharedPlanRevisions",
    isShared: (record) => Boolean(record.sharedWithTherapistId),
  },
  { name: "tasks", isShared: (record) => Boolean(record.assignedBy) },
];

const isUnsynced = (record) => record.syncState !== "synced";

async function listKeysWithPrefix(storage, prefix) {
  return (await storage.listKeys()).filter((key) => key.startsWith(prefix));
}

async function markRecords(storage, { name, settingName, isShared }, settings) {
  const sharedRevisionsById = settings?.[settingName] ?? {};
  const cursor = await storage.getItem(`sync/cursors/${name}`);

  function isSharedOnServer(record) {
    const { id, revision } = record;
    if (cursor === null) {
      // A sign-out removed the markers, so any server document may be shared.
      return revision > 0;
    }
    const hasMarker =
      id in sharedRevisionsById && revision <= sharedRevisionsById[id];
    const isOnServer = revision > 0 || cursor.unconfirmedIds.includes(id);
    return hasMarker || (isOnServer && isShared(record));
  }

  const markRecord = (record) =>
    isUnsynced(record)
      ? { ...record, isSharedOnServer: isSharedOnServer(record) }
      : record;

  for (const key of await listKeysWithPrefix(storage, `collections/${name}/`)) {
    if ((await storage.getItem(key))?.some(isUnsynced)) {
      await storage.updateItem(key, (records) => records.map(markRecord));
    }
  }
}

/**
 * Replaces the unshare markers in the settings, and the cursors'
 * `unconfirmedIds`, with `isSharedOnServer` on each unsynced record.
 */
export async function moveUnshareMarkers(storage) {
  const settings = await storage.getItem("settings");
  for (const collection of SHARED_COLLECTIONS) {
    await markRecords(storage, collection, settings);
  }
  for (const key of await listKeysWithPrefix(storage, "sync/cursors/")) {
    await storage.updateItem(key, (cursor) => omit(cursor, ["unconfirmedIds"]));
  }
  await storage.updateItem("settings", (values) =>
    omit(values, ["lastSharedRevisions", "sharedPlanRevisions"]),
  );
}
