import { calculateInsights, summarizeDays } from "#domain/insights/insights";
import { MIN_COMPARISON_COUNT } from "#domain/insights/moodStatistics";
import { findMoodExtremes } from "#domain/insights/patterns";
import { createPeriod } from "#domain/common/periods";
import { renderProgress } from "#domain/progress/renderProgress";
import { html } from "#domain/report/html";
import { renderCalendar } from "#domain/report/renderCalendar";
import { renderChart } from "#domain/report/renderChart";
import { renderDocument } from "#domain/report/renderDocument";
import { renderEntries } from "#domain/report/renderEntries";
import {
  renderAssociations,
  renderCounts,
  renderPatterns,
} from "#domain/report/renderTables";
import { selectReportableRegistrations } from "#domain/report/reportOptions";

function renderFigure(label, value, note) {
  return html`<div>
    <p>${label}</p>
    <strong>${value}</strong>
    <p class="note">${note}</p>
  </div>`;
}

function renderSummary({ mood, period, recordedDays }, context) {
  const { t, describeChange, formatDecimal, formatPattern } = context;
  const { lowest, highest } = findMoodExtremes(recordedDays);
  const { headline, basis } = describeChange(mood);
  const renderDayFigure = (label, { meanMood, date }) =>
    renderFigure(
      label,
      formatDecimal(meanMood),
      formatPattern(date, "ddd D MMM YYYY"),
    );
  const meanFigure = renderFigure(
    t("insights:meanMood"),
    formatDecimal(mood.current.meanMood),
    t("report:document.scale"),
  );
  const countFigure = renderFigure(
    t("report:document.registrations"),
    mood.current.count,
    t("report:document.recordedDays", {
      count: recordedDays.length,
      dayCount: period.dayCount,
    }),
  );

  return html`<section>
    <div class="columns figures">
      ${meanFigure} ${renderDayFigure(t("insights:lowestDay"), lowest)}
      ${renderDayFigure(t("insights:highestDay"), highest)} ${countFigure}
    </div>
    <p><strong>${headline}.</strong> ${basis}</p>
  </section>`;
}

/** Returns the `figures` and `entries` of the period, or neither if it is empty. */
function renderJournal(registrations, options, context) {
  const { t } = context;
  const reportable = selectReportableRegistrations(registrations, options);
  const period = createPeriod(options.startDate, options.endDate);
  const insights = calculateInsights(reportable, period, context.activityNames);
  if (insights.recordedDays.length === 0) {
    return {};
  }
  const days = summarizeDays(reportable, period);
  return {
    figures: html`${renderSummary(insights, context)}
      <section>
        <h2>${t("insights:chart.units.day.title")}</h2>
        <p class="note">${t("report:document.chartNote")}</p>
        ${renderChart(days, context)}
      </section>
      ${renderAssociations(insights, context)}
      ${renderPatterns(insights, context)} ${renderCounts(insights, context)}
      ${renderCalendar(days, context)}
      <section class="note">
        ${t("insights:disclaimer")}
        ${t("report:document.method", { minimum: MIN_COMPARISON_COUNT })}
      </section>`,
    entries: options.includesEntries
      ? renderEntries(insights.recordedDays, context)
      : null,
  };
}

/**
 * Returns the report as an HTML document that loads nothing. `options` is
 * `{ startDate, endDate, includesEntries, includesPrivate }`. `context` supplies
 * the translations, formatters, labels and colours; useShareReport builds it.
 * `progress` is an optional result of selectReportProgress.
 */
export function renderReport(registrations, options, context, progress) {
  const { t } = context;
  const { figures, entries } = renderJournal(registrations, options, context);
  const title = progress?.hasContent
    ? t("progress:report.title")
    : t("report:document.title");

  const body = [
    figures,
    progress && renderProgress(progress, context),
    entries,
  ];
  return renderDocument({ title, range: options, body }, context);
}
