import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ArticleCard } from "#blocks/library/ArticleCard";
import { LibraryList } from "#blocks/library/LibraryList";
import { Skeleton } from "#components/states/Skeleton";
import { LiveText } from "#components/texts/LiveText";
import { spacing } from "#styles/tokens";

const VISIBLE_ROW_COUNT = 4;

function renderRow({ item }) {
  return <ArticleCard article={item} style={styles.row} />;
}

function ResultsHeader({ count, isSearching, isGuess }) {
  const { t } = useTranslation("library");
  const summary = isGuess
    ? t("search.guesses", { count })
    : t("articleCount", { count });

  return (
    <LiveText variant="label" color="secondaryText" style={styles.header}>
      {isSearching ? t("search.inProgress") : summary}
    </LiveText>
  );
}

/** A list of `articles`, under their count or a label that they are guesses. */
export function ArticleResults({ articles, isSearching, isGuess, empty }) {
  const header = (
    <ResultsHeader
      count={articles.length}
      isSearching={isSearching}
      isGuess={isGuess}
    />
  );

  return (
    <LibraryList
      data={articles}
      renderItem={renderRow}
      initialNumToRender={VISIBLE_ROW_COUNT}
      maxToRenderPerBatch={VISIBLE_ROW_COUNT}
      ListHeaderComponent={isSearching || articles.length > 0 ? header : null}
      ListEmptyComponent={isSearching ? <Skeleton /> : empty}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
  row: { marginBottom: spacing.md },
});
