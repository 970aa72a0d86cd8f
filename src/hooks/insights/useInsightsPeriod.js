import { useMemo, useState } from "react";

import { getDateRange, getPreviousPeriod } from "#domain/common/periods";
import {
  ALL_TIME,
  countJournalDays,
  DEFAULT_DAY_COUNT,
  INSIGHTS_DAY_COUNTS,
  YEAR_DAY_COUNT,
} from "#domain/insights/insights";
import { getFirstDate, getMonth } from "#domain/insights/moodCalendar";
import { useToday } from "#hooks/app/useClock";

/**
 * Returns the period and the calendar month that InsightsOverview shows. It
 * needs every registration in `dateRange`, which also spans the previous period
 * unless `isLongView`. ALL_TIME is one of the `options` only for a caller that
 * has the `wholeJournal`, so a therapist's query stays bounded.
 */
export function useInsightsPeriod({
  initialDayCount = DEFAULT_DAY_COUNT,
  wholeJournal,
} = {}) {
  const endDate = useToday();
  const [option, setOption] = useState(initialDayCount);
  const [selectedMonth, setMonth] = useState(null);
  const dayCount = useMemo(
    () =>
      option === ALL_TIME ? countJournalDays(wholeJournal, endDate) : option,
    [option, wholeJournal, endDate],
  );
  const period = { endDate, dayCount };
  const isLongView = option === ALL_TIME || option === YEAR_DAY_COUNT;
  const month = selectedMonth ?? getMonth(endDate);
  const [startDate] = [
    getDateRange(isLongView ? period : getPreviousPeriod(period)).startDate,
    getFirstDate(month),
  ].sort();

  return {
    ...period,
    options: wholeJournal
      ? [...INSIGHTS_DAY_COUNTS, ALL_TIME]
      : INSIGHTS_DAY_COUNTS,
    option,
    setOption,
    isLongView,
    month,
    setMonth,
    dateRange: { startDate, endDate },
  };
}
