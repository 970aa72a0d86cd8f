import { StyleSheet, View } from "react-native";

import { Touchable } from "#components/buttons/Touchable";
import { MoodBadge } from "#components/mood/MoodBadge";
import { AppText } from "#components/texts/AppText";
import { getDayOfMonth } from "#domain/insights/moodCalendar";
import { useFormatters } from "#hooks/locale/useFormatters";
import { getTintStyle } from "#styles/themes";
import { radii } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const TILE_SIZE = 38;

function DayNumber({ date, isToday }) {
  const { colors } = useTheme();

  return (
    <View
      style={[styles.number, isToday && { backgroundColor: colors.primary }]}
    >
      <AppText
        variant={isToday ? "captionStrong" : "caption"}
        color={isToday ? "onPrimary" : "secondaryText"}
        align="center"
        maxFontSizeMultiplier={1.5}
      >
        {getDayOfMonth(date)}
      </AppText>
    </View>
  );
}

/** A cell of the mood calendar. Only a `day` with registrations is a button. */
export function CalendarDay({ day, today, describeDay, hint, onPress }) {
  const theme = useTheme();
  const { formatDecimal } = useFormatters();
  const dayNumber = <DayNumber date={day.date} isToday={day.date === today} />;

  if (day.count === 0) {
    return (
      <View aria-hidden style={styles.day}>
        {dayNumber}
        <View
          style={[
            styles.emptyTile,
            getTintStyle(theme, "neutral"),
            day.date > today && styles.futureTile,
          ]}
        />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={describeDay(day)}
      accessibilityHint={hint}
      onPress={() => onPress(day.date)}
      style={styles.day}
    >
      {dayNumber}
      <MoodBadge
        mood={day.meanMood}
        valueText={formatDecimal(day.meanMood)}
        size={TILE_SIZE}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Seven 44 pt columns do not fit a 320 pt screen; a cell is 58 pt high.
  day: { alignItems: "center", flex: 1, gap: 2, minWidth: 0 },
  number: { borderRadius: radii.pill, minWidth: 26 },
  emptyTile: { borderRadius: radii.md, height: TILE_SIZE, width: TILE_SIZE },
  futureTile: { opacity: 0.4 },
});
