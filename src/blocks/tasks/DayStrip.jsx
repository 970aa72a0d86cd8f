import Check from "lucide-react-native/icons/check";
import Minus from "lucide-react-native/icons/minus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Touchable } from "#components/buttons/Touchable";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { getIsoWeekday } from "#domain/common/calendar";
import { getRecentRange } from "#domain/tasks/schedule";
import { listDays } from "#domain/tasks/taskSeries";
import { useToday } from "#hooks/app/useClock";
import { useFormatters } from "#hooks/locale/useFormatters";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/** Seven labels must fit on one line. */
export const MAX_DAY_TEXT_SCALE = 1.3;

/** The negative margins fit seven touch targets in a card on a 320 pt screen. */
export const weekStyles = StyleSheet.create({
  row: { flexDirection: "row", marginHorizontal: -13 },
  day: { alignItems: "center", flex: 1, gap: spacing.xs, marginHorizontal: -2 },
});

function DayMark({ answer, isScheduled }) {
  const { colors } = useTheme();
  const isDone = answer === "done";
  const markStyle = {
    backgroundColor: isDone ? colors.primary : colors.surface,
    borderColor: isDone ? colors.primary : colors.inputBorder,
    borderStyle: isScheduled || answer ? "solid" : "dotted",
  };

  return (
    <View style={[styles.mark, markStyle]}>
      {isDone && (
        <Icon icon={Check} color="onPrimary" size={16} strokeWidth={3} />
      )}
      {answer === "skipped" && (
        <Icon icon={Minus} color="secondaryText" size={16} />
      )}
    </View>
  );
}

function Day({ day, isToday, onChange }) {
  const { t } = useTranslation("tasks");
  const { formatDay } = useFormatters();
  const { date, answer, isScheduled } = day;
  const stateName = answer ?? (isScheduled ? "open" : "unscheduled");
  const stateText = t(`days.states.${stateName}`);
  const content = (
    <>
      <AppText
        variant={isToday ? "captionStrong" : "caption"}
        color={isToday ? "primary" : "secondaryText"}
        maxFontSizeMultiplier={MAX_DAY_TEXT_SCALE}
      >
        {t(`weekdays.short.${getIsoWeekday(date)}`)}
      </AppText>
      <DayMark {...day} />
    </>
  );

  if (!onChange) {
    return (
      <View
        accessible
        aria-label={`${formatDay(date)}: ${stateText}`}
        style={weekStyles.day}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={formatDay(date)}
      aria-checked={answer === "done"}
      accessibilityHint={stateText}
      onPress={() => onChange(date, answer !== "done")}
      style={weekStyles.day}
    >
      {content}
    </Touchable>
  );
}

/** A routine's last seven days. With `onChange(date, isDone)` they are tickable. */
export function DayStrip({ series, onChange }) {
  const { t } = useTranslation("tasks");
  const today = useToday();

  return (
    <View role="group" aria-label={t("days.title")} style={weekStyles.row}>
      {listDays(series, getRecentRange(today)).map((day) => (
        <Day
          key={day.date}
          day={day}
          isToday={day.date === today}
          onChange={onChange}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: "center",
    borderRadius: radii.pill,
    borderWidth: 1.5,
    height: 30,
    justifyContent: "center",
    width: 30,
  },
});
