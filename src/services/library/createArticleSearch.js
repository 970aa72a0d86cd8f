import { isEqual } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { createArticleIndex, NO_RESULTS } from "#domain/library/articleIndex";
import { forEachInTimeSlices } from "#services/app/forEachInTimeSlices";

/**
 * An incrementally updated search index in `language`. `store` holds `isReady`
 * and `findArticles(text)`, whose identity changes whenever its results may have.
 */
export function createArticleSearch({ clock, language, t }) {
  const index = createArticleIndex({ language, t });
  const indexedArticlesById = new Map();
  const store = createStore(() => ({
    findArticles: () => NO_RESULTS,
    isReady: false,
  }));

  function removeArticle(id) {
    if (indexedArticlesById.delete(id)) {
      index.removeArticle(id);
    }
  }

  function setArticle(article) {
    removeArticle(article.id);
    index.addArticle(article);
    indexedArticlesById.set(article.id, article);
  }

  /** Indexes the `articles` that changed since the last call, until `signal` aborts. */
  async function update(articles, signal) {
    const ids = new Set(articles.map(({ id }) => id));
    const removedIds = [...indexedArticlesById.keys()].filter(
      (id) => !ids.has(id),
    );
    const changedArticles = articles.filter(
      (article) => !isEqual(indexedArticlesById.get(article.id), article),
    );

    await forEachInTimeSlices(removedIds, removeArticle, { clock, signal });
    await forEachInTimeSlices(changedArticles, setArticle, { clock, signal });
    if (!signal.aborted) {
      const findArticles = (searchText) => index.search(searchText);
      store.setState({ findArticles, isReady: true });
    }
  }

  return { store, update };
}
