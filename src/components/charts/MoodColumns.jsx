import { StyleSheet, View } from "react-native";

import { Row } from "#components/containers/Row";
import { MoodFace } from "#components/mood/MoodFace";
import { AppText } from "#components/texts/AppText";
import { MAX_MOOD, MIN_MOOD } from "#domain/journal/registration";
import { getMoodColor } from "#styles/themes";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const FACE_SIZE = 22;
const MAX_TEXT_SCALE = 1.2;

function ColumnText(textProps) {
  return (
    <AppText
      variant="caption"
      color="secondaryText"
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...textProps}
    />
  );
}

function Bar({ mood, maxHeight }) {
  const theme = useTheme();
  if (mood === null) {
    const backgroundColor = theme.colors.surfaceBorder;
    return <View style={[styles.bar, styles.gap, { backgroundColor }]} />;
  }
  const fraction = (mood - MIN_MOOD) / (MAX_MOOD - MIN_MOOD);
  const barStyle = {
    backgroundColor: getMoodColor(theme, mood),
    height: FACE_SIZE + fraction * (maxHeight - FACE_SIZE),
  };

  return (
    <View style={[styles.bar, barStyle]}>
      <MoodFace mood={mood} size={FACE_SIZE} />
    </View>
  );
}

/**
 * A bar for each of `columns`: `{ key, mood, valueText, label, caption,
 * accessibilityLabel }`. A null `mood` leaves its column empty.
 */
export function MoodColumns({ columns, maxBarHeight = 120 }) {
  return (
    <Row align="flex-end" gap="xs">
      {columns.map((column) => (
        <View
          key={column.key}
          accessible={Boolean(column.accessibilityLabel)}
          aria-label={column.accessibilityLabel}
          style={styles.column}
        >
          <ColumnText variant="labelStrong" color="text">
            {column.valueText}
          </ColumnText>
          <Bar mood={column.mood} maxHeight={maxBarHeight} />
          <ColumnText variant="captionStrong">{column.label}</ColumnText>
          {column.caption ? <ColumnText>{column.caption}</ColumnText> : null}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: "center", flex: 1 },
  bar: {
    alignItems: "center",
    borderRadius: radii.md,
    marginBottom: spacing.xs,
    marginTop: 2,
    maxWidth: 52,
    width: "84%",
  },
  gap: { height: 4 },
});
