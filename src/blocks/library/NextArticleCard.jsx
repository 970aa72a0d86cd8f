import { useTranslation } from "react-i18next";

import { ArticleCard } from "#blocks/library/ArticleCard";
import { Stack } from "#components/containers/Stack";
import { SectionHeader } from "#components/texts/SectionHeader";
import { suggestNextArticle } from "#domain/library/articleSuggestion";
import { useArticles } from "#hooks/library/useArticles";
import { useReadArticleIds } from "#hooks/library/useReadArticles";

export function NextArticleCard({ article }) {
  const { t } = useTranslation("library");
  const { data: articles } = useArticles();
  const readArticleIds = useReadArticleIds();
  const nextArticle = suggestNextArticle({ articles, article, readArticleIds });

  if (!nextArticle) {
    return null;
  }
  return (
    <Stack gap="sm">
      <SectionHeader title={t("article.next")} />
      <ArticleCard article={nextArticle} />
    </Stack>
  );
}
