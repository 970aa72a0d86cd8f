import { useTranslation } from "react-i18next";

import { getNextSessionTime, listReasons } from "#domain/caseload/reasons";
import { getRecentMood } from "#domain/caseload/summary";
import { toDeviceDate } from "#domain/common/calendar";
import { useCurrentMinute } from "#hooks/app/useClock";
import { useFormatters } from "#hooks/locale/useFormatters";

/**
 * Returns a row's `mood`, or null, and its texts. `sessionLabel` replaces the
 * `reasonsLabel` of a client who has no reason.
 */
export function useClientRow(connection) {
  const { t } = useTranslation("caseload");
  const { formatDate, formatDecimal, formatInstant, formatShortDay } =
    useFormatters();
  const now = useCurrentMinute();
  const { summary } = connection;
  const reasons = listReasons(connection, now).map(
    ({ kind, count, date, magnitude }) =>
      t(`reasons.${kind}`, {
        count,
        date: date && formatDate(date),
        magnitude: magnitude && formatDecimal(magnitude),
      }),
  );

  const reasonsLabel = reasons.join(" · ") || null;

  if (!summary) {
    return { reasonsLabel, activityLabel: t("noSummary"), mood: null };
  }
  const { lastDate } = summary.registrations;
  const sessionTime = getNextSessionTime(summary, now);
  const mood = getRecentMood(summary, toDeviceDate(now));
  return {
    reasonsLabel,
    sessionLabel:
      sessionTime &&
      t("connections:nextSession.scheduled", {
        time: formatInstant(sessionTime),
      }),
    activityLabel: lastDate
      ? t("lastRegistration", { date: formatShortDay(lastDate) })
      : t("noRegistration"),
    mood: mood.count > 0 ? mood : null,
  };
}
