import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import { useTranslation } from "react-i18next";

import { MissingReference } from "#blocks/references/MissingReference";
import { ReferenceFrame } from "#blocks/references/ReferenceFrame";
import { ROUTES } from "#constants/routes";
import { useArticle } from "#hooks/library/useArticles";
import { useLibraryLoadProps } from "#hooks/library/useLibraryLoadProps";

export function ArticleReference({ id, style }) {
  const { t } = useTranslation("chat");
  const navigation = useNavigation();
  const article = useArticle(id);
  const { status } = useLibraryLoadProps("articles");

  if (!article) {
    return <MissingReference type="article" status={status} style={style} />;
  }
  return (
    <ReferenceFrame
      icon={BookOpen}
      label={t("references.types.article")}
      text={article.title}
      onPress={() => navigation.push(ROUTES.ARTICLE, { articleId: id })}
      style={style}
    />
  );
}
