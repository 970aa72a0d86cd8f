import { uniq } from "es-toolkit";

import { countDaysBetween } from "#domain/common/calendar";
import { listBands } from "#domain/questionnaires/instruments";

/**
 * @typedef {object} ScoreSeries
 * @property {{ date: string, value: number }[]} points One or more, oldest first.
 * @property {number} minimum
 * @property {number} maximum
 * @property {{ label: string, minScore: number }[]} bands Lowest first.
 */

/** Returns the ScoreSeries of a result of listScales. */
export function getScaleSeries({ scoredResponses, latest }, t) {
  return {
    points: scoredResponses.map(({ date, totalScore }) => ({
      date,
      value: totalScore,
    })),
    minimum: latest.minTotalScore,
    maximum: latest.maxTotalScore,
    bands: listBands(latest).map(({ name, minScore }) => ({
      label: t(`questionnaires:bands.${name}`),
      minScore,
    })),
  };
}

export function selectChartDates({ points }, dates) {
  return uniq(dates).filter(
    (date) => date >= points[0].date && date <= points.at(-1).date,
  );
}

/**
 * Returns the coordinates of a ScoreSeries' `points`, `bands` and `ticks`, and
 * the `markerXs` of `markerDates`, within `{ left, right, top, bottom }`.
 */
export function layOutScoreChart(series, markerDates, bounds) {
  const { points, minimum, maximum, bands } = series;
  const { left, right, top, bottom } = bounds;
  const countDays = (date) => countDaysBetween(points[0].date, date);
  const dayCount = countDays(points.at(-1).date);
  // Points of a single day are spread evenly.
  const getX = (date, sameDayFraction) =>
    left +
    (right - left) *
      (dayCount > 0 ? countDays(date) / dayCount : sameDayFraction);
  const getY = (value) =>
    bottom - ((bottom - top) * (value - minimum)) / (maximum - minimum);
  const tickValues = [minimum, ...bands.map((band) => band.minScore), maximum];

  return {
    points: points.map(({ date, value }, index) => ({
      x: getX(date, (index + 1) / (points.length + 1)),
      y: getY(value),
    })),
    bands: bands.map(({ label, minScore }, index) => {
      const y = getY(bands[index + 1]?.minScore ?? maximum);
      return {
        label,
        y,
        height: getY(minScore) - y,
        opacity: 0.04 * (index + 1),
      };
    }),
    ticks: uniq(tickValues).map((value) => ({ value, y: getY(value) })),
    markerXs: selectChartDates(series, markerDates).map((date) =>
      getX(date, 0.5),
    ),
  };
}
