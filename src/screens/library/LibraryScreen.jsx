import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { Library } from "#blocks/library/Library";
import { LibraryLoadGate } from "#blocks/library/LibraryLoadGate";
import { EmptyState } from "#components/states/EmptyState";
import { useArticles } from "#hooks/library/useArticles";

export function LibraryScreen() {
  const { t } = useTranslation("library");
  const hasArticles = useArticles().articles.length > 0;

  return (
    <ScreenLayout title={t("title")} isScrollable={!hasArticles}>
      {hasArticles ? (
        <Library />
      ) : (
        <LibraryLoadGate collectionName="articles">
          <EmptyState
            illustration="library"
            title={t("empty.title")}
            message={t("empty.message")}
          />
        </LibraryLoadGate>
      )}
    </ScreenLayout>
  );
}
