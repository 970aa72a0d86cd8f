import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ExerciseResults } from "#blocks/attempts/ExerciseResults";
import { MutationSheet } from "#blocks/forms/MutationSheet";
import { Card } from "#components/containers/Card";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";
import { listOccurrences } from "#domain/tasks/taskSeries";
import { useRemoveAttemptDrafts } from "#hooks/attempts/useAttemptForm";
import { useTaskService } from "#hooks/tasks/useTasks";

/** A client's answers in `series`, which they can delete one by one. */
export function OwnResults({ series }) {
  const { t } = useTranslation("attempts");
  const service = useTaskService();
  const removeAttemptDrafts = useRemoveAttemptDrafts();
  const [attemptToRemove, setAttemptToRemove] = useState(null);
  const removeMutation = useMutation({
    async mutationFn() {
      await service.removeAttempt(series.task.id, attemptToRemove);
      removeAttemptDrafts(series.task, attemptToRemove);
    },
  });
  const occurrences = listOccurrences(series);

  return (
    <>
      {occurrences.some(({ attempts }) => attempts.length > 0) && (
        <Card>
          <Stack>
            <AppText variant="bodyStrong">{t("results.title")}</AppText>
            <ExerciseResults
              task={series.task}
              occurrences={occurrences}
              onRemovePress={setAttemptToRemove}
            />
          </Stack>
        </Card>
      )}
      <MutationSheet
        isVisible={attemptToRemove !== null}
        title={t("removal.title")}
        message={t("removal.message")}
        confirmLabel={t("common:delete")}
        isDestructive
        mutation={removeMutation}
        onClose={() => setAttemptToRemove(null)}
      />
    </>
  );
}
