import { sumBy } from "es-toolkit";

import { sortArticles } from "#domain/article";
import { addDays, toInstant } from "#domain/calendar";
import { countFeelings } from "#domain/feelings";

const RECENT_DAY_COUNT = 7;
const MS_PER_DAY = 24 * 60 * 60_000;
// Used when no recent feeling matches, so that nothing heavy arrives unasked.
const FALLBACK_FEELING_COUNTS = [{ feeling: "calm", count: 1 }];

// An editor keeps an article out of every suggestion by giving it no feelings.
const isSuggestible = (article) => article.feelings.length > 0;

function filterUnread(articles, readArticleIds) {
  const readIds = new Set(readArticleIds);
  return articles.filter(({ id }) => !readIds.has(id));
}

/** Returns the same article throughout `date`, and the next one a day later. */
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
  const unread = filterUnread(articles, readArticleIds);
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
  const candidates = filterUnread(articles, [...readArticleIds, article.id])
    .filter(({ category }) => category === article.category)
    .filter(isSuggestible);
  return sortArticles(candidates)[0] ?? null;
}
