import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, {
  Circle,
  G,
  Line,
  Polyline,
  Rect,
  Text as SvgText,
} from "react-native-svg";

import { ChartLegend } from "#components/charts/ChartLegend";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";
import {
  layOutScoreChart,
  selectChartDates,
} from "#domain/progress/scoreChart";
import { spacing, typography } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const PLAIN_HEIGHT = 132;
const BANDED_HEIGHT = 184;
const PLOT_INSET = 10;
const AXIS_WIDTH = 26;
const BAND_LABEL_WIDTH = 76;
const MAX_DOTTED_POINT_COUNT = 30;
const NO_DATES = [];

function Plot({ series, markerDates, width, height }) {
  const { colors } = useTheme();
  const bottom = height - PLOT_INSET;
  const { points, bands, ticks, markerXs } = layOutScoreChart(
    series,
    markerDates,
    {
      left: AXIS_WIDTH + PLOT_INSET,
      right: width - PLOT_INSET,
      top: PLOT_INSET,
      bottom,
    },
  );
  const dots =
    points.length > MAX_DOTTED_POINT_COUNT ? points.slice(-1) : points;

  return (
    <>
      <Svg width={width} height={height}>
        {bands.map(({ label, ...band }) => (
          <Rect
            key={label}
            x={AXIS_WIDTH}
            width={width - AXIS_WIDTH}
            fill={colors.primary}
            {...band}
          />
        ))}
        {ticks.map(({ value, y }) => (
          <G key={value}>
            <Line
              x1={AXIS_WIDTH}
              x2={width}
              y1={y}
              y2={y}
              stroke={bands.length > 0 ? colors.surface : colors.surfaceBorder}
            />
            <SvgText
              x={AXIS_WIDTH - spacing.xs}
              y={y + 4}
              fill={colors.secondaryText}
              fontFamily={typography.caption.fontFamily}
              fontSize={typography.caption.fontSize}
              textAnchor="end"
            >
              {value}
            </SvgText>
          </G>
        ))}
        {markerXs.map((x) => (
          <Line
            key={x}
            x1={x}
            x2={x}
            y1={bottom - 2}
            y2={bottom + 6}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeWidth={2.5}
          />
        ))}
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
          fill="none"
          stroke={colors.accent}
          strokeLinejoin="round"
          strokeWidth={2.5}
        />
        {dots.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={4} fill={colors.accent} />
        ))}
      </Svg>
      {bands.map((band) => (
        <View
          key={band.label}
          style={[styles.band, { top: band.y, height: band.height }]}
        >
          <AppText
            variant="caption"
            color="secondaryText"
            allowFontScaling={false}
            style={styles.bandLabel}
          >
            {band.label}
          </AppText>
        </View>
      ))}
    </>
  );
}

/**
 * The line of a ScoreSeries over its bands, with a marker at each of
 * `markerDates`. `description` replaces the picture for a screen reader.
 */
export function ScoreChart({
  series,
  markerDates = NO_DATES,
  markerLabel,
  formatDate,
  description,
}) {
  const [layoutWidth, setLayoutWidth] = useState(0);
  const { points, bands } = series;
  const labelWidth = bands.length > 0 ? BAND_LABEL_WIDTH : 0;
  const height = bands.length > 0 ? BANDED_HEIGHT : PLAIN_HEIGHT;
  const axisDates = [...new Set([points[0].date, points.at(-1).date])];

  return (
    <Stack accessible role="img" aria-label={description} gap="xs">
      <View
        onLayout={({ nativeEvent }) => setLayoutWidth(nativeEvent.layout.width)}
        style={{ height }}
      >
        {layoutWidth > AXIS_WIDTH + labelWidth && (
          <Plot
            series={series}
            markerDates={markerDates}
            width={layoutWidth - labelWidth}
            height={height}
          />
        )}
      </View>
      <Row
        justify={axisDates.length > 1 ? "space-between" : "center"}
        wrap
        style={{ paddingLeft: AXIS_WIDTH, paddingRight: labelWidth }}
      >
        {axisDates.map((date) => (
          <AppText key={date} variant="caption" color="secondaryText">
            {formatDate(date)}
          </AppText>
        ))}
      </Row>
      {selectChartDates(series, markerDates).length > 0 && (
        <ChartLegend labels={{ marker: markerLabel }} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  band: {
    justifyContent: "center",
    paddingLeft: spacing.sm,
    position: "absolute",
    right: 0,
    width: BAND_LABEL_WIDTH,
  },
  bandLabel: { lineHeight: 13 },
});
