import { useState } from "react";

import { DEFAULT_DAY_COUNT } from "#domain/insights";
import { getFirstDate, getMonth } from "#domain/moodCalendar";
import { getDateRange, getPreviousPeriod } from "#domain/periods";
import { useToday } from "#hooks/app/useClock";

/**
 * Returns the period and the calendar month that InsightsOverview shows. It
 * needs every registration in `dateRange`, which also spans the previous period.
 */
export function useInsightsPeriod(initialDayCount = DEFAULT_DAY_COUNT) {
  const endDate = useToday();
  const [dayCount, setDayCount] = useState(initialDayCount);
  const [selectedMonth, setMonth] = useState(null);
  const month = selectedMonth ?? getMonth(endDate);
  const [startDate] = [
    getDateRange(getPreviousPeriod({ endDate, dayCount })).startDate,
    getFirstDate(month),
  ].sort();

  return {
    endDate,
    dayCount,
    setDayCount,
    month,
    setMonth,
    dateRange: { startDate, endDate },
  };
}
