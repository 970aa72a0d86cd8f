import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { ArticleReader } from "#blocks/library/ArticleReader";
import { NextArticleCard } from "#blocks/library/NextArticleCard";
import { EmptyState } from "#components/states/EmptyState";
import { useArticle } from "#hooks/library/useArticles";

export function ArticleScreen({ route }) {
  const { t } = useTranslation("library");
  const article = useArticle(route.params.articleId);

  return (
    <ScreenLayout>
      {article ? (
        <>
          <ArticleReader article={article} />
          <NextArticleCard article={article} />
        </>
      ) : (
        <EmptyState
          illustration="library"
          title={t("article.unpublished.title")}
          message={t("article.unpublished.message")}
        />
      )}
    </ScreenLayout>
  );
}
