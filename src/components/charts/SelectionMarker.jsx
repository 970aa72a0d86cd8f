import { StyleSheet, View } from "react-native";

import { AppText } from "#components/texts/AppText";
import { radii } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const RING_SIZE = 12;
const LABEL_WIDTH = 38;
const LABEL_HEIGHT = 22;
const LABEL_DISTANCE = 11;

/** Marks the point at `x`, `y` of a chart, with `text` kept inside the chart. */
export function SelectionMarker({ x, y, text, chartWidth }) {
  const { colors } = useTheme();
  const topAbovePoint = y - LABEL_DISTANCE - LABEL_HEIGHT;
  const ringStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.accent,
    left: x - RING_SIZE / 2,
    top: y - RING_SIZE / 2,
  };
  const labelStyle = {
    backgroundColor: colors.inverseSurface,
    left: Math.min(x - LABEL_WIDTH / 2, chartWidth - LABEL_WIDTH),
    top: topAbovePoint >= 0 ? topAbovePoint : y + LABEL_DISTANCE,
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <View
        style={[styles.rule, { backgroundColor: colors.accent, left: x }]}
      />
      <View style={[styles.ring, ringStyle]} />
      <View style={[styles.label, labelStyle]}>
        <AppText
          variant="captionStrong"
          color="onInverseSurface"
          align="center"
          allowFontScaling={false}
        >
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { flex: 1, marginLeft: -0.5, opacity: 0.35, width: 1 },
  ring: {
    borderRadius: radii.pill,
    borderWidth: 3,
    height: RING_SIZE,
    position: "absolute",
    width: RING_SIZE,
  },
  label: {
    borderRadius: radii.sm,
    height: LABEL_HEIGHT,
    justifyContent: "center",
    position: "absolute",
    width: LABEL_WIDTH,
  },
});
