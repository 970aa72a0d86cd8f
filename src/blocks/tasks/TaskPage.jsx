import { useTranslation } from "react-i18next";

import { ExercisePanel } from "#blocks/attempts/ExercisePanel";
import { OwnResults } from "#blocks/attempts/OwnResults";
import { SkipButton } from "#blocks/attempts/SkipButton";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { DayStrip } from "#blocks/tasks/DayStrip";
import { DeleteTaskButton } from "#blocks/tasks/DeleteTaskButton";
import { TaskActionButton } from "#blocks/tasks/TaskActionButton";
import { TaskHeader } from "#blocks/tasks/TaskHeader";
import { TaskSteps } from "#blocks/tasks/TaskSteps";
import { useTaskActions } from "#blocks/tasks/useTaskActions";
import { Card } from "#components/containers/Card";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { AppText } from "#components/texts/AppText";
import { isRoutine } from "#domain/tasks/schedule";
import { getCurrentItem } from "#domain/tasks/taskItems";
import { getTaskKind, hasTickableSteps } from "#domain/tasks/taskKinds";
import { getOpenDate } from "#domain/tasks/taskSeries";
import { useCurrentMinute } from "#hooks/app/useClock";
import { useFormatters } from "#hooks/locale/useFormatters";

function RecentDaysCard({ series, item, now, actions }) {
  const { t } = useTranslation("tasks");
  const { formatShortDay } = useFormatters();
  const openDate = getOpenDate(series, now);

  return (
    <Card>
      <Stack>
        <AppText variant="bodyStrong">{t("days.title")}</AppText>
        <DayStrip
          series={series}
          onChange={(date, isDone) =>
            actions.setTaskDone({ id: item.id, date }, isDone)
          }
        />
        <AppText variant="bodySmall" color="secondaryText">
          {openDate && openDate !== item.date
            ? t("days.next", { day: formatShortDay(openDate) })
            : t("days.hint")}
        </AppText>
      </Stack>
    </Card>
  );
}

/** The page on which a client does the task of `series`. */
export function TaskPage({ series }) {
  const { t } = useTranslation("tasks");
  const actions = useTaskActions();
  const now = useCurrentMinute();
  const item = getCurrentItem(series, now);
  const isExercise = Boolean(getTaskKind(item).ratingDirection);
  const isActive = !item.isHidden && item.status !== "ended";
  const hasFooter = isActive && !isExercise && item.status === "open";

  return (
    <ScreenLayout
      footer={hasFooter && <TaskActionButton item={item} actions={actions} />}
    >
      <TaskHeader item={item} actions={actions} />
      {!isActive && (
        <Notice
          message={item.removedBy === "therapist" ? t("withdrawn") : t("ended")}
        />
      )}
      {isActive && isExercise && (
        <ExercisePanel key={item.key} series={series} item={item} />
      )}
      {isActive && hasTickableSteps(item) && (
        <Card>
          <TaskSteps item={item} actions={actions} isInitiallyExpanded />
        </Card>
      )}
      {hasFooter && !item.isSkipped && (
        <SkipButton key={item.key} item={item} />
      )}
      {isRoutine(item) && !item.isHidden && (
        <RecentDaysCard
          series={series}
          item={item}
          now={now}
          actions={actions}
        />
      )}
      <OwnResults series={series} />
      {item.isHidden && <DeleteTaskButton series={series} />}
    </ScreenLayout>
  );
}
