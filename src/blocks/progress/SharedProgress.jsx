import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SharedEntriesLabel } from "#blocks/clientDetail/SharedEntriesLabel";
import { GoalList } from "#blocks/goals/GoalList";
import { GoalSection } from "#blocks/goals/GoalSection";
import { ExerciseSection } from "#blocks/progress/ExerciseSection";
import { ResponseSheet } from "#blocks/questionnaires/ResponseSheet";
import { ScoreSection } from "#blocks/questionnaires/ScoreSection";
import { Button } from "#components/buttons/Button";
import { LoadState } from "#components/states/LoadState";
import { toDeviceDate } from "#domain/common/calendar";
import { useSessionDates } from "#hooks/insights/useSessionDates";
import { useSharedProgress } from "#hooks/progress/useProgressRecords";
import { combineLoadStates } from "#hooks/query/combineLoadStates";
import { usePaging } from "#hooks/query/usePaging";
import { useAssignedSeries } from "#hooks/tasks/useAssignedTasks";

/** What the client of an active `connection` shares of their progress. */
export function SharedProgress({ connection }) {
  const { t } = useTranslation("progress");
  const { pageCount, isFirstPage, loadMore } = usePaging();
  const [openResponseId, setOpenResponseId] = useState(null);
  const { clientId } = connection;
  const startDate = toDeviceDate(connection.connectedAt);
  const progress = useSharedProgress(clientId, { pageCount });
  const tasks = useAssignedSeries({ clientId, startDate, pageCount });
  const sessionDates = useSessionDates(connection.id, {
    isLongView: !isFirstPage,
  });
  const { goals, responses } = progress.data;
  const { status, retry } = combineLoadStates([progress, tasks]);
  const isLoadingMore = status === "loading" && !isFirstPage;
  const hasMore = progress.hasMore || tasks.historyStartDate > startDate;

  return (
    <LoadState status={isLoadingMore ? "ready" : status} onRetry={retry}>
      <SharedEntriesLabel
        label={hasMore ? t("shared.partialLabel") : t("shared.label")}
        malformedCount={progress.malformedCount}
      />
      <GoalSection>
        <GoalList goals={goals} emptyMessage={t("shared.noGoals")} />
      </GoalSection>
      <ScoreSection
        responses={responses}
        sessionDates={sessionDates}
        emptyMessage={t("shared.noResponses")}
        onResponsePress={({ id }) => setOpenResponseId(id)}
      />
      <ExerciseSection seriesList={tasks.data} />
      {hasMore && (
        <Button
          label={t("shared.showOlder")}
          variant="secondary"
          isBusy={isLoadingMore}
          onPress={loadMore}
        />
      )}
      <ResponseSheet
        responseId={openResponseId}
        responses={responses}
        onClose={() => setOpenResponseId(null)}
      />
    </LoadState>
  );
}
