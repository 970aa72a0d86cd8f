import { setImmediate as waitForNextTask } from "node:timers/promises";

import { compact, keyBy, memoize, sortBy } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { createId } from "#domain/common/ids";
import { runAbortable } from "#services/sync/abort";

import { buildSyncedDocuments } from "../../../../dev/seed/documents.js";

const cloneJson = (value) => JSON.parse(JSON.stringify(value));

function createCollectionStore() {
  return createStore(() => ({ revision: 0, documentsById: {} }));
}

function writeDocuments(store, documents) {
  if (documents.length > 0) {
    store.setState(({ documentsById }) => ({
      revision: documents.at(-1).revision,
      documentsById: {
        ...documentsById,
        ...keyBy(cloneJson(documents), ({ id }) => id),
      },
    }));
  }
}

/** Implements the interface of `createRemoteCollection` on `store`. */
function createMemoryRemote(store, { sendCommit, isAllowed }) {
  const fetchState = ({ signal }) =>
    runAbortable(() => waitForNextTask().then(store.getState), signal);

  async function commitBatch(ids, getWrites, { signal }) {
    const state = await fetchState({ signal });
    const baseRevision = state.revision;
    const existing = cloneJson(
      compact(ids.map((id) => state.documentsById[id])),
    );
    const written = getWrites(
      new Map(existing.map((document) => [document.id, document])),
      baseRevision,
    ).map((write, index) => ({ ...write, revision: baseRevision + index + 1 }));

    /** Returns null if another writer has committed since the read. */
    function applyCommit() {
      if (store.getState() !== state) {
        return null;
      }
      if (!written.every(isAllowed)) {
        return { isRejected: true };
      }
      writeDocuments(store, written);
      return {
        isRejected: false,
        documents: [...existing, ...written],
        baseRevision,
        revision: baseRevision + written.length,
      };
    }

    const result = await runAbortable(
      () => sendCommit(applyCommit, written),
      signal,
    );
    return result ?? commitBatch(ids, getWrites, { signal });
  }

  async function fetchRevision(options) {
    return (await fetchState(options)).revision;
  }

  async function fetchPage(afterRevision, pageSize, options) {
    const { documentsById } = await fetchState(options);
    const documents = Object.values(documentsById).filter(
      ({ revision }) => revision > afterRevision,
    );
    return cloneJson(sortBy(documents, ["revision"]).slice(0, pageSize));
  }

  function subscribeToRevision(onRevision) {
    let isSubscribed = true;
    async function deliverState({ revision }) {
      await waitForNextTask();
      if (isSubscribed) {
        onRevision(revision);
      }
    }
    const unsubscribe = store.subscribe(deliverState);
    deliverState(store.getState());
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }

  return { commitBatch, fetchRevision, fetchPage, subscribeToRevision };
}

/**
 * Returns a SyncServer in memory, which has no rules. A test assigns
 * `isAllowed(document)` to reject commits, and reads `commitCount`.
 */
export function createMemoryServer() {
  const getStore = memoize(createCollectionStore);
  let resolveInterception = null;
  const server = {
    client: { id: createId() },
    commitCount: 0,
    isAllowed: () => true,
    signIn: async () => ({}),
    createRemote: ({ name }) =>
      createMemoryRemote(getStore(name), {
        sendCommit,
        isAllowed: (document) => server.isAllowed(document),
      }),
    readDocuments,
    writeRecords,
    createBackup,
    interceptNextCommit,
  };

  function interceptNextCommit() {
    return new Promise((resolve) => {
      resolveInterception = resolve;
    });
  }

  function sendCommit(applyCommit, writes) {
    server.commitCount += 1;
    const sendRequest = () => waitForNextTask().then(applyCommit);
    if (!resolveInterception) {
      return sendRequest();
    }
    return new Promise((resolve) => {
      let result;
      resolveInterception({
        writes,
        async sendRequest() {
          result = await sendRequest();
        },
        deliverReply: () => resolve(result),
      });
      resolveInterception = null;
    });
  }

  async function readDocuments(name) {
    const { documentsById } = getStore(name).getState();
    return cloneJson(sortBy(Object.values(documentsById), ["id"]));
  }

  async function writeRecords(name, records) {
    const { revision, documentsById } = getStore(name).getState();
    const getSaveIds = (id) => documentsById[id]?.saveIds ?? [];
    writeDocuments(
      getStore(name),
      buildSyncedDocuments(records, revision).map((document) => ({
        ...document,
        saveIds: [...getSaveIds(document.id), ...document.saveIds],
      })),
    );
  }

  async function createBackup(names = ["registrations"]) {
    const states = names.map((name) => getStore(name).getState());
    return async function restoreBackup() {
      names.forEach((name, index) =>
        getStore(name).setState({ ...states[index] }),
      );
    };
  }

  return server;
}
