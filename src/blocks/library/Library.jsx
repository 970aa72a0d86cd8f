import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ArticleFilterChips } from "#blocks/library/ArticleFilterChips";
import { ArticleResults } from "#blocks/library/ArticleResults";
import { ArticleSearchField } from "#blocks/library/ArticleSearchField";
import { LibraryOverview } from "#blocks/library/LibraryOverview";
import { NoResults } from "#blocks/library/NoResults";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { ALL_FILTER, filterArticles } from "#domain/library/articleFilters";
import { useArticles } from "#hooks/library/useArticles";
import { useArticleSearch } from "#hooks/library/useArticleSearch";
import { useBookmarks } from "#hooks/library/useBookmarks";
import { spacing } from "#styles/tokens";

/** Search and filters, above the overview or their results. */
export function Library() {
  const { t } = useTranslation("library");
  const { data: articles, status, retry } = useArticles();
  const { data: bookmarks } = useBookmarks();
  const [filter, setFilter] = useState(ALL_FILTER);
  const [searchText, setSearchText] = useState("");
  const [searchResetCount, setSearchResetCount] = useState(0);
  const hasSearchText = searchText !== "";
  const { matchIds, isGuess, isReady } = useArticleSearch(articles, searchText);
  const results = useMemo(
    () => filterArticles({ articles, bookmarks, filter, matchIds }),
    [articles, bookmarks, filter, matchIds],
  );

  function replaceSearchWithCategory(category) {
    setSearchResetCount(searchResetCount + 1);
    setSearchText("");
    setFilter(category);
  }

  return (
    <>
      <Stack gap="sm" style={styles.controls}>
        <ArticleSearchField key={searchResetCount} onSearch={setSearchText} />
        <ArticleFilterChips filter={filter} onChange={setFilter} />
        {status === "error" && (
          <Notice
            tone="danger"
            message={t("readError")}
            actionLabel={t("common:retry")}
            onActionPress={retry}
          />
        )}
      </Stack>
      {filter === ALL_FILTER && !hasSearchText ? (
        <LibraryOverview articles={articles} onCategoryPress={setFilter} />
      ) : (
        <ArticleResults
          // A new `key` remounts the list, which resets its scroll offset.
          key={`${filter}/${searchText}`}
          articles={results}
          isSearching={hasSearchText && !isReady}
          isGuess={isGuess}
          empty={
            <NoResults
              filter={filter}
              hasSearchText={hasSearchText}
              onFilterChange={setFilter}
              onCategoryPress={replaceSearchWithCategory}
            />
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
});
