import { pickBy } from "es-toolkit";

/**
 * An unshare or a deletion of a shared record is pending until the server has
 * it. The local record no longer shows that it was shared, so the setting
 * `settingName` keeps its last shared revision.
 */
export function createUnshareTracker({
  collectionName,
  settingName,
  isShared,
}) {
  function getPendingRevisions({ collections, settings }) {
    return pickBy(settings.getValues()[settingName], (revision, id) => {
      const record = collections[collectionName].getStoredRecord(id);
      return record && !isShared(record) && record.revision <= revision;
    });
  }

  /** Call this before the write that unshares `sharedRecords`. */
  async function trackRecords(services, sharedRecords) {
    if (sharedRecords.length === 0) {
      return;
    }
    const revisions = sharedRecords.map(({ id, revision }) => [id, revision]);
    await services.settings.update({
      [settingName]: {
        ...getPendingRevisions(services),
        ...Object.fromEntries(revisions),
      },
    });
  }

  function countPending(services) {
    return Object.keys(getPendingRevisions(services)).length;
  }

  return { trackRecords, countPending };
}
