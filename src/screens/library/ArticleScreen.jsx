import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { ArticleExerciseButton } from "#blocks/library/ArticleExerciseButton";
import { ArticleReader } from "#blocks/library/ArticleReader";
import { BookmarkButton } from "#blocks/library/BookmarkButton";
import { NextArticleCard } from "#blocks/library/NextArticleCard";
import { SendArticleButton } from "#blocks/references/SendArticleButton";
import { FinishTaskButton } from "#blocks/tasks/FinishTaskButton";
import { EmptyState } from "#components/states/EmptyState";
import { LoadState } from "#components/states/LoadState";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import { useArticle } from "#hooks/library/useArticles";
import { useLibraryLoadProps } from "#hooks/library/useLibraryLoadProps";

export function ArticleScreen({ route }) {
  const { t } = useTranslation("library");
  const article = useArticle(route.params.articleId);
  const loadProps = useLibraryLoadProps("articles");
  const isLoaded = Boolean(article) || loadProps.status === "ready";
  const isClient = useCurrentUser().role === "client";
  const footer = isClient
    ? route.params.linkedTask && <FinishTaskButton />
    : article && <SendArticleButton articleId={article.id} />;

  return (
    <ScreenLayout footer={isLoaded && footer}>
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
        <LoadState {...loadProps}>
          <EmptyState
            illustration="library"
            title={t("article.unpublished.title")}
            message={t("article.unpublished.message")}
          />
        </LoadState>
      )}
    </ScreenLayout>
  );
}
