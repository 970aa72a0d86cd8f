import { delay } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { createArticleIndex, searchArticleIndex } from "#domain/articleIndex";

// How long indexing runs before it lets the screen render and take a tap.
const TIME_SLICE_MS = 12;

async function forEachInTimeSlices(items, callback, signal) {
  let deadline = 0;
  for (const item of items) {
    if (performance.now() >= deadline) {
      await delay(0);
      deadline = performance.now() + TIME_SLICE_MS;
    }
    if (signal.aborted) {
      return;
    }
    callback(item);
  }
}

/**
 * Keeps a search index in step with the articles. `store` holds `findIds(text)`,
 * whose identity changes when results may have, and `isComplete`.
 */
export function createArticleSearch() {
  const index = createArticleIndex();
  // MiniSearch removes a document by the exact text that it indexed.
  const documentsById = new Map();
  const store = createStore(() => ({ findIds: () => [], isComplete: false }));

  function removeDocument(id) {
    if (documentsById.has(id)) {
      index.remove(documentsById.get(id));
      documentsById.delete(id);
    }
  }

  function setDocument(document) {
    removeDocument(document.id);
    index.add(document);
    documentsById.set(document.id, document);
  }

  function publishResults({ isComplete, signal }) {
    if (!signal.aborted) {
      const findIds = (searchText) => searchArticleIndex(index, searchText);
      store.setState({ findIds, isComplete });
    }
  }

  /**
   * Indexes what differs from the last call, until `signal` aborts. Titles and
   * summaries come first, since the bodies of a large library take seconds.
   */
  async function update(articles, signal) {
    const ids = new Set(articles.map(({ id }) => id));
    const removedIds = [...documentsById.keys()].filter((id) => !ids.has(id));
    const added = articles.filter(({ id }) => !documentsById.has(id));
    const changed = articles.filter(
      (article) => documentsById.get(article.id) !== article,
    );

    await forEachInTimeSlices(removedIds, removeDocument, signal);
    await forEachInTimeSlices(
      added,
      (article) => setDocument({ ...article, body: null }),
      signal,
    );
    if (added.length > 0) {
      publishResults({ isComplete: false, signal });
    }
    await forEachInTimeSlices(changed, setDocument, signal);
    publishResults({ isComplete: true, signal });
  }

  return { store, update };
}
