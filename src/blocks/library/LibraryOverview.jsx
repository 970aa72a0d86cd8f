import { groupBy } from "es-toolkit";
import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { RelaxationLinks } from "#blocks/relaxation/RelaxationLinks";
import { ArticleCard } from "#blocks/library/ArticleCard";
import { CategorySection } from "#blocks/library/CategorySection";
import { LibraryList } from "#blocks/library/LibraryList";
import { Stack } from "#components/containers/Stack";
import { SectionHeader } from "#components/texts/SectionHeader";
import { ARTICLE_CATEGORIES, sortArticles } from "#domain/library/article";
import { selectFeaturedArticle } from "#domain/library/articleSuggestion";
import { useToday } from "#hooks/app/useClock";
import { spacing } from "#styles/tokens";

/** The unfiltered Library: today's article, then a section per category. */
export const LibraryOverview = memo(function LibraryOverview({
  articles,
  onCategoryPress,
}) {
  const { t } = useTranslation("library");
  const today = useToday();
  const featuredArticle = useMemo(
    () => selectFeaturedArticle(articles, today),
    [articles, today],
  );
  const articlesByCategory = useMemo(
    () => groupBy(sortArticles(articles), ({ category }) => category),
    [articles],
  );

  const header = (
    <Stack gap="sm" style={styles.header}>
      <RelaxationLinks />
      {featuredArticle && (
        <SectionHeader title={t("featured")} style={styles.featuredTitle} />
      )}
      {featuredArticle && (
        <ArticleCard article={featuredArticle} variant="featured" />
      )}
    </Stack>
  );

  return (
    <LibraryList
      data={ARTICLE_CATEGORIES.filter((name) => name in articlesByCategory)}
      keyExtractor={(category) => category}
      renderItem={({ item: category }) => (
        <CategorySection
          category={category}
          articles={articlesByCategory[category]}
          onCategoryPress={onCategoryPress}
        />
      )}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      ListHeaderComponent={header}
    />
  );
});

const styles = StyleSheet.create({
  featuredTitle: { paddingTop: spacing.sm },
  header: { paddingBottom: spacing.sm },
});
