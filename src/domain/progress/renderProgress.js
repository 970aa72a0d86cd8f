// PDF sections. `context` has `t`, `colors`, `formatPattern` and `formatDecimal`.
// Each function returns null if it has nothing to show.
import { compact } from "es-toolkit";

import { calculateMeanRatings } from "#domain/attempts/results";
import { sortGoals } from "#domain/goals/goal";
import { createProgressDescriptions } from "#domain/progress/descriptions";
import { getScaleSeries, layOutScoreChart } from "#domain/progress/scoreChart";
import { getScoreChange, listScales } from "#domain/questionnaires/scales";
import { html } from "#domain/report/html";

const CHART = {
  width: 510,
  height: 124,
  left: 30,
  right: 410,
  top: 8,
  bottom: 116,
};
const BAND_LEFT = 22;

function createDescriptions({ t, formatPattern }) {
  const formatDate = (date) => formatPattern(date, "D MMM YYYY");
  return { formatDate, ...createProgressDescriptions({ t, formatDate }) };
}

/** `items` are `{ text, note }`. */
function renderList(title, items) {
  if (items.length === 0) {
    return null;
  }
  const renderItem = ({ text, note }) =>
    html`<article>
      <div>
        <p class="text">${text}</p>
        <p class="note">${note}</p>
      </div>
    </article>`;
  return html`<section>
    <h2>${title}</h2>
    ${items.map(renderItem)}
  </section>`;
}

export function renderGoals(goals, context) {
  const { describeGoalRatings, describeGoalReached } =
    createDescriptions(context);
  return renderList(
    context.t("goals:documentTitle"),
    sortGoals(goals).map((goal) => ({
      text: goal.text,
      note: compact([
        describeGoalRatings(goal),
        describeGoalReached(goal),
      ]).join(" · "),
    })),
  );
}

function renderScoreChart(scale, { t, colors }) {
  const { points, bands, ticks } = layOutScoreChart(
    getScaleSeries(scale, t),
    [],
    CHART,
  );
  const renderBand = ({ label, y, height, opacity }) =>
    html`<rect
        x="${BAND_LEFT}"
        y="${y}"
        width="${CHART.width - BAND_LEFT}"
        height="${height}"
        fill="${colors.primary}"
        opacity="${opacity}"
      />
      <text x="${CHART.width - 4}" y="${y + height / 2 + 3}">${label}</text>`;
  const renderTick = ({ value, y }) =>
    html`<path
        d="M${BAND_LEFT} ${y}H${CHART.width}"
        stroke="${colors.surfaceBorder}"
      />
      <text x="${BAND_LEFT - 4}" y="${y + 3}">${value}</text>`;

  return html`<svg
    viewBox="0 0 ${CHART.width} ${CHART.height}"
    font-size="8"
    text-anchor="end"
    fill="${colors.secondaryText}"
  >
    ${bands.map(renderBand)} ${ticks.map(renderTick)}
    <polyline
      points="${points.map(({ x, y }) => `${x},${y} `)}"
      fill="none"
      stroke="${colors.accent}"
      stroke-width="1.5"
    />
    ${points.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="2.5" fill="${colors.accent}" />`)}
  </svg>`;
}

function renderScale(scale, context) {
  const { t } = context;
  const { responses, scoredResponses, latest } = scale;
  const {
    formatDate,
    describeScore,
    describeScoreChange,
    describeReliability,
  } = createDescriptions(context);
  const lastScored = scoredResponses.at(-1);
  const change = lastScored && getScoreChange(lastScored, responses);
  const renderRow = (response) =>
    html`<tr>
      <td style="width: 18%">${formatDate(response.date)}</td>
      <td>${describeScore(response)}</td>
      <td>
        ${response.hasSelfHarmAnswer ? t("questionnaires:selfHarm.mark") : null}
      </td>
    </tr>`;

  return html`<section>
    <h2>${latest.title}</h2>
    <p class="note">
      ${t(`questionnaires:directions.${latest.direction}`)}
      ${t("questionnaires:noDiagnosis")}
    </p>
    ${change && html`<p>${describeScoreChange(change)} ${describeReliability(change)}</p>`}
    ${lastScored && renderScoreChart(scale, context)}
    <table>
      ${responses.map(renderRow)}
    </table>
    <p class="note">${latest.copyright}</p>
  </section>`;
}

export function renderScores(responses, context) {
  return responses.length > 0
    ? listScales(responses).map((scale) => renderScale(scale, context))
    : null;
}

/** Takes a result of listExercises. */
function renderExercises(exercises, { t, formatDecimal }) {
  function describeResults({ kind }, results) {
    const means = calculateMeanRatings(results);
    const describeMean = (name) =>
      `${t(`attempts:kinds.${kind}.labels.${name}`)} ${formatDecimal(means[name])}`;
    return compact([
      t("progress:exercises.count", { count: results.length }),
      means &&
        t("progress:exercises.means", {
          ratings: ["expectedRating", "actualRating"]
            .map(describeMean)
            .join(" · "),
        }),
    ]).join(" ");
  }

  return renderList(
    t("progress:exercises.title"),
    exercises.map(({ task, results }) => ({
      text: task.title,
      note: describeResults(task, results),
    })),
  );
}

/** Takes a result of useDescribeLessons. */
function renderLessons(groups, { t }) {
  return groups.length > 0
    ? groups.map(({ title, items }) =>
        renderList(
          `${t("progress:lessons.title")} · ${title}`,
          items.map((item) => item.describe()),
        ),
      )
    : null;
}

/** Takes a result of selectReportProgress. `context` also has `describeLessons`. */
export function renderProgress(
  { goals, responses, exercises, lessons },
  context,
) {
  return [
    renderGoals(goals, context),
    renderScores(responses, context),
    renderExercises(exercises, context),
    lessons && renderLessons(context.describeLessons(lessons), context),
  ];
}
