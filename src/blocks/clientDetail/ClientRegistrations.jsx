import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { SharedEntriesLabel } from "#blocks/clientDetail/SharedEntriesLabel";
import { RegistrationFilters } from "#blocks/journal/RegistrationFilters";
import { RegistrationList } from "#blocks/journal/RegistrationList";
import { Button } from "#components/buttons/Button";
import { Stack } from "#components/containers/Stack";
import { EmptyState } from "#components/states/EmptyState";
import { LoadState } from "#components/states/LoadState";
import {
  EMPTY_FILTERS,
  hasActiveFilters,
} from "#domain/journal/registrationFilters";
import { useOpenChatWithReference } from "#hooks/chat/useReferenceDraft";
import { useSharedRecords } from "#hooks/clientDetail/useSharedRecords";
import { usePaging } from "#hooks/query/usePaging";

export const FIRST_PAGE_SIZE = 25;

function NoRegistrations({ filters, onFiltersChange }) {
  const { t } = useTranslation("clientDetail");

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

export function ClientRegistrations({ connection, isPreview }) {
  const { t } = useTranslation("clientDetail");
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const { pageCount, isFirstPage, loadMore, resetPaging } = usePaging();
  const {
    data: registrations,
    malformedCount,
    hasMore,
    status,
    retry,
  } = useSharedRecords("registrations", {
    clientId: connection.clientId,
    fieldValues: filters.type ? { type: filters.type } : {},
    startDate: filters.startDate,
    endDate: filters.endDate,
    maxCount: FIRST_PAGE_SIZE * pageCount,
  });
  // The previous result stays while a further page loads, but not another filter.
  const isFirstPageLoading = status === "loading" && isFirstPage;

  const openChat = useOpenChatWithReference();
  const handleReplyPress = useCallback(
    ({ id }) => openChat(connection.id, { type: "registration", id }),
    [openChat, connection.id],
  );

  function handleFiltersChange(newFilters) {
    setFilters(newFilters);
    resetPaging();
  }

  function loadNextPage() {
    if (hasMore && status === "ready") {
      loadMore();
    }
  }

  return (
    <RegistrationList
      registrations={isFirstPageLoading ? [] : registrations}
      onReplyPress={isPreview ? undefined : handleReplyPress}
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
