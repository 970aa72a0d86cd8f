import jStat from "jstat";

/** The moving mean spans this many samples on each side. */
const TREND_RADIUS = 14;
const MAX_AUTOCORRELATION = 0.95;
const MARGIN_STANDARD_ERRORS = 4;

function subtractMovingMean(values) {
  const prefixSums = [0];
  values.forEach((value, index) => prefixSums.push(prefixSums[index] + value));

  return values.map((value, index) => {
    const start = Math.max(index - TREND_RADIUS, 0);
    const end = Math.min(index + TREND_RADIUS + 1, values.length);
    return value - (prefixSums[end] - prefixSums[start]) / (end - start);
  });
}

/** Returns the sum of `first[index] * second[index - lag]`. */
function sumProducts(first, second, lag = 0) {
  let sum = 0;
  for (let index = lag; index < first.length; index += 1) {
    sum += first[index] * second[index - lag];
  }
  return sum;
}

/** Fits `ys = slope * xs` by least squares. */
function fitSlope(xs, ys) {
  const slope = sumProducts(xs, ys) / sumProducts(xs, xs);
  return { slope, residuals: ys.map((y, index) => y - slope * xs[index]) };
}

/** Returns the lag-1 autocorrelation, or 0 if it is not positive. */
function calculateAutocorrelation(values) {
  const laggedSum = sumProducts(values, values, 1);
  return laggedSum > 0 ? laggedSum / sumProducts(values, values) : 0;
}

/**
 * A short series underestimates its autocorrelation. That inflates a t-score in
 * proportion to the autocorrelation of `xs`, which therefore scales the margin.
 */
function estimateNoiseAutocorrelation(xs, ys) {
  const estimate = Math.max(
    calculateAutocorrelation(ys),
    calculateAutocorrelation(fitSlope(xs, ys).residuals),
  );
  const margin =
    (MARGIN_STANDARD_ERRORS * calculateAutocorrelation(xs)) /
    Math.sqrt(xs.length);
  return Math.min(estimate + margin, MAX_AUTOCORRELATION);
}

/** The Prais-Winsten transformation. */
function removeAutocorrelation(values, autocorrelation) {
  return values.map((value, index) =>
    index === 0
      ? value * Math.sqrt(1 - autocorrelation ** 2)
      : value - autocorrelation * values[index - 1],
  );
}

/**
 * Returns the larger of the classical and the heteroscedasticity-robust
 * estimate. The first is too small for a rare group that holds an outlier, the
 * second for a rare group of equal moods.
 */
function estimateStandardError(xs, residuals, degreesOfFreedom) {
  const xSumOfSquares = sumProducts(xs, xs);
  const scores = residuals.map((residual, index) => residual * xs[index]);
  const classicalVariance = sumProducts(residuals, residuals) / xSumOfSquares;
  const robustVariance =
    (xs.length * sumProducts(scores, scores)) / xSumOfSquares ** 2;
  return Math.sqrt(
    Math.max(classicalVariance, robustVariance) / degreesOfFreedom,
  );
}

/**
 * Returns the `slope` of the time series `moods` on `indicators` (0 or 1, not
 * constant), and its two-sided `pValue`. Drift and lag-1 autocorrelation are
 * removed from both series first: otherwise a run of an activity that overlaps
 * a good week counts as many independent samples.
 */
export function testSlope(indicators, moods) {
  const detrended = [indicators, moods].map(subtractMovingMean);
  const autocorrelation = estimateNoiseAutocorrelation(...detrended);
  const [xs, ys] = detrended.map((values) =>
    removeAutocorrelation(values, autocorrelation),
  );
  const { slope, residuals } = fitSlope(xs, ys);
  const trendParameterCount = Math.ceil(moods.length / (2 * TREND_RADIUS + 1));
  const degreesOfFreedom = moods.length - trendParameterCount - 2;
  const tScore = slope / estimateStandardError(xs, residuals, degreesOfFreedom);

  // A perfect fit has an infinite tScore, for which `cdf` returns NaN.
  const pValue = Number.isFinite(tScore)
    ? 2 * jStat.studentt.cdf(-Math.abs(tScore), degreesOfFreedom)
    : Number(slope === 0);
  return { slope, pValue };
}
