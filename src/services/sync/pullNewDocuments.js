import { storeDocuments } from "#services/sync/storeDocuments";

export const PULL_PAGE_SIZE = 200;

/**
 * Stores every document with a revision above the cursor. Calls
 * `onProgress({ pulledCount, revision })` after each page but the last.
 */
export async function pullNewDocuments(context, { onProgress }) {
  const { collection, remote, cursor, signal } = context;
  const buffer = [];
  let revision = cursor.getRevision();
  let pulledCount = 0;

  async function flushBuffer() {
    if (buffer.length > 0) {
      await storeDocuments(context, buffer.splice(0));
      await cursor.save({ revision });
    }
  }

  async function fetchNextPage() {
    const page = await remote.fetchPage(revision, PULL_PAGE_SIZE, { signal });
    buffer.push(...page);
    pulledCount += page.length;
    revision = page.at(-1)?.revision ?? revision;
    return page;
  }

  try {
    while ((await fetchNextPage()).length === PULL_PAGE_SIZE) {
      onProgress({ pulledCount, revision });
      // A flush rewrites most shards. Flushing only when it can double the
      // collection keeps the bytes written linear in the document count.
      if (buffer.length >= collection.store.getState().storedCount) {
        await flushBuffer();
      }
    }
  } finally {
    await flushBuffer();
  }
  await cursor.save({ hasCompletedFirstPull: true });
}
