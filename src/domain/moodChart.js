import { MAX_MOOD, MIN_MOOD } from "#domain/registration";

/**
 * Returns an `{ x, y, isIsolated }` for each of `moods`, or null for a gap.
 * Points are centred in equal columns. MAX_MOOD is `padding` below the top and
 * MIN_MOOD is `padding` above the bottom.
 */
export function calculateChartPoints(moods, { width, height, padding }) {
  const columnWidth = width / moods.length;
  const moodStep = (height - 2 * padding) / (MAX_MOOD - MIN_MOOD);

  return moods.map((mood, index) =>
    mood === null
      ? null
      : {
          x: (index + 0.5) * columnWidth,
          y: padding + (MAX_MOOD - mood) * moodStep,
          isIsolated: !moods[index - 1] && !moods[index + 1],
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
