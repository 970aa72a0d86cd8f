import { chunk, range, uniq, upperFirst } from "es-toolkit";

import {
  buildMoodCalendar,
  getFirstDate,
  getMonth,
} from "#domain/moodCalendar";
import { WEEKDAYS } from "#domain/patterns";
import { html } from "#domain/report/html";

const MONTHS_PER_ROW = 3;

function renderDayCell({ date, meanMood }, context) {
  const { colors, formatDecimal, getMoodColor } = context;
  const color = meanMood ? getMoodColor(meanMood) : colors.surfaceMuted;
  return html`<td style="background: ${color}">
    <small>${Number(date.slice(-2))}</small>
    <strong>${meanMood && formatDecimal(meanMood)}</strong>
  </td>`;
}

function renderMonth(month, days, context) {
  const { t, formatPattern } = context;
  const dates = new Set(days.map(({ date }) => date));
  const isInPeriod = (day) => dates.has(day?.date);
  const weeks = buildMoodCalendar(
    days.flatMap((day) => day.registrations),
    month,
  ).filter((week) => week.some(isInPeriod));
  const renderCell = (day) =>
    isInPeriod(day) ? renderDayCell(day, context) : html`<td></td>`;

  return html`<h3>
      ${upperFirst(formatPattern(getFirstDate(month), "MMMM YYYY"))}
    </h3>
    <table class="calendar">
      <tr>
        ${WEEKDAYS.map((weekday) => html`<th>${t(`insights:groups.${weekday}.short`)}</th>`)}
      </tr>
      ${weeks.map(
        (week) =>
          html`<tr>
            ${week.map(renderCell)}
          </tr>`,
      )}
    </table>`;
}

/** Returns a calendar of `days` for each month that they span. */
export function renderCalendars(days, context) {
  const calendars = uniq(days.map(({ date }) => getMonth(date))).map((month) =>
    renderMonth(month, days, context),
  );
  const heading = html`<h2>${context.t("report:document.calendar")}</h2>`;

  return chunk(calendars, MONTHS_PER_ROW).map(
    (row, rowIndex) =>
      html`<section>
        ${rowIndex === 0 ? heading : null}
        <div class="columns">
          ${range(MONTHS_PER_ROW).map((index) => html`<div>${row[index]}</div>`)}
        </div>
      </section>`,
  );
}
