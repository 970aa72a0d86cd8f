import { StyleSheet, View } from "react-native";

import { AppText } from "#components/texts/AppText";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/** Names the layers of a MoodLineChart. `labels` has `day`, `trend` and an optional `marker`. */
export function ChartLegend({ labels }) {
  const { colors } = useTheme();
  const layers = Object.keys(labels).filter((layer) => labels[layer]);

  return (
    <View style={styles.legend}>
      {layers.map((layer) => {
        const backgroundColor =
          layer === "marker" ? colors.primary : colors.accent;
        return (
          <View key={layer} style={styles.item}>
            <View style={[styles.symbol, styles[layer], { backgroundColor }]} />
            <AppText variant="caption" color="secondaryText">
              {labels[layer]}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    columnGap: spacing.lg,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
  },
  item: { alignItems: "center", flexDirection: "row", gap: 6 },
  symbol: { borderRadius: radii.pill },
  day: { height: 7, opacity: 0.35, width: 7 },
  trend: { height: 3, width: 16 },
  marker: { height: 11, width: 3 },
});
