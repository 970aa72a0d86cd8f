import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { RelaxationPrompt } from "#blocks/relaxation/RelaxationPrompt";
import {
  GROUNDING_STEPS,
  GroundingStep,
} from "#blocks/relaxation/GroundingStep";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { Button } from "#components/buttons/Button";
import { Row } from "#components/containers/Row";
import { ProgressBar } from "#components/feedback/ProgressBar";
import { TideIllustration } from "#components/illustrations/TideIllustration";
import { AppText } from "#components/texts/AppText";
import { useCloseScreen } from "#hooks/navigation/useCloseScreen";

export function GroundingScreen() {
  const { t } = useTranslation("relaxation");
  const closeScreen = useCloseScreen();
  const [stepIndex, setStepIndex] = useState(0);
  const step = GROUNDING_STEPS[stepIndex];
  const footer = (
    <Row>
      {stepIndex > 0 && (
        <Button
          label={t("previous")}
          variant="secondary"
          onPress={() => setStepIndex(stepIndex - 1)}
          style={styles.button}
        />
      )}
      <Button
        label={step ? t("next") : t("common:done")}
        onPress={step ? () => setStepIndex(stepIndex + 1) : closeScreen}
        style={styles.button}
      />
    </Row>
  );

  return (
    <ScreenLayout title={t("grounding.title")} isTitleCompact footer={footer}>
      <ProgressBar
        label={t("progress")}
        progress={stepIndex / GROUNDING_STEPS.length}
      />
      {step ? (
        <GroundingStep step={step} />
      ) : (
        <RelaxationPrompt
          illustration={<TideIllustration level={0.6} />}
          title={t("grounding.prompts.finished")}
        >
          <AppText color="secondaryText" align="center">
            {t("grounding.hints.finished")}
          </AppText>
        </RelaxationPrompt>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
