import { compact } from "es-toolkit";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Check from "lucide-react-native/icons/check";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import Clock from "lucide-react-native/icons/clock";
import Copy from "lucide-react-native/icons/copy";
import Repeat from "lucide-react-native/icons/repeat";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TaskDetail } from "#blocks/tasks/TaskDetail";
import { AppText } from "#components/texts/AppText";
import { ALL_WEEKDAYS, isRoutine } from "#domain/tasks/schedule";
import { useDescribeConflict } from "#hooks/conflicts/useDescribeConflict";
import { useFormatters } from "#hooks/locale/useFormatters";
import { spacing } from "#styles/tokens";

/**
 * A TaskItem's title, with its due time and repeat, or its time of completion.
 * `isCompact` omits the repeat. `children` are further TaskDetails.
 */
export function TaskSummary({
  item,
  titleVariant = "bodyStrong",
  isCompact = false,
  children,
}) {
  const { t } = useTranslation("tasks");
  const { formatDate, formatShortDay, formatTime, formatInstant } =
    useFormatters();
  const describeConflict = useDescribeConflict();
  const { title, status, dueDate, dueTime, repeat, weekdays, endDate } = item;
  const dueText = compact([
    dueDate && formatShortDay(dueDate),
    dueTime && formatTime(dueTime),
  ]).join(", ");
  const repeatText =
    repeat === "daily" && weekdays.length < ALL_WEEKDAYS.length
      ? weekdays.map((weekday) => t(`weekdays.short.${weekday}`)).join(", ")
      : t(`repeats.${repeat}`);
  const isRepeating = isRoutine(item) && !item.isHidden && !isCompact;

  return (
    <View>
      <AppText
        variant={titleVariant}
        color={status === "open" ? "text" : "secondaryText"}
      >
        {title}
      </AppText>
      <View style={styles.details}>
        {item.completedAt && (
          <TaskDetail icon={Check} text={formatInstant(item.completedAt)} />
        )}
        {status === "open" && dueDate && (
          <TaskDetail icon={Clock} text={dueText} />
        )}
        {isRepeating && <TaskDetail icon={Repeat} text={repeatText} />}
        {isRepeating && endDate && (
          <TaskDetail
            icon={CalendarOff}
            text={t("until", { date: formatDate(endDate) })}
          />
        )}
        {item.isSkipped && (
          <TaskDetail icon={CircleMinus} text={t("attempts:skipped")} />
        )}
        {item.conflictOfId && (
          <TaskDetail icon={Copy} text={describeConflict(item)} />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { columnGap: spacing.md, flexDirection: "row", flexWrap: "wrap" },
});
