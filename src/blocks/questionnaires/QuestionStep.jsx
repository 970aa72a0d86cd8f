import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SelfHarmSheet } from "#blocks/questionnaires/SelfHarmSheet";
import { Button } from "#components/buttons/Button";
import { useTapGuard } from "#components/buttons/TapGuard";
import { Stack } from "#components/containers/Stack";
import { RadioList } from "#components/inputs/RadioList";
import { AppText } from "#components/texts/AppText";
import { LiveText } from "#components/texts/LiveText";
import { isSelfHarmAnswer } from "#domain/questionnaires/response";

/** One localised `question`. `optionIndex` is null until it is answered. */
export function QuestionStep({
  question,
  language,
  optionIndex,
  onChange,
  onSkip,
}) {
  const { t } = useTranslation("questionnaires");
  const { blockTaps } = useTapGuard();
  const [isHelpVisible, setIsHelpVisible] = useState(false);

  function handleChange(newIndex) {
    onChange(newIndex);
    if (isSelfHarmAnswer(question, newIndex)) {
      // The second tap of a double tap would close the sheet, or start a call.
      blockTaps({ includesCrisisHelp: true });
      setIsHelpVisible(true);
    }
  }

  return (
    <>
      <Stack gap="sm">
        {question.leadIn ? (
          <AppText color="secondaryText" accessibilityLanguage={language}>
            {question.leadIn}
          </AppText>
        ) : null}
        <LiveText variant="heading" accessibilityLanguage={language}>
          {question.text}
        </LiveText>
      </Stack>
      <Stack gap="xs">
        <RadioList
          label={question.text}
          options={question.options.map(({ text }, index) => ({
            value: index,
            label: text,
          }))}
          value={optionIndex}
          onChange={handleChange}
        />
        <Button label={t("skip")} variant="text" onPress={onSkip} />
      </Stack>
      <SelfHarmSheet
        isVisible={isHelpVisible}
        onClose={() => setIsHelpVisible(false)}
      />
    </>
  );
}
