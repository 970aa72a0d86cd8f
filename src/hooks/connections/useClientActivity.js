import { calculateDailyMeanMood } from "#domain/insights";
import { getDateRange } from "#domain/periods";
import { getRegistrationDate } from "#domain/registration";
import { useToday } from "#hooks/app/useClock";
import { useSharedRegistrations } from "#hooks/connections/useSharedRegistrations";

const SPARKLINE_DAY_COUNT = 14;

/**
 * Returns the date of a client's newest shared registration, or null, and their
 * recent daily mean moods. It reads nothing while `isPaused`.
 */
export function useClientActivity(clientId, { isPaused }) {
  const period = { endDate: useToday(), dayCount: SPARKLINE_DAY_COUNT };
  const recent = useSharedRegistrations(
    { clientId, startDate: getDateRange(period).startDate },
    { isPaused },
  );
  const hasNoRecent =
    recent.status === "ready" && recent.registrations.length === 0;
  const older = useSharedRegistrations(
    { clientId, maxCount: 1 },
    { isPaused: !hasNoRecent },
  );
  const newest = recent.registrations[0] ?? older.registrations[0];

  return {
    status: hasNoRecent ? older.status : recent.status,
    lastDate: newest ? getRegistrationDate(newest) : null,
    dailyMoods: calculateDailyMeanMood(recent.registrations, period).map(
      ({ meanMood }) => meanMood,
    ),
  };
}
