import { groupBy, keyBy, range } from "es-toolkit";

import { getDayOfMonth, getMonth } from "#domain/insights/moodCalendar";
import { html } from "#domain/report/html";

const DAYS_OF_MONTH = range(1, 32);

function renderDayCell(day, { colors, formatDecimal, getMoodColor }) {
  if (!day) {
    return html`<td></td>`;
  }
  const { meanMood } = day;
  const color = meanMood ? getMoodColor(meanMood) : colors.surfaceMuted;
  const text = meanMood && formatDecimal(meanMood);
  return html`<td style="background: ${color}">${text}</td>`;
}

function renderMonthRow(days, context) {
  const daysByNumber = keyBy(days, ({ date }) => getDayOfMonth(date));
  const cells = DAYS_OF_MONTH.map((number) =>
    renderDayCell(daysByNumber[number], context),
  );
  return html`<tr>
    <th class="month">${context.formatPattern(days[0].date, "MMM")}</th>
    ${cells}
  </tr>`;
}

/** Returns a table of the mean mood of `days`, with one row a month. */
export function renderCalendar(days, context) {
  const months = Object.values(groupBy(days, ({ date }) => getMonth(date)));

  return html`<section>
    <h2>${context.t("report:document.calendar")}</h2>
    <table class="calendar">
      <tr>
        <th class="month"></th>
        ${DAYS_OF_MONTH.map((number) => html`<th>${number}</th>`)}
      </tr>
      ${months.map((monthDays) => renderMonthRow(monthDays, context))}
    </table>
  </section>`;
}
