import { useTranslation } from "react-i18next";

import { CategoryLinks } from "#blocks/library/CategoryLinks";
import { EmptyState } from "#components/states/EmptyState";
import { LoadState } from "#components/states/LoadState";
import { ALL_FILTER, SAVED_FILTER } from "#domain/library/articleFilters";
import { useLibraryLoadProps } from "#hooks/library/useLibraryLoadProps";

function getEmptyReason({ filter, hasSearchText }) {
  if (hasSearchText) {
    return filter === ALL_FILTER ? "search" : "filteredSearch";
  }
  return filter === SAVED_FILTER ? "saved" : "category";
}

/** The empty or load state of a search or filter. */
export function NoResults({
  filter,
  hasSearchText,
  onFilterChange,
  onCategoryPress,
}) {
  const { t } = useTranslation("library");
  const cause = getEmptyReason({ filter, hasSearchText });
  const actionLabel = hasSearchText ? t("searchAll") : t("browseAll");
  const loadProps = useLibraryLoadProps(
    filter === SAVED_FILTER ? "bookmarks" : "articles",
  );

  return (
    <LoadState {...loadProps}>
      <EmptyState
        illustration={hasSearchText ? "search" : "library"}
        title={t(`noResults.${cause}.title`)}
        message={t(`noResults.${cause}.message`)}
        actionLabel={filter === ALL_FILTER ? undefined : actionLabel}
        actionVariant="secondary"
        onActionPress={() => onFilterChange(ALL_FILTER)}
      />
      {cause === "search" && (
        <CategoryLinks onCategoryPress={onCategoryPress} />
      )}
    </LoadState>
  );
}
