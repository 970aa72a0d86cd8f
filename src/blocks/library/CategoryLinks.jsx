import { useTranslation } from "react-i18next";

import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { ARTICLE_CATEGORIES } from "#domain/library/article";

export function CategoryLinks({ onCategoryPress }) {
  const { t } = useTranslation("library");

  return (
    <ListGroup>
      {ARTICLE_CATEGORIES.map((category) => (
        <ListRow
          key={category}
          label={t(`categories.${category}.name`)}
          description={t(`categories.${category}.description`)}
          onPress={() => onCategoryPress(category)}
        />
      ))}
    </ListGroup>
  );
}
