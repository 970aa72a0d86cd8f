export const ARTICLE_CATEGORIES = [
  "low-mood",
  "anxiety",
  "stress",
  "sleep",
  "thinking-patterns",
  "relationships",
  "habits",
  "getting-help",
];

/** The language of every article, whatever the language of the app. */
export const ARTICLE_LANGUAGE = "en";

/** Returns whether an article may link to `url`. */
export function isAllowedLink(url) {
  return /^(https:\/\/|tel:)\S/i.test(url);
}

/** Returns a copy of `articles`, newest first and then by id. */
export function sortArticles(articles) {
  return [...articles].sort((a, b) => {
    if (a.publishedAt !== b.publishedAt) {
      return a.publishedAt > b.publishedAt ? -1 : 1;
    }
    return a.id < b.id ? -1 : 1;
  });
}
