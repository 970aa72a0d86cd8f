import { useTranslation } from "react-i18next";

import { ArticleCard } from "#blocks/library/ArticleCard";
import { LanguageNote } from "#blocks/library/LanguageNote";
import { Stack } from "#components/containers/Stack";
import { SectionHeader } from "#components/texts/SectionHeader";
import { useSuggestedArticle } from "#hooks/library/useSuggestedArticle";

/** Home's article. It names no feeling, so that it never reads as a diagnosis. */
export function SuggestedArticleCard() {
  const { t } = useTranslation("library");
  const article = useSuggestedArticle();

  if (!article) {
    return null;
  }
  return (
    <Stack gap="sm">
      <SectionHeader title={t("suggestion")} />
      <LanguageNote />
      <ArticleCard article={article} />
    </Stack>
  );
}
