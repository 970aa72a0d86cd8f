import { chunk, range } from "es-toolkit";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "#components/texts/AppText";
import { MAX_MOOD, MIN_MOOD } from "#domain/journal/registration";
import { getMoodColor } from "#styles/themes";
import { radii } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/** The height of one step of the mood scale, in points. */
export const MOOD_STEP_HEIGHT = 22;
export const MOOD_AXIS_WIDTH = 24;

const MOOD_PAIRS = chunk(range(MAX_MOOD, MIN_MOOD - 1, -1), 2);

/** A chart's background: the mood axis, and a band in each mood colour. */
export const MoodBands = memo(function MoodBands() {
  const theme = useTheme();
  const opacity = theme.isDark ? 0.08 : 0.18;

  return (
    <View style={StyleSheet.absoluteFill}>
      {MOOD_PAIRS.map((moods) => {
        const backgroundColor = getMoodColor(theme, moods[0]);
        return (
          <View key={moods[0]} style={styles.band}>
            <View style={[styles.axis, { backgroundColor }]}>
              <AppText
                variant="caption"
                color="onMood"
                align="center"
                allowFontScaling={false}
                style={styles.axisText}
              >
                {moods.join("\n")}
              </AppText>
            </View>
            <View style={[styles.tint, { backgroundColor, opacity }]} />
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  band: {
    borderRadius: radii.sm,
    flex: 1,
    flexDirection: "row",
    marginVertical: 1,
    overflow: "hidden",
  },
  axis: { justifyContent: "center", width: MOOD_AXIS_WIDTH },
  axisText: { lineHeight: MOOD_STEP_HEIGHT - 2 },
  tint: { flex: 1 },
});
