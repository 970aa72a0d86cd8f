import { StackActions, useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import Bookmark from "lucide-react-native/icons/bookmark";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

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

const VARIANTS = {
  featured: { coverHeight: 150, titleVariant: "heading", hasBadge: true },
  tile: { coverHeight: 104, titleVariant: "bodyStrong", hasBadge: false },
  row: { titleVariant: "bodyStrong", hasBadge: true, isHorizontal: true },
};

/** A card that opens `article`. `variant` is "featured", "tile" or "row". */
export const ArticleCard = memo(function ArticleCard({
  article,
  variant = "row",
  style,
}) {
  const { t } = useTranslation("library");
  const navigation = useNavigation();
  const { id, title, summary, category, readingMinutes } = article;
  const { coverHeight, titleVariant, hasBadge, isHorizontal } =
    VARIANTS[variant];
  const isBookmarked = useIsBookmarked(id);
  const isRead = useReadArticleIds().includes(id);
  const categoryLabel = t(`categories.${category}.name`);
  const details = compact([
    t("readingTime", { minutes: readingMinutes }),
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
      <View style={[styles.content, isHorizontal && styles.horizontal]}>
        <ArticleCover
          category={category}
          seed={id}
          height={coverHeight}
          style={isHorizontal && styles.thumbnail}
        />
        <Stack gap="sm" style={styles.texts}>
          {hasBadge && <Badge label={categoryLabel} />}
          <Stack gap="xs" style={styles.headline}>
            <AppText role={undefined} variant={titleVariant}>
              {title}
            </AppText>
            <AppText
              variant="bodySmall"
              color="secondaryText"
              numberOfLines={3}
            >
              {summary}
            </AppText>
          </Stack>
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
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  // Clipping the card itself would also clip its shadow on iOS.
  content: { borderRadius: radii.lg - 1, flexGrow: 1, overflow: "hidden" },
  horizontal: { flexDirection: "row-reverse" },
  thumbnail: {
    borderRadius: radii.md,
    height: 88,
    marginRight: spacing.lg,
    marginTop: spacing.lg,
    width: 88,
  },
  texts: { flexGrow: 1, flexShrink: 1, padding: spacing.lg },
  headline: { flexGrow: 1 },
  details: { flexShrink: 1 },
});
