/**
 * Clears `assignedBy` of the unsynced records whose series the server made the
 * client's own at the end of a connection. The rules deny them until then.
 */
export async function unshareReleasedRecords({ tasks, taskOccurrences }) {
  const isReleased = ({ assignedBy, seriesId }) =>
    assignedBy && tasks.getStoredRecord(seriesId)?.assignedBy === null;

  for (const collection of [tasks, taskOccurrences]) {
    await collection.saveMany(
      collection
        .getUnsyncedRecords()
        .filter(isReleased)
        .map((record) => ({ ...record, assignedBy: null })),
    );
  }
}
