import { memo, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActivityFilter } from "#blocks/activities/ActivityFilter";
import { DraftNotice } from "#blocks/journal/DraftNotice";
import { FirstSyncNotice } from "#blocks/journal/FirstSyncNotice";
import { JournalEmptyState } from "#blocks/journal/JournalEmptyState";
import { JournalErrorNotice } from "#blocks/journal/JournalErrorNotice";
import { PendingUnshareNotice } from "#blocks/journal/PendingUnshareNotice";
import { RegistrationFilters } from "#blocks/journal/RegistrationFilters";
import { RegistrationList } from "#blocks/journal/RegistrationList";
import { LinkButton } from "#components/buttons/LinkButton";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { LiveText } from "#components/texts/LiveText";
import {
  EMPTY_FILTERS,
  filterRegistrations,
  hasActiveFilters,
} from "#domain/journal/registrationFilters";
import { useActivityLabels } from "#hooks/activities/useActivityLabels";
import { useJournalListRef } from "#hooks/journal/useJournalListRef";
import { useOpenRegistrationEditor } from "#hooks/journal/useOpenRegistrationEditor";
import { useRegistrationLabels } from "#hooks/journal/useRegistrationLabels";
import { useRegistrations } from "#hooks/journal/useRegistrations";
import { useSearchWarmUp } from "#hooks/journal/useSearchWarmUp";

// Memoised, because useRegistrations re-renders its caller at each save, also when hidden.
const JournalContent = memo(function JournalContent({ journal }) {
  const { t } = useTranslation("journal");
  const { getFeelingLabel } = useRegistrationLabels();
  const { getActivityLabel } = useActivityLabels();
  const listRef = useJournalListRef();
  const { openRegistration } = useOpenRegistrationEditor();
  const { data: registrations, status } = journal;
  const hasRegistrations = status !== "loading" && registrations.length > 0;
  const handleSearchFocus = useSearchWarmUp(registrations);
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  // Deferred, so that filtering does not block the search field's render.
  const deferredFilters = useDeferredValue(filters);
  const matches = useMemo(
    () =>
      hasRegistrations
        ? filterRegistrations(registrations, deferredFilters, {
            getFeelingLabel,
            getActivityLabel,
          })
        : [],
    [
      hasRegistrations,
      registrations,
      deferredFilters,
      getFeelingLabel,
      getActivityLabel,
    ],
  );

  const header = (
    <Stack gap="sm">
      {status === "ready" && <FirstSyncNotice />}
      {hasRegistrations && <JournalErrorNotice />}
      <PendingUnshareNotice />
      <DraftNotice />
      {hasRegistrations && (
        <RegistrationFilters
          filters={filters}
          onChange={setFilters}
          onSearchFocus={handleSearchFocus}
        >
          <ActivityFilter
            value={filters.activity}
            onChange={(activity) => setFilters({ ...filters, activity })}
          />
        </RegistrationFilters>
      )}
      {hasRegistrations && hasActiveFilters(deferredFilters) && (
        <Row justify="space-between" wrap>
          <LiveText variant="label" color="secondaryText">
            {t("filters.matchCount", { count: matches.length })}
          </LiveText>
          <LinkButton
            label={t("filters.clear")}
            onPress={() => setFilters(EMPTY_FILTERS)}
          />
        </Row>
      )}
    </Stack>
  );

  return (
    <RegistrationList
      listRef={listRef}
      registrations={matches}
      searchText={deferredFilters.searchText}
      onRegistrationPress={openRegistration}
      header={header}
      empty={<JournalEmptyState journal={journal} />}
    />
  );
});

/** The client's own registrations, with search, filters and notices. */
export function Journal() {
  const journal = useRegistrations({ includeConflictCopies: true });
  return <JournalContent journal={journal} />;
}
