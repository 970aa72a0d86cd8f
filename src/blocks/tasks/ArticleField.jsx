import { sortBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ResourceField } from "#blocks/tasks/ResourceField";
import { Button } from "#components/buttons/Button";
import { RadioList } from "#components/inputs/RadioList";
import { SearchField } from "#components/inputs/SearchField";
import { LoadState } from "#components/states/LoadState";
import { AppText } from "#components/texts/AppText";
import { normalizeSearchText } from "#domain/common/text";
import { useArticles } from "#hooks/library/useArticles";
import { useLibraryLoadProps } from "#hooks/library/useLibraryLoadProps";
import { useShownItems } from "#hooks/query/useShownItems";

const PAGING_OPTIONS = { initialCount: 100, pageSize: 100 };

function listOptions(articles, searchText) {
  const query = normalizeSearchText(searchText.trim());
  const matches = articles.filter(({ title }) =>
    normalizeSearchText(title).includes(query),
  );
  return sortBy(matches, ["title"]).map(({ id, title }) => ({
    value: id,
    label: title,
  }));
}

function ArticleOptions({ articles, value, onChange }) {
  const { t } = useTranslation("tasks");
  const [searchText, setSearchText] = useState("");
  const { shownItems, hasMore, showMore } = useShownItems(
    listOptions(articles, searchText),
    PAGING_OPTIONS,
  );
  const { status, ...loadProps } = useLibraryLoadProps("articles");

  return (
    <LoadState
      isInline
      status={articles.length > 0 ? "ready" : status}
      {...loadProps}
    >
      <SearchField value={searchText} onChangeText={setSearchText} />
      <RadioList
        label={t("editor.chooseArticle")}
        options={shownItems}
        value={value}
        onChange={onChange}
      />
      {hasMore && (
        <Button
          variant="text"
          label={t("common:showMore")}
          onPress={showMore}
        />
      )}
      {shownItems.length === 0 && (
        <AppText color="secondaryText">{t("editor.noArticles")}</AppText>
      )}
    </LoadState>
  );
}

export function ArticleField({ form }) {
  const { t } = useTranslation("tasks");
  const { data: articles } = useArticles();

  return (
    <ResourceField
      form={form}
      label={t("editor.article")}
      sheetTitle={t("editor.chooseArticle")}
      resources={articles}
    >
      {(inputProps) => <ArticleOptions articles={articles} {...inputProps} />}
    </ResourceField>
  );
}
