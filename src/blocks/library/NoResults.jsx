import { useTranslation } from "react-i18next";

import { LibraryLoadGate } from "#blocks/library/LibraryLoadGate";
import { EmptyState } from "#components/states/EmptyState";
import { ALL_FILTER, SAVED_FILTER } from "#domain/articleFilters";

function getCause({ filter, hasSearchText }) {
  if (hasSearchText) {
    return filter === ALL_FILTER ? "search" : "filteredSearch";
  }
  return filter === SAVED_FILTER ? "saved" : "category";
}

/** Says why a search or filter shows no articles. */
export function NoResults({ filter, hasSearchText, onFilterChange }) {
  const { t } = useTranslation("library");
  const cause = getCause({ filter, hasSearchText });
  const actionLabel = hasSearchText ? t("searchAll") : t("browseAll");

  return (
    <LibraryLoadGate
      collectionName={filter === SAVED_FILTER ? "bookmarks" : "articles"}
    >
      <EmptyState
        illustration={hasSearchText ? "search" : "library"}
        title={t(`noResults.${cause}.title`)}
        message={t(`noResults.${cause}.message`)}
        actionLabel={filter === ALL_FILTER ? undefined : actionLabel}
        actionVariant="secondary"
        onActionPress={() => onFilterChange(ALL_FILTER)}
      />
    </LibraryLoadGate>
  );
}
