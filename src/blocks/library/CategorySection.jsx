import { memo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { ArticleCard } from "#blocks/library/ArticleCard";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";
import { SectionHeader } from "#components/texts/SectionHeader";
import { spacing } from "#styles/tokens";

const MAX_TILE_COUNT = 6;
const VISIBLE_TILE_COUNT = 2;

function renderTile({ item }) {
  return <ArticleCard article={item} variant="tile" style={styles.tile} />;
}

/** A category's heading, and its first `articles` in a horizontal list. */
export const CategorySection = memo(function CategorySection({
  category,
  articles,
  onCategoryPress,
}) {
  const { t } = useTranslation("library");
  const name = t(`categories.${category}.name`);

  return (
    <Stack gap="xs" style={styles.section}>
      <SectionHeader
        title={name}
        actionLabel={t("seeAll")}
        actionAccessibilityLabel={t("seeAllIn", { name })}
        onActionPress={() => onCategoryPress(category)}
      />
      <AppText variant="bodySmall" color="secondaryText">
        {t(`categories.${category}.description`)}
      </AppText>
      <FlatList
        horizontal
        data={articles.slice(0, MAX_TILE_COUNT)}
        renderItem={renderTile}
        initialNumToRender={VISIBLE_TILE_COUNT}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </Stack>
  );
});

const styles = StyleSheet.create({
  section: { paddingTop: spacing.lg },
  list: { marginHorizontal: -spacing.lg },
  listContent: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  tile: { flexGrow: 1, marginRight: spacing.md, width: 244 },
});
