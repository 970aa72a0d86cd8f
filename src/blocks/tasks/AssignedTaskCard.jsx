import PencilLine from "lucide-react-native/icons/pencil-line";
import { useTranslation } from "react-i18next";

import { ExerciseResults } from "#blocks/attempts/ExerciseResults";
import { AssignedSteps } from "#blocks/tasks/AssignedSteps";
import { DayStrip } from "#blocks/tasks/DayStrip";
import { KIND_ICONS } from "#blocks/tasks/kindIcons";
import { TaskDetail } from "#blocks/tasks/TaskDetail";
import { TaskSummary } from "#blocks/tasks/TaskSummary";
import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { Badge } from "#components/labels/Badge";
import { AppText } from "#components/texts/AppText";
import { isRoutine } from "#domain/tasks/schedule";
import { getGroupName } from "#domain/tasks/taskGroups";
import { getKindName, hasTickableSteps } from "#domain/tasks/taskKinds";
import { listOccurrences } from "#domain/tasks/taskSeries";
import { useToday } from "#hooks/app/useClock";
import { useHomeworkLabels } from "#hooks/tasks/useHomeworkLabels";

const GROUP_TONES = { overdue: "accent", done: "success" };

function StatusBadge({ item }) {
  const { t } = useTranslation("tasks");
  const groupName = getGroupName(item, useToday());

  if (item.removedBy) {
    return (
      <Badge tone="neutral" label={t(`homework.removedBy.${item.removedBy}`)} />
    );
  }
  // An active routine has no badge, because its `status` covers only one date.
  if (isRoutine(item) && groupName !== "ended") {
    return null;
  }
  return (
    <Badge
      label={t(`groups.${groupName}`)}
      tone={GROUP_TONES[groupName] ?? "neutral"}
    />
  );
}

/** The therapist's view of one result of summarizeHomework, above `children`. */
export function AssignedTaskCard({ progress, onReplyPress, children }) {
  const { t } = useTranslation("tasks");
  const { describeProgress, listChanges } = useHomeworkLabels();
  const { series, item, dueCount } = progress;
  const kindName = getKindName(item);

  return (
    <Card>
      <Stack>
        <Stack gap="xs">
          <Row justify="space-between" wrap>
            <Badge
              icon={KIND_ICONS[kindName]}
              label={t(`kinds.${kindName}.name`)}
            />
            <StatusBadge item={item} />
          </Row>
          <TaskSummary item={item} />
          {listChanges(progress).map((text) => (
            <TaskDetail
              key={text}
              icon={PencilLine}
              text={text}
              color="accent"
            />
          ))}
        </Stack>
        {isRoutine(item) && dueCount > 0 && (
          <Stack gap="sm">
            <AppText variant="labelStrong">
              {describeProgress(progress)}
            </AppText>
            <DayStrip series={series} />
          </Stack>
        )}
        {hasTickableSteps(item) && <AssignedSteps item={item} />}
        <ExerciseResults
          task={series.task}
          occurrences={listOccurrences(series)}
          onReplyPress={onReplyPress}
        />
        {children}
      </Stack>
    </Card>
  );
}
