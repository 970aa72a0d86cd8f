import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Path, Text as SvgText } from "react-native-svg";

import { Row } from "#components/containers/Row";
import { AppText } from "#components/texts/AppText";
import { radii, spacing, typography } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const PLOT_HEIGHT = 132;
const PLOT_INSET = 9;
const AXIS_WIDTH = 24;
const MAX_DOT_RADIUS = 5;
// Above this, dots would overlap, and the lines alone show each value.
const MAX_DOTTED_PAIR_COUNT = 40;

function toPath(points) {
  return points
    .map(({ x, y }, index) => `${index ? "L" : "M"}${x} ${y}`)
    .join("");
}

function Plot({ pairs, maximum, width }) {
  const { colors } = useTheme();
  const columnWidth = (width - AXIS_WIDTH) / pairs.length;
  const radius = Math.min(MAX_DOT_RADIUS, columnWidth / 2.5);
  const getY = (value) =>
    PLOT_INSET + (1 - value / maximum) * (PLOT_HEIGHT - 2 * PLOT_INSET);
  const columns = pairs.map((pair, index) => ({
    ...pair,
    x: AXIS_WIDTH + (index + 0.5) * columnWidth,
  }));
  const listPoints = (name, source = columns) =>
    source
      .filter((column) => column[name] !== null)
      .map((column) => ({ x: column.x, y: getY(column[name]) }));
  const completeColumns = columns.filter(
    ({ expected, actual }) => expected !== null && actual !== null,
  );
  const bandPoints = [
    ...listPoints("expected", completeColumns),
    ...listPoints("actual", completeColumns).reverse(),
  ];
  const lineProps = { fill: "none", strokeLinejoin: "round", strokeWidth: 2 };
  const renderDots = (name, dotProps) =>
    pairs.length <= MAX_DOTTED_PAIR_COUNT &&
    listPoints(name).map(({ x, y }) => (
      <Circle key={x} cx={x} cy={y} {...dotProps} />
    ));

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {[0, maximum / 2, maximum].flatMap((value) => [
        <Line
          key={`line ${value}`}
          x1={AXIS_WIDTH}
          x2={width}
          y1={getY(value)}
          y2={getY(value)}
          stroke={colors.surfaceBorder}
        />,
        <SvgText
          key={`label ${value}`}
          x={AXIS_WIDTH - spacing.sm}
          y={getY(value) + 4}
          fill={colors.secondaryText}
          fontFamily={typography.caption.fontFamily}
          fontSize={typography.caption.fontSize}
          textAnchor="end"
        >
          {value}
        </SvgText>,
      ])}
      <Path d={toPath(bandPoints)} fill={colors.primary} fillOpacity={0.13} />
      <Path
        {...lineProps}
        d={toPath(listPoints("expected"))}
        stroke={colors.accent}
        strokeDasharray="3 5"
      />
      <Path
        {...lineProps}
        d={toPath(listPoints("actual"))}
        stroke={colors.primary}
      />
      {renderDots("expected", {
        r: radius,
        fill: colors.surface,
        stroke: colors.accent,
        strokeWidth: 2,
      })}
      {renderDots("actual", { r: radius, fill: colors.primary })}
    </Svg>
  );
}

function LegendEntry({ label, dotStyle }) {
  return (
    <Row gap="xs">
      <View style={[styles.dot, dotStyle]} />
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
    </Row>
  );
}

/**
 * Two lines over `pairs` of `{ expected, actual }`, each from 0 to `maximum` or
 * null. `description` replaces the picture for a screen reader.
 */
export function ComparisonChart({
  pairs,
  maximum,
  description,
  expectedLabel,
  actualLabel,
  startLabel,
  endLabel,
}) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <Row gap="lg" wrap>
        <LegendEntry
          label={expectedLabel}
          dotStyle={{ borderColor: colors.accent }}
        />
        <LegendEntry
          label={actualLabel}
          dotStyle={{
            backgroundColor: colors.primary,
            borderColor: colors.primary,
          }}
        />
      </Row>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.plot}
      >
        {width > AXIS_WIDTH && (
          <Plot pairs={pairs} maximum={maximum} width={width} />
        )}
      </View>
      <Row justify="space-between" style={styles.axis}>
        <AppText variant="caption" color="secondaryText">
          {startLabel}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {endLabel}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  plot: { height: PLOT_HEIGHT },
  axis: { paddingLeft: AXIS_WIDTH },
  dot: { borderRadius: radii.pill, borderWidth: 2, height: 11, width: 11 },
});
