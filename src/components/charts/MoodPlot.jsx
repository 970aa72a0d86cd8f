import { clamp, partition } from "es-toolkit";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import { Path, Svg } from "react-native-svg";

import { MOOD_STEP_HEIGHT } from "#components/charts/MoodBands";
import {
  buildCurvePath,
  buildDotsPath,
  createChartScale,
} from "#domain/insights/moodChart";
import { MAX_MOOD, MIN_MOOD } from "#domain/journal/registration";
import { spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const MOOD_SPAN = MAX_MOOD - MIN_MOOD;
export const PLOT_HEIGHT = (MOOD_SPAN + 1) * MOOD_STEP_HEIGHT;
/** The space on each side of the days' columns, in points. */
export const PLOT_MARGIN = spacing.sm;
const PLOT_PADDING = MOOD_STEP_HEIGHT / 2;
const MAX_DAILY_LINE_DAY_COUNT = 90;
const DAILY_OPACITY = 0.35;

/** Returns a function from `{ dayIndex, meanMood }` to `{ x, y }`, within the margins. */
export function createPlotScale(dayCount, width) {
  return createChartScale(dayCount, {
    width,
    height: PLOT_HEIGHT,
    padding: PLOT_PADDING,
  });
}

function DailyLine({ series: { days, dayCount }, width }) {
  const { colors } = useTheme();
  const columnWidth = width / dayCount;
  const moodsByIndex = new Map(days.map((day) => [day.dayIndex, day.meanMood]));

  return (
    <View style={styles.dailyLine}>
      <LineChart
        // The first line would mount three views a point for its empty labels.
        data2={Array.from({ length: dayCount }, (_, index) => ({
          value: moodsByIndex.get(index),
        }))}
        interpolateMissingValues={false}
        width={width + 2 * PLOT_MARGIN}
        height={MOOD_SPAN * MOOD_STEP_HEIGHT}
        yAxisExtraHeight={PLOT_PADDING}
        yAxisOffset={MIN_MOOD}
        maxValue={MOOD_SPAN}
        noOfSections={MOOD_SPAN}
        spacing={columnWidth}
        initialSpacing={columnWidth / 2 + PLOT_MARGIN}
        endSpacing={PLOT_MARGIN}
        color2={colors.accent}
        thickness2={1}
        hideDataPoints
        hideAxesAndRules
        yAxisLabelWidth={0}
        yAxisThickness={0}
        disableScroll
        // The library schedules its animation timers even when it is not animated.
        animateTogether
        animationDuration={0}
      />
    </View>
  );
}

function Stroke(pathProps) {
  return pathProps.d ? (
    <Path fill="none" strokeLinecap="round" {...pathProps} />
  ) : null;
}

/**
 * Draws a result of `buildMoodSeries`, and a marker at each of `markerIndexes`.
 * Each layer is one path, since a long journal has thousands of days.
 */
export const MoodPlot = memo(function MoodPlot({
  series,
  markerIndexes,
  width,
}) {
  const { colors } = useTheme();
  const scalePoint = createPlotScale(series.dayCount, width);
  const [curves, isolatedPoints] = partition(
    series.trendSegments.map((segment) => segment.map(scalePoint)),
    (segment) => segment.length > 1,
  );
  const markers = markerIndexes.map((dayIndex) =>
    scalePoint({ dayIndex, meanMood: MIN_MOOD }),
  );
  const dotSize = clamp((1.3 * width) / series.dayCount, 2.5, 7);
  const canvasWidth = width + 2 * PLOT_MARGIN;

  return (
    <View>
      {series.dayCount <= MAX_DAILY_LINE_DAY_COUNT && (
        <DailyLine key={series.dayCount} series={series} width={width} />
      )}
      <Svg
        width={canvasWidth}
        height={PLOT_HEIGHT}
        viewBox={`${-PLOT_MARGIN} 0 ${canvasWidth} ${PLOT_HEIGHT}`}
      >
        <Stroke
          testID="markers"
          d={markers.map(({ x }) => `M${x} ${PLOT_HEIGHT - 4}v-8`).join("")}
          stroke={colors.primary}
          strokeWidth={2.5}
        />
        <Stroke
          testID="days"
          d={buildDotsPath(series.days.map(scalePoint))}
          stroke={colors.accent}
          strokeOpacity={DAILY_OPACITY}
          strokeWidth={dotSize}
        />
        <Stroke
          testID="trend"
          d={curves.map(buildCurvePath).join("")}
          stroke={colors.accent}
          strokeWidth={2.5}
        />
        <Stroke
          d={buildDotsPath(isolatedPoints.flat())}
          stroke={colors.accent}
          strokeWidth={Math.max(dotSize, 4)}
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  dailyLine: { opacity: DAILY_OPACITY / 2, position: "absolute" },
});
