import { omit } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { createPersistedValues } from "#services/storage/createPersistedValues";

/** Keeps unfinished input by key, across screens and restarts. */
export function createDraftStore({ storage }) {
  const drafts = createPersistedValues({
    storage,
    key: "drafts",
    defaultValues: {},
  });
  const writeStore = createStore(() => ({ hasFailed: false }));
  const countDrafts = () => Object.keys(drafts.getValues()).length;

  // A failed write leaves the drafts in memory, and the next change writes them
  // again.
  function trackWrite(write) {
    return write.then(
      () => writeStore.setState({ hasFailed: false }),
      () => writeStore.setState({ hasFailed: true }),
    );
  }

  return {
    store: drafts.store,
    writeStore,
    load: drafts.load,
    waitForWrites: drafts.waitForWrites,
    countDrafts,
    removeSyncedData: async () => (countDrafts() > 0 ? [drafts.key] : []),
    getDraft: (key) => drafts.getValues()[key] ?? null,
    saveDraft: (key, value) => trackWrite(drafts.update({ [key]: value })),
    removeDraft: (key) =>
      trackWrite(drafts.replace(omit(drafts.getValues(), [key]))),
  };
}
