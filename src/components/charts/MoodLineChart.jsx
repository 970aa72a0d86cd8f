import { clamp, minBy } from "es-toolkit";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";

import {
  MOOD_AXIS_WIDTH,
  MOOD_STEP_HEIGHT,
  MoodBands,
} from "#components/charts/MoodBands";
import { SelectionMarker } from "#components/charts/SelectionMarker";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";
import { calculateChartPoints } from "#domain/moodChart";
import { MAX_MOOD, MIN_MOOD } from "#domain/registration";
import { spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const MOOD_SPAN = MAX_MOOD - MIN_MOOD;
const PLOT_HEIGHT = (MOOD_SPAN + 1) * MOOD_STEP_HEIGHT;
const PLOT_PADDING = MOOD_STEP_HEIGHT / 2;
const PLOT_LEFT = MOOD_AXIS_WIDTH + spacing.sm;

function MoodLine({ values, width }) {
  const { colors } = useTheme();
  const columnWidth = width / values.length;

  return (
    <LineChart
      data={values.map((value) => ({ value: value ?? undefined }))}
      interpolateMissingValues={false}
      width={width + 2 * spacing.sm}
      height={MOOD_SPAN * MOOD_STEP_HEIGHT}
      yAxisExtraHeight={PLOT_PADDING}
      yAxisOffset={MIN_MOOD}
      maxValue={MOOD_SPAN}
      noOfSections={MOOD_SPAN}
      spacing={columnWidth}
      initialSpacing={columnWidth / 2 + spacing.sm}
      endSpacing={spacing.sm}
      color={colors.accent}
      thickness={clamp(columnWidth / 4, 1.5, 2.5)}
      dataPointsColor={colors.accent}
      dataPointsRadius={clamp(columnWidth / 3, 2, 4.5)}
      hideAxesAndRules
      yAxisLabelWidth={0}
      yAxisThickness={0}
      disableScroll
      // The library schedules its animation timers even when it is not animated.
      animateTogether
      animationDuration={0}
    />
  );
}

/**
 * A line of daily mean moods. `values` are oldest first, with null for a gap.
 * A tap calls `onSelect` with the index of the nearest point. `axisLabels` are
 * spread along the time axis, and `label` is the summary for screen readers.
 */
export function MoodLineChart({
  values,
  selectedIndex,
  selectedText,
  onSelect,
  axisLabels,
  label,
}) {
  const [layoutWidth, setLayoutWidth] = useState(0);
  const width = layoutWidth - PLOT_LEFT - spacing.sm;
  const points = calculateChartPoints(values, {
    width,
    height: PLOT_HEIGHT,
    padding: PLOT_PADDING,
  });
  const hasLabelPerValue = axisLabels.length === values.length;

  function handleTap({ nativeEvent }) {
    const nearestPoint = minBy(points.filter(Boolean), ({ x }) =>
      Math.abs(PLOT_LEFT + x - nativeEvent.locationX),
    );
    onSelect(points.indexOf(nearestPoint));
  }

  return (
    <Stack
      accessible
      role="img"
      aria-label={label}
      gap="xs"
      onLayout={({ nativeEvent }) => setLayoutWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleTap}
      style={styles.chart}
    >
      <View style={styles.plot}>
        <MoodBands />
        {width > 0 && (
          <>
            <MoodLine key={values.length} values={values} width={width} />
            <SelectionMarker
              x={PLOT_LEFT + points[selectedIndex].x}
              y={points[selectedIndex].y}
              text={selectedText}
              chartWidth={layoutWidth}
            />
          </>
        )}
      </View>
      <Row justify="space-between" style={styles.axis}>
        {axisLabels.map((axisLabel) => (
          <AppText
            key={axisLabel}
            variant="caption"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={hasLabelPerValue && styles.columnLabel}
          >
            {axisLabel}
          </AppText>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Makes the chart the target of each touch, so `locationX` is relative to it.
  chart: { pointerEvents: "box-only" },
  plot: {
    height: PLOT_HEIGHT,
    overflow: "hidden",
    paddingLeft: MOOD_AXIS_WIDTH,
  },
  axis: { gap: 0, paddingLeft: PLOT_LEFT, paddingRight: spacing.sm },
  columnLabel: { flex: 1 },
});
