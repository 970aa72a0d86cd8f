import { useTranslation } from "react-i18next";

import { ArticleCard } from "#blocks/library/ArticleCard";
import { Stack } from "#components/containers/Stack";
import { SectionHeader } from "#components/texts/SectionHeader";
import { useSuggestedArticle } from "#hooks/library/useSuggestedArticle";

/** Home's article. It shows no matched feeling, which could imply a diagnosis. */
export function SuggestedArticleCard() {
  const { t } = useTranslation("library");
  const article = useSuggestedArticle();

  if (!article) {
    return null;
  }
  return (
    <Stack gap="sm">
      <SectionHeader title={t("suggestion")} />
      <ArticleCard article={article} />
    </Stack>
  );
}
