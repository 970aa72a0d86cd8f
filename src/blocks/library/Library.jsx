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
import { ALL_FILTER, filterArticles } from "#domain/articleFilters";
import { useArticles } from "#hooks/library/useArticles";
import { useArticleSearch } from "#hooks/library/useArticleSearch";
import { useBookmarks } from "#hooks/library/useBookmarks";
import { spacing } from "#styles/tokens";

/** Search and filters, above the overview or their results. */
export function Library() {
  const { t } = useTranslation("library");
  const { articles, status, reload } = useArticles();
  const bookmarks = useBookmarks();
  const [filter, setFilter] = useState(ALL_FILTER);
  const [searchText, setSearchText] = useState("");
  const hasSearchText = searchText !== "";
  const { matchIds, isComplete } = useArticleSearch(articles, searchText);
  const results = useMemo(
    () => filterArticles({ articles, bookmarks, filter, matchIds }),
    [articles, bookmarks, filter, matchIds],
  );

  return (
    <>
      <Stack gap="sm" style={styles.controls}>
        <ArticleSearchField onSearch={setSearchText} />
        <ArticleFilterChips filter={filter} onChange={setFilter} />
        {status === "error" && (
          <Notice
            tone="danger"
            message={t("readError")}
            actionLabel={t("common:retry")}
            onActionPress={reload}
          />
        )}
      </Stack>
      {filter === ALL_FILTER && !hasSearchText ? (
        <LibraryOverview articles={articles} onCategoryPress={setFilter} />
      ) : (
        <ArticleResults
          // A new key starts each list of results at its top.
          key={`${filter}/${searchText}`}
          articles={results}
          isSearching={hasSearchText && !isComplete}
          empty={
            <NoResults
              filter={filter}
              hasSearchText={hasSearchText}
              onFilterChange={setFilter}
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
