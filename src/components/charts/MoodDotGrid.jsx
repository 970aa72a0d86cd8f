import { groupBy } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { buildDotsPath } from "#domain/insights/moodChart";
import { getMoodColor } from "#styles/themes";
import { useTheme } from "#styles/useTheme";

const CELL_SIZE = 10;
const COLUMN_COUNT = 7;
const ROW_COUNT = 6;
/** For a gap, then for each pair of moods, so that colour is not the only cue. */
const DOT_SIZES = [2.5, 5.5, 6.5, 7.5, 8.5, 9.5];
// In high contrast, an opaque gap would have the colour of a mood.
const GAP_OPACITY = 0.4;

const getSizeIndex = ({ meanMood }) => Math.ceil(Math.round(meanMood ?? 0) / 2);
const getCenter = ({ column, row }) => ({
  x: (column + 0.5) * CELL_SIZE,
  y: (row + 0.5) * CELL_SIZE,
});

/** A month's `cells` of `{ column, row, meanMood }`, each as a dot. */
export function MoodDotGrid({ cells }) {
  const theme = useTheme();

  return (
    <View aria-hidden style={styles.grid}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${COLUMN_COUNT * CELL_SIZE} ${ROW_COUNT * CELL_SIZE}`}
      >
        {Object.entries(groupBy(cells, getSizeIndex)).map(
          ([sizeIndex, group]) => {
            const [{ meanMood }] = group;
            return (
              <Path
                key={sizeIndex}
                d={buildDotsPath(group.map(getCenter))}
                stroke={
                  meanMood
                    ? getMoodColor(theme, meanMood)
                    : theme.colors.inputBorder
                }
                strokeOpacity={meanMood ? 1 : GAP_OPACITY}
                strokeWidth={DOT_SIZES[sizeIndex]}
                strokeLinecap="round"
              />
            );
          },
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { aspectRatio: COLUMN_COUNT / ROW_COUNT },
});
