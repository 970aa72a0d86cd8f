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

/** A counted list of `articles`. While `isSearching`, more may follow. */
export function ArticleResults({ articles, isSearching, empty }) {
  const { t } = useTranslation("library");
  const header = (
    <LiveText variant="label" color="secondaryText" style={styles.header}>
      {isSearching
        ? t("search.inProgress")
        : t("articleCount", { count: articles.length })}
    </LiveText>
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
