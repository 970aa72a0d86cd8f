import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { ArticleExerciseButton } from "#blocks/library/ArticleExerciseButton";
import { ArticleReader } from "#blocks/library/ArticleReader";
import { BookmarkButton } from "#blocks/library/BookmarkButton";
import { NextArticleCard } from "#blocks/library/NextArticleCard";
import { SendArticleButton } from "#blocks/references/SendArticleButton";
import { FinishTaskButton } from "#blocks/tasks/FinishTaskButton";
import { EmptyState } from "#components/states/EmptyState";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import { useArticle } from "#hooks/library/useArticles";

export function ArticleScreen({ route }) {
  const { t } = useTranslation("library");
  const article = useArticle(route.params.articleId);
  const isClient = useCurrentUser().role === "client";
  const footer = isClient
    ? route.params.linkedTask && <FinishTaskButton />
    : article && <SendArticleButton articleId={article.id} />;

  return (
    <ScreenLayout footer={footer}>
      {article ? (
        <>
          <ArticleReader
            article={article}
            bookmarkButton={<BookmarkButton articleId={article.id} />}
            exerciseButton={
              isClient && <ArticleExerciseButton exercise={article.exercise} />
            }
          />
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
