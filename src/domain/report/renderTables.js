import { MAX_MOOD } from "#domain/journal/registration";
import { html } from "#domain/report/html";

function renderBarRow({ label, fraction, color, values }) {
  return html`<tr>
    <td class="label">${label}</td>
    <td>
      <div
        class="bar"
        style="background: ${color}; width: ${100 * fraction}%"
      ></div>
    </td>
    ${values.map((value) => html`<td class="number">${value}</td>`)}
  </tr>`;
}

export function renderAssociations(
  { associations },
  { t, describeAssociations },
) {
  const sentences =
    associations.length > 0
      ? describeAssociations(associations).map(({ sentence }) => sentence)
      : [t("insights:associations.none")];

  return html`<section>
    <h2>${t("insights:associations.title")}</h2>
    ${sentences.map((sentence) => html`<p>${sentence}</p>`)}
  </section>`;
}

function renderPattern(title, groups, context) {
  const { t, formatDecimal, getMoodColor } = context;
  if (groups.length === 0) {
    return null;
  }
  const rows = groups.map(({ key, meanMood, dayCount }) =>
    renderBarRow({
      label: t(`insights:groups.${key}.name`),
      fraction: (meanMood ?? 0) / MAX_MOOD,
      color: meanMood && getMoodColor(meanMood),
      values: [meanMood ? formatDecimal(meanMood) : "–", dayCount],
    }),
  );

  return html`<div>
    <h2>${title}</h2>
    <table class="bars">
      <tr class="note">
        <th class="label"></th>
        <th></th>
        <th class="number">${t("report:document.mean")}</th>
        <th class="number">${t("report:document.days")}</th>
      </tr>
      ${rows}
    </table>
  </div>`;
}

export function renderPatterns({ moodByWeekday, moodByDayPart }, context) {
  const { t } = context;
  return html`<section class="columns">
    ${renderPattern(t("insights:patterns.byWeekday"), moodByWeekday, context)}
    ${renderPattern(t("insights:patterns.byDayPart"), moodByDayPart, context)}
  </section>`;
}

export function renderCounts({ topFeelings, typeCounts }, context) {
  const { t, colors, getFeelingLabel, getTypeLabel } = context;
  const maxCount = Math.max(
    ...[...topFeelings, ...typeCounts].map(({ count }) => count),
  );
  const renderCountRow = (label, count) =>
    renderBarRow({
      label,
      fraction: count / maxCount,
      color: colors.primary,
      values: [count],
    });
  const feelingRows = topFeelings.map(({ feeling, count }) =>
    renderCountRow(getFeelingLabel(feeling), count),
  );
  const typeRows = typeCounts.map(({ type, count }) =>
    renderCountRow(getTypeLabel(type), count),
  );

  return html`<section class="columns">
    <div>
      <h2>${t("insights:feelings.title")}</h2>
      <p class="note">
        ${topFeelings.length === 0 ? t("insights:feelings.empty") : null}
      </p>
      <table class="bars">
        ${feelingRows}
      </table>
    </div>
    <div>
      <h2>${t("insights:types.title")}</h2>
      <table class="bars">
        ${typeRows}
      </table>
    </div>
  </section>`;
}
