import { minBy } from "es-toolkit";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { MOOD_AXIS_WIDTH, MoodBands } from "#components/charts/MoodBands";
import {
  createPlotScale,
  MoodPlot,
  PLOT_HEIGHT,
  PLOT_MARGIN,
} from "#components/charts/MoodPlot";
import { SelectionMarker } from "#components/charts/SelectionMarker";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";

const PLOT_LEFT = MOOD_AXIS_WIDTH + PLOT_MARGIN;

/**
 * The chart of `series`, a result of `buildMoodSeries`. A tap calls `onSelect`
 * with the nearest of its `points`. `axisLabels` are spread along the time axis,
 * and `label` is the summary for screen readers.
 */
export function MoodLineChart({
  series,
  markerIndexes,
  selectedPoint,
  selectedText,
  onSelect,
  axisLabels,
  label,
}) {
  const [layoutWidth, setLayoutWidth] = useState(0);
  const width = layoutWidth - PLOT_LEFT - PLOT_MARGIN;
  const scalePoint = createPlotScale(series.dayCount, width);
  const selection = scalePoint(selectedPoint);
  const hasLabelPerDay = axisLabels.length === series.dayCount;

  function handleTap({ nativeEvent }) {
    onSelect(
      minBy(series.points, (point) =>
        Math.abs(PLOT_LEFT + scalePoint(point).x - nativeEvent.locationX),
      ),
    );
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
            <MoodPlot
              series={series}
              markerIndexes={markerIndexes}
              width={width}
            />
            <SelectionMarker
              x={PLOT_LEFT + selection.x}
              y={selection.y}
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
            style={hasLabelPerDay && styles.columnLabel}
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
  axis: { gap: 0, paddingLeft: PLOT_LEFT, paddingRight: PLOT_MARGIN },
  columnLabel: { flex: 1 },
});
