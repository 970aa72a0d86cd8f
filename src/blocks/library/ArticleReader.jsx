import Waves from "lucide-react-native/icons/waves-horizontal";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ArticleBody } from "#blocks/library/ArticleBody";
import { LanguageNote } from "#blocks/library/LanguageNote";
import { Divider } from "#components/containers/Divider";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { Icon } from "#components/icons/Icon";
import { ArticleCover } from "#components/illustrations/ArticleCover";
import { Badge } from "#components/labels/Badge";
import { AppText } from "#components/texts/AppText";
import { useMarkArticleRead } from "#hooks/library/useReadArticles";
import { fontFamilies, radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

function ArticleHeader({ article, bookmarkButton }) {
  const { t } = useTranslation("library");

  return (
    <Stack>
      <Badge label={t(`categories.${article.category}.name`)} />
      <AppText variant="title" accessibilityLanguage={article.language}>
        {article.title}
      </AppText>
      <AppText
        variant="article"
        color="secondaryText"
        accessibilityLanguage={article.language}
        style={styles.summary}
      >
        {article.summary}
      </AppText>
      <LanguageNote article={article} />
      <Row justify="space-between" wrap>
        <AppText variant="label" color="secondaryText">
          {t("readingTime", { minutes: article.readingMinutes })}
        </AppText>
        {bookmarkButton}
      </Row>
      <Divider />
    </Stack>
  );
}

function ArticleFooter({ bookmarkButton }) {
  const { t } = useTranslation("library");

  return (
    <Stack gap="lg" align="center">
      <Icon icon={Waves} color="inputBorder" size={24} strokeWidth={1.5} />
      <AppText variant="bodySmall" color="secondaryText" align="center">
        {t("article.disclaimer")}
      </AppText>
      {bookmarkButton}
    </Stack>
  );
}

/**
 * The whole of `article` on one page. Showing it marks it as read. Both button
 * elements are optional.
 */
export function ArticleReader({ article, bookmarkButton, exerciseButton }) {
  const { colors } = useTheme();
  useMarkArticleRead(article.id);

  return (
    <View style={[styles.page, { backgroundColor: colors.surface }]}>
      <ArticleCover
        category={article.category}
        seed={article.id}
        height={168}
      />
      <Stack gap="xl" style={styles.column}>
        <ArticleHeader article={article} bookmarkButton={bookmarkButton} />
        <ArticleBody markdown={article.body} language={article.language} />
        {exerciseButton}
        <ArticleFooter bookmarkButton={bookmarkButton} />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    borderRadius: radii.xl,
    marginHorizontal: -spacing.lg,
    overflow: "hidden",
  },
  // The maximum width keeps lines short enough to follow on a tablet.
  column: {
    alignSelf: "center",
    maxWidth: 640,
    padding: spacing.xl,
    width: "100%",
  },
  summary: { fontFamily: fontFamilies.italic },
});
