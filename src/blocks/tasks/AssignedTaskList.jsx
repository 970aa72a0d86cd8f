import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { AssignedTaskActions } from "#blocks/tasks/AssignedTaskActions";
import { AssignedTaskCard } from "#blocks/tasks/AssignedTaskCard";
import { Button } from "#components/buttons/Button";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { EmptyState } from "#components/states/EmptyState";
import { LoadState } from "#components/states/LoadState";
import { AppText } from "#components/texts/AppText";
import { ROUTES } from "#constants/routes";
import { addDays } from "#domain/common/calendar";
import { HOMEWORK_DAY_COUNT, summarizeHomework } from "#domain/tasks/homework";
import { getRecentRange } from "#domain/tasks/schedule";
import { useCurrentMinute, useToday } from "#hooks/app/useClock";
import { useOpenChatWithReference } from "#hooks/chat/useReferenceDraft";
import { useFormatters } from "#hooks/locale/useFormatters";
import { usePaging } from "#hooks/query/usePaging";
import { useAssignedSeries } from "#hooks/tasks/useAssignedTasks";

/** What the therapist assigned to the client of `connection`. Its parent scrolls. */
export function AssignedTaskList({ connection, isPreview }) {
  const { t } = useTranslation("tasks");
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const openChat = useOpenChatWithReference();
  const today = useToday();
  const now = useCurrentMinute();
  const { pageCount, isFirstPage, loadMore } = usePaging();
  const { data, status, retry, hasMoreOpenTasks, historyStartDate } =
    useAssignedSeries({
      clientId: connection.clientId,
      startDate: addDays(today, 1 - HOMEWORK_DAY_COUNT * pageCount),
      pageCount,
    });
  const range = getRecentRange(today);
  const homework = summarizeHomework(data, { range, now });
  const isReady = status === "ready";
  const isTruncated = hasMoreOpenTasks || historyStartDate > range.startDate;

  function handleReplyPress({ id, occurrenceId }) {
    openChat(connection.id, { type: "attempt", id, occurrenceId });
  }

  function openEditor() {
    navigation.navigate(ROUTES.ASSIGN_TASK, { connectionId: connection.id });
  }

  return (
    <Stack>
      {!isPreview && (
        <Button label={t("assign.title")} icon={Plus} onPress={openEditor} />
      )}
      {isReady && isTruncated && (
        <Notice
          message={t("assigned.incomplete")}
          actionLabel={t("assigned.loadMore")}
          onActionPress={loadMore}
        />
      )}
      {(isReady || !isFirstPage) &&
        homework.map((progress) => (
          <AssignedTaskCard
            key={progress.item.seriesId}
            progress={progress}
            onReplyPress={isPreview ? undefined : handleReplyPress}
          >
            {!isPreview && (
              <AssignedTaskActions
                task={progress.series.task}
                connectionId={connection.id}
              />
            )}
          </AssignedTaskCard>
        ))}
      <LoadState
        isInline
        status={status}
        offlineMessage={t("errors.offline")}
        errorMessage={t("errors.notLoaded")}
        rowCount={3}
        onRetry={retry}
      >
        {homework.length === 0 ? (
          <EmptyState
            illustration="tasks"
            title={t("assigned.empty")}
            message={t("assigned.privacy")}
          />
        ) : (
          <AppText variant="caption" color="secondaryText" align="center">
            {t("assigned.privacy")}
          </AppText>
        )}
        <Button
          label={t("assigned.showEarlier", {
            date: formatDate(historyStartDate),
          })}
          variant="text"
          onPress={loadMore}
        />
      </LoadState>
    </Stack>
  );
}
