// A scale is the series of responses whose totals are comparable.
import { orderBy, sortBy, uniq } from "es-toolkit";

import { roundScore } from "#domain/questionnaires/response";

function listScaleResponses(responses, scaleId) {
  return sortBy(
    responses.filter((response) => response.scaleId === scaleId),
    ["answeredAt", "id"],
  );
}

/**
 * Returns `{ id, responses, scoredResponses, latest }` for each scale, the most
 * recently answered first. Both lists are oldest first.
 */
export function listScales(allResponses) {
  const scales = uniq(allResponses.map(({ scaleId }) => scaleId)).map((id) => {
    const responses = listScaleResponses(allResponses, id);
    return {
      id,
      responses,
      scoredResponses: responses.filter(({ hasTotalScore }) => hasTotalScore),
      latest: responses.at(-1),
    };
  });
  return orderBy(scales, [({ latest }) => latest.answeredAt], ["desc"]);
}

/**
 * Compares `response` with the first total of its scale in `responses`. Returns
 * `{ baseline, difference, isImprovement, isReliable }`, or null for the baseline
 * itself or without a total. `isReliable` is null if the scale has no threshold.
 */
export function getScoreChange(response, responses) {
  const { id, scaleId, totalScore, direction, reliableChange } = response;
  const baseline = listScaleResponses(responses, scaleId).find(
    ({ hasTotalScore }) => hasTotalScore,
  );
  if (totalScore === null || !baseline || baseline.id === id) {
    return null;
  }
  const difference = roundScore(totalScore - baseline.totalScore);
  return {
    baseline,
    difference,
    isImprovement:
      direction === "lowerIsBetter" ? difference < 0 : difference > 0,
    isReliable:
      reliableChange === null ? null : Math.abs(difference) >= reliableChange,
  };
}
