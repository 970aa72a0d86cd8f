import { clamp, range } from "es-toolkit";

import { DAYS_PER_WEEK } from "#domain/common/calendar";
import {
  buildLinePath,
  calculateChartPoints,
} from "#domain/insights/moodChart";
import { MAX_MOOD, MIN_MOOD } from "#domain/journal/registration";
import { html } from "#domain/report/html";

const PLOT = { width: 660, height: 170, padding: 8.5 };
const AXIS_SIZE = 20;
const MAX_DATE_LABEL_COUNT = 8;
const DATE_LABEL_WIDTH = 40;

function getMoodY(mood) {
  return calculateChartPoints([mood], PLOT)[0].y;
}

function renderMoodBand(mood, { getMoodColor }) {
  const y = getMoodY(mood);
  return html`<rect
      y="${y - PLOT.padding}"
      width="${PLOT.width}"
      height="${2 * PLOT.padding}"
      fill="${getMoodColor(mood)}"
      opacity="0.22"
    />
    <text x="-6" y="${y + 3.5}" text-anchor="end">${mood}</text>`;
}

function renderDateAxis(days, { colors, formatPattern }) {
  const dayStep =
    days.length <= MAX_DATE_LABEL_COUNT
      ? 1
      : DAYS_PER_WEEK *
        Math.ceil(days.length / DAYS_PER_WEEK / MAX_DATE_LABEL_COUNT);

  return range(0, days.length, dayStep).map((index) => {
    const x = ((index + 0.5) * PLOT.width) / days.length;
    const labelX = Math.min(x, PLOT.width - DATE_LABEL_WIDTH / 2);
    return html`<path
        d="M${x} 0v${PLOT.height + 4}"
        stroke="${colors.chipBorder}"
        stroke-width="0.75"
      />
      <text x="${labelX}" y="${PLOT.height + 16}" text-anchor="middle"
        >${formatPattern(days[index].date, "D MMM")}</text
      >`;
  });
}

function renderDayPoint({ registrations }, { x, y }, radius) {
  const moodYs = registrations.map(({ mood }) => getMoodY(mood));
  return html`<path
      d="M${x} ${Math.min(...moodYs)}V${Math.max(...moodYs)}"
      stroke-width="${1.6 * radius}"
      opacity="0.2"
    />
    <circle cx="${x}" cy="${y}" r="${radius}" stroke="none" />`;
}

/** Returns an SVG chart of the mean mood and the mood range of `days`. */
export function renderChart(days, context) {
  const { colors } = context;
  const points = calculateChartPoints(
    days.map(({ meanMood }) => meanMood),
    PLOT,
  );
  const radius = clamp(PLOT.width / days.length / 3, 1.2, 3.5);
  const dayPoints = days.map(
    (day, index) => points[index] && renderDayPoint(day, points[index], radius),
  );

  return html`<svg
    viewBox="${-AXIS_SIZE} 0 ${PLOT.width + AXIS_SIZE} ${PLOT.height + AXIS_SIZE}"
    font-size="10.5"
    fill="${colors.secondaryText}"
  >
    ${range(MIN_MOOD, MAX_MOOD + 1).map((mood) => renderMoodBand(mood, context))}
    ${renderDateAxis(days, context)}
    <g
      fill="${colors.accent}"
      stroke="${colors.accent}"
      stroke-linecap="round"
      stroke-linejoin="round"
    >
      <path
        d="${buildLinePath(points)}"
        fill="none"
        stroke-width="${radius * 0.55}"
      />
      ${dayPoints}
    </g>
  </svg>`;
}
