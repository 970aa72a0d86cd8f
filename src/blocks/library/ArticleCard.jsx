import { StackActions, useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import Bookmark from "lucide-react-native/icons/bookmark";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { Icon } from "#components/icons/Icon";
import { ArticleCover } from "#components/illustrations/ArticleCover";
import { Badge } from "#components/labels/Badge";
import { AppText } from "#components/texts/AppText";
import { ROUTES } from "#constants/routes";
import { useIsBookmarked } from "#hooks/library/useBookmarks";
import { useReadArticleIds } from "#hooks/library/useReadArticles";
import { radii, spacing } from "#styles/tokens";

const COVER_HEIGHTS = { featured: 150, tile: 104 };
const THUMBNAIL_SIZE = 76;

function Headline({ article, variant, categoryLabel }) {
  return (
    <Row gap="md">
      <Stack gap="sm" style={styles.title}>
        {variant !== "tile" && <Badge label={categoryLabel} />}
        <AppText
          role={undefined}
          variant={variant === "featured" ? "heading" : "bodyStrong"}
        >
          {article.title}
        </AppText>
      </Stack>
      {variant === "row" && (
        <ArticleCover
          category={article.category}
          seed={article.id}
          height={THUMBNAIL_SIZE}
          style={styles.thumbnail}
        />
      )}
    </Row>
  );
}

/** A card that opens `article`. `variant` is "featured", "tile" or "row". */
export const ArticleCard = memo(function ArticleCard({
  article,
  variant = "row",
  style,
}) {
  const { t, i18n } = useTranslation("library");
  const navigation = useNavigation();
  const { id, title, summary, category, readingMinutes } = article;
  const isBookmarked = useIsBookmarked(id);
  const isRead = useReadArticleIds().includes(id);
  const categoryLabel = t(`categories.${category}.name`);
  const details = compact([
    t("readingTime", { minutes: readingMinutes }),
    article.language !== i18n.language && t("language.english"),
    isRead && t("opened"),
  ]);

  function handlePress() {
    // The second tap of a double tap would push the article again.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.push(ROUTES.ARTICLE, { articleId: id }));
    }
  }

  return (
    <Card
      accessibilityLabel={title}
      accessibilityHint={summary}
      aria-valuetext={compact([
        categoryLabel,
        ...details,
        isBookmarked && t("saved"),
      ]).join(", ")}
      onPress={handlePress}
      style={[styles.card, style]}
    >
      {variant in COVER_HEIGHTS && (
        <ArticleCover
          category={category}
          seed={id}
          height={COVER_HEIGHTS[variant]}
          style={styles.cover}
        />
      )}
      <Stack gap="sm" style={styles.texts}>
        <Headline
          article={article}
          variant={variant}
          categoryLabel={categoryLabel}
        />
        <AppText
          variant="bodySmall"
          color="secondaryText"
          style={styles.summary}
        >
          {summary}
        </AppText>
        <Row justify="space-between">
          <AppText
            variant="caption"
            color="secondaryText"
            style={styles.details}
          >
            {details.join(" · ")}
          </AppText>
          {isBookmarked && (
            <Icon icon={Bookmark} color="primary" size={16} isFilled />
          )}
        </Row>
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  cover: {
    borderTopLeftRadius: radii.lg - 1,
    borderTopRightRadius: radii.lg - 1,
  },
  thumbnail: { borderRadius: radii.md, width: THUMBNAIL_SIZE },
  texts: { flexGrow: 1, padding: spacing.lg },
  title: { flex: 1 },
  summary: { flexGrow: 1 },
  details: { flexShrink: 1 },
});
