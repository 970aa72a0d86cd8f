import { sumBy } from "es-toolkit";

import { sortArticles } from "#domain/library/article";
import { addDays, MS_PER_DAY, toInstant } from "#domain/common/calendar";
import { countFeelings } from "#domain/journal/feelings";

const RECENT_DAY_COUNT = 7;
// The fallback if no recent feeling matches. It selects no distressing topic.
const FALLBACK_FEELING_COUNTS = [{ feeling: "calm", count: 1 }];

// An article with empty `feelings` is excluded from all suggestions.
const isSuggestible = (article) => article.feelings.length > 0;

function filterUnreadArticles(articles, readArticleIds) {
  const readIds = new Set(readArticleIds);
  return articles.filter(({ id }) => !readIds.has(id));
}

/** Rotates through `articles` by day: deterministic for a given `date`. */
function selectByDate(articles, date) {
  const dayIndex = Date.parse(date) / MS_PER_DAY;
  return sortArticles(articles)[dayIndex % articles.length] ?? null;
}

function findBestMatches(articles, feelingCounts) {
  const counts = new Map(
    feelingCounts.map(({ feeling, count }) => [feeling, count]),
  );
  // An article lists its feelings in order of relevance.
  const scores = articles.map(({ feelings }) =>
    sumBy(
      feelings,
      (feeling, index) => (counts.get(feeling) ?? 0) / (index + 1),
    ),
  );
  const maxScore = Math.max(0, ...scores);
  return articles.filter(
    (_, index) => maxScore > 0 && scores[index] === maxScore,
  );
}

/**
 * Returns the unread article that best matches the feelings of the last
 * RECENT_DAY_COUNT days, or null. It never looks at a text or a mood.
 */
export function suggestArticle({
  articles,
  registrations,
  readArticleIds,
  today,
}) {
  const since = toInstant(addDays(today, 1 - RECENT_DAY_COUNT), "00:00");
  const feelingCounts = countFeelings(
    registrations.filter(({ occurredAt }) => occurredAt >= since),
  );
  const unread = filterUnreadArticles(articles, readArticleIds);
  return (
    selectByDate(findBestMatches(unread, feelingCounts), today) ??
    selectByDate(findBestMatches(unread, FALLBACK_FEELING_COUNTS), today)
  );
}

/** Returns the Library's lead article on `date`, the same for everyone. */
export function selectFeaturedArticle(articles, date) {
  return selectByDate(articles.filter(isSuggestible), date);
}

/** Returns another unread article of `article`'s category, or null. */
export function suggestNextArticle({ articles, article, readArticleIds }) {
  const candidates = filterUnreadArticles(articles, [
    ...readArticleIds,
    article.id,
  ])
    .filter(({ category }) => category === article.category)
    .filter(isSuggestible);
  return sortArticles(candidates)[0] ?? null;
}
