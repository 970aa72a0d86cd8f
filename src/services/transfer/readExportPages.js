import { retry } from "es-toolkit";

import { getErrorReason } from "#domain/common/errors";

const PAGE_RETRY_COUNT = 2;

export async function* fetchServerPages({ callFunction, timeouts }, signal) {
  const retryOptions = {
    retries: PAGE_RETRY_COUNT,
    delay: timeouts.minRetryDelayMs,
    shouldRetry: (error) => getErrorReason(error) === "unreachable",
  };
  let cursor = null;
  do {
    const fetchPage = () =>
      callFunction(
        "exportUserData",
        { cursor },
        { signal, timeoutMs: timeouts.exportPageMs },
      );
    const page = await retry(fetchPage, retryOptions);
    yield page;
    cursor = page.nextCursor;
  } while (cursor);
}

/**
 * Yields everything that is the user's as `{ collectionName, records }`: the
 * `sourcePages`, merged with this device's changes and drafts. The pages of
 * one collection are consecutive.
 */
export async function* readExportPages({ drafts, queues }, sourcePages) {
  // Captured first, so that a record that syncs during the export is not missed.
  const draftsByKey = drafts.store.getState();
  const changesByName = await queues.captureChanges();

  let previousName = null;
  for await (const page of sourcePages) {
    const { collectionName } = page;
    const changes = changesByName[collectionName];
    if (changes && collectionName !== previousName) {
      for await (const records of changes.readPages()) {
        yield { collectionName, records };
      }
    }
    const records = changes?.applyToPage(page.records) ?? page.records;
    yield { collectionName, records };
    previousName = collectionName;
  }

  yield {
    collectionName: "drafts",
    records: Object.entries(draftsByKey).map(([id, value]) => ({ id, value })),
  };
}
