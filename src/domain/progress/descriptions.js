// The sentences that the screens and the PDFs share.
import { compact } from "es-toolkit";

import { listRatings } from "#domain/goals/goal";
import { findBand } from "#domain/questionnaires/instruments";

export function createProgressDescriptions({ t, formatDate }) {
  function describeBand(response) {
    const band = findBand(response);
    return band && t(`questionnaires:bands.${band.name}`);
  }

  /** "12 of 27 · Moderate" */
  function describeScore(response) {
    const { totalScore, maxTotalScore } = response;
    return totalScore === null
      ? t("questionnaires:score.none")
      : compact([
          t("questionnaires:score.total", { totalScore, maxTotalScore }),
          describeBand(response),
        ]).join(" · ");
  }

  /** Takes a result of getScoreChange. */
  function describeScoreChange({ baseline, difference }) {
    const values = {
      count: Math.abs(difference),
      score: baseline.totalScore,
      date: formatDate(baseline.date),
    };
    if (difference === 0) {
      return t("questionnaires:change.same", values);
    }
    return difference < 0
      ? t("questionnaires:change.lower", values)
      : t("questionnaires:change.higher", values);
  }

  /** Returns null for no difference, or a scale without a threshold. */
  function describeReliability({ difference, isReliable, isImprovement }) {
    if (isReliable === null || difference === 0) {
      return null;
    }
    if (!isReliable) {
      return t("questionnaires:change.unreliable");
    }
    return isImprovement
      ? t("questionnaires:change.reliablyBetter")
      : t("questionnaires:change.reliablyWorse");
  }

  /** "3 on 1 Feb → 7 on 10 Feb" */
  function describeGoalRatings(goal) {
    const ratings = listRatings(goal);
    const texts = ratings
      .filter((_, index) => index === 0 || index === ratings.length - 1)
      .map(({ date, rating }) =>
        t("goals:ratingOn", { rating, date: formatDate(date) }),
      );
    return texts.join(" → ") || t("goals:notRated");
  }

  function describeGoalReached({ reachedOn }) {
    return reachedOn && t("goals:reachedOn", { date: formatDate(reachedOn) });
  }

  return {
    describeBand,
    describeScore,
    describeScoreChange,
    describeReliability,
    describeGoalRatings,
    describeGoalReached,
  };
}
