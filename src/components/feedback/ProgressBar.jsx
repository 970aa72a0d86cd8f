import { clamp } from "es-toolkit";
import { StyleSheet, View } from "react-native";

import { radii } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/** Shows `progress` from 0 to 1. `label` names the bar for screen readers. */
export function ProgressBar({ progress, label, color = "primary", style }) {
  const { colors } = useTheme();
  const percentage = Math.round(clamp(progress, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[
        styles.track,
        {
          backgroundColor: colors.primaryTint,
          outlineColor: colors.tintBorder,
        },
        style,
      ]}
    >
      <View
        style={[
          styles.fill,
          { backgroundColor: colors[color], width: `${percentage}%` },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    borderRadius: radii.pill,
    height: 6,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  fill: { borderRadius: radii.pill, height: "100%" },
});
