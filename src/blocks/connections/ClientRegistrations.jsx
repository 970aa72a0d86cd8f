import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SharedEntriesLabel } from "#blocks/connections/SharedEntriesLabel";
import { RegistrationFilters } from "#blocks/journal/RegistrationFilters";
import { RegistrationList } from "#blocks/journal/RegistrationList";
import { Button } from "#components/buttons/Button";
import { Stack } from "#components/containers/Stack";
import { EmptyState } from "#components/states/EmptyState";
import { LoadState } from "#components/states/LoadState";
import { EMPTY_FILTERS, hasActiveFilters } from "#domain/registrationFilters";
import { useSharedRegistrations } from "#hooks/connections/useSharedRegistrations";

export const FIRST_PAGE_SIZE = 25;

function NoRegistrations({ filters, onFiltersChange }) {
  const { t } = useTranslation("connections");

  return hasActiveFilters(filters) ? (
    <EmptyState
      illustration="search"
      title={t("shared.noMatchTitle")}
      actionLabel={t("journal:filters.clear")}
      actionVariant="secondary"
      onActionPress={() => onFiltersChange(EMPTY_FILTERS)}
    />
  ) : (
    <EmptyState
      illustration="journal"
      title={t("shared.emptyTitle")}
      message={t("shared.emptyMessage")}
    />
  );
}

export function ClientRegistrations({ connection }) {
  const { t } = useTranslation("connections");
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [maxCount, setMaxCount] = useState(FIRST_PAGE_SIZE);
  const { registrations, malformedCount, hasMore, status, retry } =
    useSharedRegistrations({
      ...filters,
      clientId: connection.clientId,
      maxCount,
    });
  // The previous result stays while a further page loads, but not another filter.
  const isFirstPageLoading =
    status === "loading" && maxCount === FIRST_PAGE_SIZE;

  function handleFiltersChange(newFilters) {
    setFilters(newFilters);
    setMaxCount(FIRST_PAGE_SIZE);
  }

  // One listener keeps every loaded registration live. It reads them all again
  // at each new limit, so doubling keeps the total below twice the final count.
  function loadNextPage() {
    if (hasMore && status === "ready") {
      setMaxCount(maxCount * 2);
    }
  }

  return (
    <RegistrationList
      registrations={isFirstPageLoading ? [] : registrations}
      onEndReached={loadNextPage}
      header={
        <Stack gap="sm">
          <SharedEntriesLabel
            label={t("shared.listLabel")}
            malformedCount={malformedCount}
          />
          <RegistrationFilters
            filters={filters}
            onChange={handleFiltersChange}
            hasSearch={false}
          />
        </Stack>
      }
      footer={
        <LoadState status={status} onRetry={retry}>
          {hasMore && (
            <Button
              label={t("shared.showOlder")}
              variant="text"
              onPress={loadNextPage}
            />
          )}
          {!hasMore && registrations.length === 0 && (
            <NoRegistrations
              filters={filters}
              onFiltersChange={handleFiltersChange}
            />
          )}
        </LoadState>
      }
    />
  );
}
