import { sortBy, upperFirst } from "es-toolkit";
import { Fragment } from "react";

import { RegistrationCard } from "#blocks/journal/RegistrationCard";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { LoadState } from "#components/states/LoadState";
import { AppText } from "#components/texts/AppText";
import { getDateRange } from "#domain/common/periods";
import { combineDayMoods } from "#domain/insights/moodStatistics";
import { summarizeRecordedDays } from "#domain/insights/recordedDays";
import { useSharedRecords } from "#hooks/clientDetail/useSharedRecords";
import { useInsightsDescriptions } from "#hooks/insights/useInsightsDescriptions";
import { useFormatters } from "#hooks/locale/useFormatters";

const MAX_SHARED_REGISTRATION_COUNT = 1000;

function RegistrationsSheet({
  registrations,
  status = "ready",
  onRetry,
  period,
  onRegistrationPress,
  onClose,
}) {
  const { formatDay } = useFormatters();
  const { describeMood, formatWeek } = useInsightsDescriptions();
  const days = summarizeRecordedDays(registrations, period);
  const mood = combineDayMoods(days);
  const isWeek = period.dayCount > 1;
  const { startDate } = getDateRange(period);

  function handleRegistrationPress(registration) {
    onClose();
    onRegistrationPress(registration);
  }

  return (
    <BottomSheet
      isVisible
      title={isWeek ? formatWeek(startDate) : formatDay(startDate)}
      onClose={onClose}
    >
      <LoadState isInline status={status} onRetry={onRetry}>
        <AppText variant="bodySmall" color="secondaryText">
          {upperFirst(describeMood(mood))}
        </AppText>
        {days.map((day) => (
          <Fragment key={day.date}>
            {isWeek && (
              <AppText role="heading" variant="labelStrong">
                {formatDay(day.date)}
              </AppText>
            )}
            {sortBy(day.registrations, ["occurredAt"]).map((registration) => (
              <RegistrationCard
                key={registration.id}
                registration={registration}
                onPress={onRegistrationPress && handleRegistrationPress}
              />
            ))}
          </Fragment>
        ))}
      </LoadState>
    </BottomSheet>
  );
}

function SharedRegistrationsSheet({ clientId, ...sheetProps }) {
  const { data, status, retry } = useSharedRecords("registrations", {
    clientId,
    ...getDateRange(sheetProps.period),
    maxCount: MAX_SHARED_REGISTRATION_COUNT,
  });
  return (
    <RegistrationsSheet
      {...sheetProps}
      registrations={data}
      status={status}
      onRetry={retry}
    />
  );
}

/**
 * Lists the registrations in `period`, a day or a week, oldest first: those that
 * `sharingClientId` shares, through a listener, or else those of `registrations`.
 */
export function PeriodRegistrationsSheet({ sharingClientId, ...sheetProps }) {
  return sharingClientId ? (
    <SharedRegistrationsSheet clientId={sharingClientId} {...sheetProps} />
  ) : (
    <RegistrationsSheet {...sheetProps} />
  );
}
