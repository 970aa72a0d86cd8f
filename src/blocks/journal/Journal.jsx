import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { DraftNotice } from "#blocks/journal/DraftNotice";
import { FirstSyncNotice } from "#blocks/journal/FirstSyncNotice";
import { JournalEmptyState } from "#blocks/journal/JournalEmptyState";
import { PendingUnshareNotice } from "#blocks/journal/PendingUnshareNotice";
import { RegistrationFilters } from "#blocks/journal/RegistrationFilters";
import { RegistrationList } from "#blocks/journal/RegistrationList";
import { LinkButton } from "#components/buttons/LinkButton";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { LiveText } from "#components/texts/LiveText";
import {
  EMPTY_FILTERS,
  filterRegistrations,
  hasActiveFilters,
} from "#domain/registrationFilters";
import { useOpenRegistrationEditor } from "#hooks/journal/useOpenRegistrationEditor";
import { useRegistrationLabels } from "#hooks/journal/useRegistrationLabels";
import { useRegistrations } from "#hooks/journal/useRegistrations";

/** The client's own registrations, with search, filters and notices. */
export function Journal() {
  const { t } = useTranslation("journal");
  const { getFeelingLabel } = useRegistrationLabels();
  const { openRegistration } = useOpenRegistrationEditor();
  const journal = useRegistrations();
  const { registrations, status, reload } = journal;
  const hasRegistrations = status !== "loading" && registrations.length > 0;
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  // The search field shows a keystroke before the journal is filtered.
  const deferredFilters = useDeferredValue(filters);
  const matches = useMemo(
    () =>
      hasRegistrations
        ? filterRegistrations(registrations, deferredFilters, getFeelingLabel)
        : [],
    [hasRegistrations, registrations, deferredFilters, getFeelingLabel],
  );

  const header = (
    <Stack gap="sm">
      {status === "ready" && <FirstSyncNotice />}
      {status === "error" && hasRegistrations && (
        <Notice
          tone="danger"
          message={t("partialReadError")}
          actionLabel={t("common:retry")}
          onActionPress={reload}
        />
      )}
      <PendingUnshareNotice />
      <DraftNotice />
      {hasRegistrations && (
        <RegistrationFilters filters={filters} onChange={setFilters} />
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
      registrations={matches}
      onRegistrationPress={openRegistration}
      header={header}
      empty={<JournalEmptyState journal={journal} />}
    />
  );
}
