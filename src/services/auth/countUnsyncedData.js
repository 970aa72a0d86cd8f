/** Counts what exists only on this device, and what a sign-out therefore keeps. */
export async function countUnsyncedData({ sync, profile, outbox, drafts }) {
  const recordCount = sync ? await sync.countUnsyncedRecords() : 0;
  return {
    changes: recordCount + profile.countPendingChanges(),
    messages: await outbox.countUnsent(),
    drafts: drafts.countDrafts(),
  };
}
