import { useTranslation } from "react-i18next";

import { DateTimeField } from "#blocks/forms/DateTimeField";
import { PeriodControl } from "#blocks/insights/PeriodControl";
import { SwitchRow } from "#components/inputs/SwitchRow";
import { ListGroup } from "#components/lists/ListGroup";
import { createPeriod, getDateRange } from "#domain/common/periods";
import { getRangeError } from "#domain/report/reportOptions";
import { useToday } from "#hooks/app/useClock";

/** Edits a report's `options`. `onChange` receives the changed ones. */
export function ReportFields({ options, onChange }) {
  const { t } = useTranslation("report");
  const today = useToday();
  const period = createPeriod(options.startDate, options.endDate);
  const rangeError = getRangeError(options);

  return (
    <>
      <PeriodControl
        value={period.endDate === today ? period.dayCount : null}
        onChange={(dayCount) =>
          onChange(getDateRange({ endDate: today, dayCount }))
        }
      />
      <DateTimeField
        mode="date"
        label={t("startDate")}
        value={options.startDate}
        maximumDate={today}
        onChange={(startDate) => onChange({ startDate })}
      />
      <DateTimeField
        mode="date"
        label={t("endDate")}
        value={options.endDate}
        maximumDate={today}
        error={rangeError && t(`errors.${rangeError}`)}
        onChange={(endDate) => onChange({ endDate })}
      />
      <ListGroup title={t("contents")} footer={t("privacy")}>
        <SwitchRow
          label={t("entries.label")}
          description={t("entries.description")}
          value={options.includesEntries}
          onChange={(includesEntries) => onChange({ includesEntries })}
        />
        <SwitchRow
          label={t("progress:report.progress.label")}
          description={t("progress:report.progress.description")}
          value={options.includesProgress}
          onChange={(includesProgress) => onChange({ includesProgress })}
        />
        <SwitchRow
          label={t("progress:lessons.title")}
          description={t("progress:report.lessons")}
          value={options.includesLessons}
          onChange={(includesLessons) => onChange({ includesLessons })}
        />
        <SwitchRow
          label={t("private.label")}
          description={t("private.description")}
          value={options.includesPrivate}
          onChange={(includesPrivate) => onChange({ includesPrivate })}
        />
      </ListGroup>
    </>
  );
}
