import { MAX_MOOD, MIN_MOOD } from "#domain/journal/registration";

/**
 * Returns a function from `{ dayIndex, meanMood }` to `{ x, y }`. Days are
 * centred in `dayCount` equal columns. MAX_MOOD is `padding` below the top and
 * MIN_MOOD is `padding` above the bottom.
 */
export function createChartScale(dayCount, { width, height, padding }) {
  const columnWidth = width / dayCount;
  const moodStep = (height - 2 * padding) / (MAX_MOOD - MIN_MOOD);
  return ({ dayIndex, meanMood }) => ({
    x: (dayIndex + 0.5) * columnWidth,
    y: padding + (MAX_MOOD - meanMood) * moodStep,
  });
}

/** Returns an `{ x, y, isIsolated }` for each of the daily `moods`, or null for a gap. */
export function calculateChartPoints(moods, plot) {
  const scalePoint = createChartScale(moods.length, plot);
  return moods.map((meanMood, dayIndex) =>
    meanMood === null
      ? null
      : {
          ...scalePoint({ dayIndex, meanMood }),
          isIsolated: !moods[dayIndex - 1] && !moods[dayIndex + 1],
        },
  );
}

/** Returns SVG path data that joins adjacent `points` and crosses no gap. */
export function buildLinePath(points) {
  return points
    .map((point, index) => {
      const command = points[index - 1] ? "L" : "M";
      return point
        ? `${command}${point.x.toFixed(1)} ${point.y.toFixed(1)}`
        : "";
    })
    .join("");
}

const formatPoint = (x, y) =>
  `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

/** Returns SVG path data that a stroke with round caps draws as one dot a point. */
export function buildDotsPath(points) {
  return points.map(({ x, y }) => `M${formatPoint(x, y)}h.01`).join("");
}

/** Is 0 at an extremum and at both ends, so that the curve does not overshoot. */
function getTangentRise(points, index) {
  const { y } = points[index];
  const riseBefore = y - (points[index - 1]?.y ?? y);
  const riseAfter = (points[index + 1]?.y ?? y) - y;
  const product = riseBefore * riseAfter;
  return product > 0 ? (2 * product) / (riseBefore + riseAfter) : 0;
}

/** Returns SVG path data of a monotone cubic curve through evenly spaced `points`. */
export function buildCurvePath(points) {
  return points
    .map(({ x, y }, index) => {
      if (index === 0) {
        return `M${formatPoint(x, y)}`;
      }
      const previous = points[index - 1];
      const handleWidth = (x - previous.x) / 3;
      const startHandle = formatPoint(
        previous.x + handleWidth,
        previous.y + getTangentRise(points, index - 1) / 3,
      );
      const endHandle = formatPoint(
        x - handleWidth,
        y - getTangentRise(points, index) / 3,
      );
      return `C${startHandle} ${endHandle} ${formatPoint(x, y)}`;
    })
    .join("");
}
