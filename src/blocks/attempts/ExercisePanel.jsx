import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AttemptRecap } from "#blocks/attempts/AttemptRecap";
import { LadderNotice } from "#blocks/attempts/LadderNotice";
import { OutcomeForm } from "#blocks/attempts/OutcomeForm";
import { PredictionForm } from "#blocks/attempts/PredictionForm";
import { SkipButton } from "#blocks/attempts/SkipButton";
import { Notice } from "#components/feedback/Notice";
import { findPlannedAttempts, listAttempts } from "#domain/attempts/results";
import { getTaskKind } from "#domain/tasks/taskKinds";
import { listOccurrences } from "#domain/tasks/taskSeries";
import { useToday } from "#hooks/app/useClock";
import { useFormatters } from "#hooks/locale/useFormatters";

/** Takes the TaskItem `item` from its prediction, through its outcome, to a recap. */
export function ExercisePanel({ series, item }) {
  const { t } = useTranslation("attempts");
  const { formatDay } = useFormatters();
  const today = useToday();
  const [isRepeating, setIsRepeating] = useState(false);
  const [resumedId, setResumedId] = useState(null);
  const attempts = listAttempts(listOccurrences(series));
  const { current, earlier } = findPlannedAttempts(attempts, item, today);
  const plannedAttempt = earlier?.id === resumedId ? earlier : current;
  const isAnswered = item.status === "done" || item.isSkipped;

  function renderPhase() {
    if (plannedAttempt) {
      const attemptProps = { item, plannedAttempt };
      return (
        <OutcomeForm key={plannedAttempt.id} {...attemptProps}>
          <SkipButton {...attemptProps} />
        </OutcomeForm>
      );
    }
    if (isAnswered && !isRepeating) {
      return (
        <AttemptRecap
          item={item}
          attempts={attempts}
          onRepeatPress={() => setIsRepeating(true)}
        />
      );
    }
    return (
      <PredictionForm
        item={item}
        attempts={attempts}
        onSaved={() => setIsRepeating(false)}
      >
        {!isAnswered && <SkipButton item={item} />}
      </PredictionForm>
    );
  }

  return (
    <>
      {earlier && earlier !== plannedAttempt && (
        <Notice
          title={formatDay(earlier.date)}
          message={t("earlier.message")}
          actionLabel={t("earlier.action")}
          onActionPress={() => setResumedId(earlier.id)}
        />
      )}
      {renderPhase()}
      {getTaskKind(item).hasRungs && <LadderNotice />}
    </>
  );
}
