import { sortBy, upperFirst } from "es-toolkit";

import { RegistrationCard } from "#blocks/journal/RegistrationCard";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { AppText } from "#components/texts/AppText";
import { summarizeDays } from "#domain/insights";
import { useInsightsDescriptions } from "#hooks/insights/useInsightsDescriptions";
import { useFormatters } from "#hooks/locale/useFormatters";

/** Lists those of `registrations` that are on `date`, oldest first. */
export function DayRegistrationsSheet({
  registrations,
  date,
  onRegistrationPress,
  onClose,
}) {
  const { formatDay } = useFormatters();
  const { describeMood } = useInsightsDescriptions();
  const [day] = summarizeDays(registrations, { endDate: date, dayCount: 1 });

  function handleRegistrationPress(registration) {
    onClose();
    onRegistrationPress(registration);
  }

  return (
    <BottomSheet isVisible title={formatDay(date)} onClose={onClose}>
      <AppText variant="bodySmall" color="secondaryText">
        {upperFirst(describeMood(day))}
      </AppText>
      {sortBy(day.registrations, ["occurredAt"]).map((registration) => (
        <RegistrationCard
          key={registration.id}
          registration={registration}
          onPress={onRegistrationPress && handleRegistrationPress}
        />
      ))}
    </BottomSheet>
  );
}
