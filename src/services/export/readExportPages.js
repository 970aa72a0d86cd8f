import { retry } from "es-toolkit";

import { getErrorReason } from "#domain/errors";
import { captureUnsyncedChanges } from "#services/export/unsyncedChanges";
import { runAbortable } from "#services/sync/abort";

const PAGE_RETRY_OPTIONS = {
  retries: 2,
  delay: 1000,
  shouldRetry: (error) => getErrorReason(error) === "unreachable",
};

async function* fetchServerPages(callFunction, signal) {
  let cursor = null;
  do {
    const fetchPage = () =>
      runAbortable(() => callFunction("exportUserData", { cursor }), signal);
    const page = await retry(fetchPage, PAGE_RETRY_OPTIONS);
    yield page;
    cursor = page.nextCursor;
  } while (cursor);
}

/**
 * Yields everything that is the user's as `{ collectionName, records }`: the
 * server's pages, merged with this device's changes and drafts. The pages of
 * one collection are consecutive.
 */
export async function* readExportPages(userServices, { fileSystem, signal }) {
  const { callFunction, drafts } = userServices;
  // Taken first, so that a record that syncs during the export is not missed.
  const draftsByKey = drafts.store.getState();
  const changesByName = await captureUnsyncedChanges(userServices, fileSystem);

  let previousName = null;
  for await (const page of fetchServerPages(callFunction, signal)) {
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
