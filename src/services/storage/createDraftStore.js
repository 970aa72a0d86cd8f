import { omit } from "es-toolkit";

import { createPersistedValues } from "#services/storage/createPersistedValues";

/** Keeps unfinished input by key, across screens and restarts. */
export function createDraftStore({ storage }) {
  const drafts = createPersistedValues({
    storage,
    key: "drafts",
    defaultValues: {},
  });

  // A failed write leaves the draft in memory, and the next change writes it
  // again. Saving the finished input reports a storage fault to the user.
  const ignoreWriteError = () => {};
  const countDrafts = () => Object.keys(drafts.getValues()).length;

  return {
    store: drafts.store,
    load: drafts.load,
    waitForWrites: drafts.waitForWrites,
    countDrafts,
    removeSyncedData: async () => (countDrafts() > 0 ? [drafts.key] : []),
    getDraft: (key) => drafts.getValues()[key] ?? null,
    saveDraft: (key, value) =>
      drafts.update({ [key]: value }).catch(ignoreWriteError),
    removeDraft: (key) =>
      drafts.replace(omit(drafts.getValues(), [key])).catch(ignoreWriteError),
  };
}
