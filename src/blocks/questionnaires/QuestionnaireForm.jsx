import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { RestoredDraftNotice } from "#blocks/forms/RestoredDraftNotice";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { AudienceLabel } from "#blocks/questionnaires/AudienceLabel";
import { QuestionStep } from "#blocks/questionnaires/QuestionStep";
import { ReviewStep } from "#blocks/questionnaires/ReviewStep";
import { SelfHarmNotice } from "#blocks/questionnaires/SelfHarmNotice";
import { Button } from "#components/buttons/Button";
import { useTapGuard } from "#components/buttons/TapGuard";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { ProgressBar } from "#components/feedback/ProgressBar";
import { AppText } from "#components/texts/AppText";
import { scoreAnswers } from "#domain/questionnaires/response";
import { useResponseDraft } from "#hooks/questionnaires/useResponseDraft";
import { useScaledFlex } from "#styles/useScaledFlex";

/**
 * The screen that asks one question at a time, and then shows the answers.
 * `draftOptions` go to useResponseDraft.
 */
export function QuestionnaireForm({ questionnaire, ...draftOptions }) {
  const { t } = useTranslation("questionnaires");
  const buttonStyle = useScaledFlex(120);
  const { blockTaps } = useTapGuard();
  const scrollRef = useRef(null);
  const {
    draft,
    isStored,
    updateDraft,
    discardDraft,
    finishDraft,
    finishMutation,
  } = useResponseDraft(questionnaire, draftOptions);
  const [isRestored, setIsRestored] = useState(isStored);
  const { questionIndex, optionIndexes, isPrivate } = draft;
  const { title, copyright, language, questions } = draft.questionnaire;
  const question = questions[questionIndex];
  const { hasSelfHarmAnswer } = scoreAnswers(
    draft.questionnaire,
    optionIndexes,
  );
  const isFinishing = finishMutation.isPending || finishMutation.isSuccess;
  const stepLabel = question
    ? t("step", { number: questionIndex + 1, total: questions.length })
    : t("review.step");

  const replaceAnswer = (optionIndex) =>
    optionIndexes.map((value, index) =>
      index === questionIndex ? optionIndex : value,
    );

  function changeQuestionIndex(offset, changes) {
    setIsRestored(false);
    updateDraft({ ...changes, questionIndex: questionIndex + offset });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function handleNext() {
    // Finish replaces the last Next, so a double tap would send the response.
    if (questionIndex === questions.length - 1) {
      blockTaps();
    }
    changeQuestionIndex(1);
  }

  function handleSkip() {
    blockTaps();
    changeQuestionIndex(1, { optionIndexes: replaceAnswer(null) });
  }

  function handleFinish() {
    // The result's Done replaces Finish.
    blockTaps();
    finishDraft();
  }

  function handleDiscard() {
    setIsRestored(false);
    discardDraft();
  }

  const footer = (
    <>
      <ErrorNotice error={finishMutation.error} />
      <Row wrap>
        {questionIndex > 0 && (
          <Button
            label={t("previous")}
            variant="secondary"
            isDisabled={isFinishing}
            onPress={() => changeQuestionIndex(-1)}
            style={buttonStyle}
          />
        )}
        {question ? (
          <Button
            label={t("next")}
            isDisabled={optionIndexes[questionIndex] === null}
            onPress={handleNext}
            style={buttonStyle}
          />
        ) : (
          <Button
            label={t("finish")}
            isBusy={isFinishing}
            isDisabled={optionIndexes.every((index) => index === null)}
            onPress={handleFinish}
            style={buttonStyle}
          />
        )}
      </Row>
    </>
  );

  return (
    <ScreenLayout
      title={title}
      isTitleCompact
      footer={footer}
      scrollRef={scrollRef}
    >
      <Stack gap="sm">
        <Row justify="space-between" wrap>
          <AppText variant="labelStrong" color="secondaryText">
            {stepLabel}
          </AppText>
          {question && <AudienceLabel isPrivate={isPrivate} />}
        </Row>
        <ProgressBar
          progress={(questionIndex + 1) / (questions.length + 1)}
          label={stepLabel}
        />
      </Stack>
      {hasSelfHarmAnswer && <SelfHarmNotice isDraft />}
      {isRestored && <RestoredDraftNotice onDiscard={handleDiscard} />}
      {question ? (
        <QuestionStep
          key={question.id}
          question={question}
          language={language}
          optionIndex={optionIndexes[questionIndex]}
          onChange={(index) =>
            updateDraft({ optionIndexes: replaceAnswer(index) })
          }
          onSkip={handleSkip}
        />
      ) : (
        <ReviewStep
          draft={draft}
          onPrivacyChange={(value) => updateDraft({ isPrivate: value })}
        />
      )}
      {copyright && (
        <AppText variant="caption" color="secondaryText">
          {copyright}
        </AppText>
      )}
    </ScreenLayout>
  );
}
