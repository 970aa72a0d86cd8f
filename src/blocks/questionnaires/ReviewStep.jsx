import { useTranslation } from "react-i18next";

import { PrivacySwitch } from "#blocks/consent/PrivacySwitch";
import { AnswerList } from "#blocks/questionnaires/AnswerList";
import { SharedCompletionNotice } from "#blocks/tasks/SharedCompletionNotice";
import { Notice } from "#components/feedback/Notice";
import { ListGroup } from "#components/lists/ListGroup";
import { LiveText } from "#components/texts/LiveText";
import { scoreAnswers } from "#domain/questionnaires/response";

/** The last step of a draft from useResponseDraft: who sees it, and its answers. */
export function ReviewStep({ draft, onPrivacyChange }) {
  const { t } = useTranslation("questionnaires");
  const { answers, hasTotalScore } = scoreAnswers(
    draft.questionnaire,
    draft.optionIndexes,
  );
  const hasAnswer = answers.some(({ optionText }) => optionText !== null);

  return (
    <>
      <LiveText variant="heading">{t("review.title")}</LiveText>
      {!hasTotalScore && (
        <Notice
          message={hasAnswer ? t("score.incomplete") : t("review.empty")}
        />
      )}
      <ListGroup>
        <PrivacySwitch isPrivate={draft.isPrivate} onChange={onPrivacyChange} />
      </ListGroup>
      {draft.isPrivate && draft.linkedTask && (
        <SharedCompletionNotice taskId={draft.linkedTask.id} />
      )}
      <AnswerList answers={answers} />
    </>
  );
}
