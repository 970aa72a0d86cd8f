import { compact, orderBy } from "es-toolkit";

import { sortArticles } from "#domain/library/article";

// A filter is one of these two, or a category.
export const ALL_FILTER = "all";
export const SAVED_FILTER = "saved";

function selectByIds(articles, ids) {
  const articlesById = new Map(
    articles.map((article) => [article.id, article]),
  );
  return compact(ids.map((id) => articlesById.get(id)));
}

function applyFilter({ articles, bookmarks, filter }) {
  if (filter === SAVED_FILTER) {
    const newestFirst = orderBy(bookmarks, ["savedAt"], ["desc"]);
    return selectByIds(
      articles,
      newestFirst.map(({ articleId }) => articleId),
    );
  }
  return filter === ALL_FILTER
    ? articles
    : sortArticles(articles.filter(({ category }) => category === filter));
}

/**
 * Returns the articles that pass `filter`. `matchIds` are search results, which
 * also set the order, or null without a search.
 */
export function filterArticles({ matchIds, ...options }) {
  const articles = applyFilter(options);
  return matchIds ? selectByIds(articles, matchIds) : articles;
}
