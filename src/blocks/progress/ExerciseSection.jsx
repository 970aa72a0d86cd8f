import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { ExerciseResults } from "#blocks/attempts/ExerciseResults";
import { InsightCard } from "#blocks/insights/InsightCard";
import { Button } from "#components/buttons/Button";
import { Stack } from "#components/containers/Stack";
import { SectionHeader } from "#components/texts/SectionHeader";
import { listExercises } from "#domain/progress/lessons";
import { getKindName } from "#domain/tasks/taskKinds";
import { useShownItems } from "#hooks/query/useShownItems";

const PAGING_OPTIONS = { initialCount: 2, pageSize: 10 };

/** The results of each exercise in `seriesList`, for both roles. */
export function ExerciseSection({ seriesList }) {
  const { t } = useTranslation("progress");
  const exercises = useMemo(() => listExercises(seriesList), [seriesList]);
  const { shownItems, hasMore, showMore } = useShownItems(
    exercises,
    PAGING_OPTIONS,
  );

  if (exercises.length === 0) {
    return null;
  }
  return (
    <Stack>
      <SectionHeader title={t("exercises.title")} />
      {shownItems.map(({ task, occurrences }) => (
        <InsightCard
          key={task.seriesId}
          title={task.title}
          description={t(`tasks:kinds.${getKindName(task)}.name`)}
        >
          <ExerciseResults task={task} occurrences={occurrences} />
        </InsightCard>
      ))}
      {hasMore && (
        <Button
          label={t("exercises.showMore")}
          variant="text"
          onPress={showMore}
        />
      )}
    </Stack>
  );
}
