import { StyleSheet, View } from "react-native";

import { AppText } from "#components/texts/AppText";
import { MAX_MOOD } from "#domain/journal/registration";
import { getMoodColor } from "#styles/themes";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/** A horizontal bar whose length is `mood` out of MAX_MOOD, between two texts. */
export function MoodBar({ label, mood, valueText }) {
  const theme = useTheme();
  const barStyle = {
    backgroundColor: getMoodColor(theme, mood),
    width: `${(100 * mood) / MAX_MOOD}%`,
  };

  return (
    <View style={styles.row}>
      <AppText
        variant="caption"
        color="secondaryText"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </AppText>
      <View
        style={[styles.track, { backgroundColor: theme.colors.surfaceMuted }]}
      >
        <View style={[styles.bar, barStyle]} />
      </View>
      <AppText variant="labelStrong" align="right" style={styles.value}>
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: spacing.sm },
  label: { width: 88 },
  track: { borderRadius: radii.pill, flex: 1 },
  bar: { borderRadius: radii.pill, height: 12 },
  value: { minWidth: 28 },
});
