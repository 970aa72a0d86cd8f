import { calculateInsights } from "#domain/insights";
import { MIN_COMPARISON_COUNT } from "#domain/moodStatistics";
import { findMoodExtremes } from "#domain/patterns";
import { createPeriod } from "#domain/periods";
import { html } from "#domain/report/html";
import { renderCalendar } from "#domain/report/renderCalendar";
import { renderChart } from "#domain/report/renderChart";
import { renderEntries } from "#domain/report/renderEntries";
import { renderStyles } from "#domain/report/renderStyles";
import { renderCounts, renderPatterns } from "#domain/report/renderTables";
import { selectReportable } from "#domain/report/reportOptions";

function renderHeader({ startDate, endDate }, context) {
  const { t, displayName, today, formatPattern } = context;
  const formatFullDate = (date) => formatPattern(date, "D MMMM YYYY");

  return html`<header>
    <div>
      <h1>${t("report:document.title")}</h1>
      <h2>${displayName}</h2>
    </div>
    <div>
      <h2>${formatFullDate(startDate)} – ${formatFullDate(endDate)}</h2>
      <p class="note">
        ${t("report:document.createdOn", { date: formatFullDate(today) })}
      </p>
    </div>
  </header>`;
}

function renderFigure(label, value, note) {
  return html`<div>
    <p>${label}</p>
    <strong>${value}</strong>
    <p class="note">${note}</p>
  </div>`;
}

function renderSummary({ mood, days, recordedDays }, context) {
  const { t, describeChange, formatDecimal, formatPattern } = context;
  const { lowest, highest } = findMoodExtremes(days);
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
      dayCount: days.length,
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

/**
 * Returns the report as an HTML document that loads nothing. `options` is
 * `{ startDate, endDate, includesEntries, includesPrivate }`, and must leave at
 * least one registration. `context` supplies the translations, formatters,
 * labels and colours; useShareReport builds it.
 */
export function renderReport(registrations, options, context) {
  const { t, language } = context;
  const insights = calculateInsights(
    selectReportable(registrations, options),
    createPeriod(options.startDate, options.endDate),
  );
  const entries = options.includesEntries
    ? renderEntries(insights.recordedDays, context)
    : null;

  return String(
    html`<!doctype html>
      <html lang="${language}">
        <head>
          <meta charset="utf-8" />
          <title>${t("report:document.title")}</title>
          ${renderStyles(context)}
        </head>
        <body>
          ${renderHeader(options, context)} ${renderSummary(insights, context)}
          <section>
            <h2>${t("insights:chart.title")}</h2>
            <p class="note">${t("report:document.chartNote")}</p>
            ${renderChart(insights.days, context)}
          </section>
          ${renderPatterns(insights, context)}
          ${renderCounts(insights, context)}
          ${renderCalendar(insights.days, context)}
          <section class="note">
            ${t("insights:disclaimer")}
            ${t("report:document.method", { minimum: MIN_COMPARISON_COUNT })}
          </section>
          ${entries}
        </body>
      </html>`,
  );
}
