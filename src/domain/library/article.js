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

/** The language of an article's own texts. Others are in its `translations`. */
export const SOURCE_LANGUAGE = "en";

/**
 * Returns the stored `article` with the texts of `language`, or else those of
 * SOURCE_LANGUAGE. The result's `language` says which.
 */
export function localizeArticle({ translations, ...article }, language) {
  const translation = translations?.[language];
  return translation
    ? { ...article, keywords: [], ...translation, language }
    : { ...article, language: SOURCE_LANGUAGE };
}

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
