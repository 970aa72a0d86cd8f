import { useTranslation } from "react-i18next";

import { RelaxationLinks } from "#blocks/relaxation/RelaxationLinks";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { Library } from "#blocks/library/Library";
import { EmptyState } from "#components/states/EmptyState";
import { LoadState } from "#components/states/LoadState";
import { useArticles } from "#hooks/library/useArticles";
import { useLibraryLoadProps } from "#hooks/library/useLibraryLoadProps";

export function LibraryScreen() {
  const { t } = useTranslation("library");
  const hasArticles = useArticles().data.length > 0;
  const loadProps = useLibraryLoadProps("articles");

  return (
    <ScreenLayout title={t("title")} isScrollable={!hasArticles}>
      {!hasArticles && <RelaxationLinks />}
      {hasArticles ? (
        <Library />
      ) : (
        <LoadState {...loadProps}>
          <EmptyState
            illustration="library"
            title={t("empty.title")}
            message={t("empty.message")}
          />
        </LoadState>
      )}
    </ScreenLayout>
  );
}
