import { useTranslation } from "react-i18next";

import { RelaxationPrompt } from "#blocks/relaxation/RelaxationPrompt";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { Button } from "#components/buttons/Button";
import { ProgressBar } from "#components/feedback/ProgressBar";
import { TideIllustration } from "#components/illustrations/TideIllustration";
import { AppText } from "#components/texts/AppText";
import { useBreathing } from "#hooks/relaxation/useBreathing";
import { useCloseScreen } from "#hooks/navigation/useCloseScreen";

const TIDE_LEVELS = { inhale: 1, exhale: 0, rest: 0.3 };

export function BreathingScreen() {
  const { t } = useTranslation("relaxation");
  const closeScreen = useCloseScreen();
  const { status, phase, progress, start, pause } = useBreathing();
  const footersByStatus = {
    idle: <Button label={t("start")} onPress={start} />,
    running: <Button label={t("pause")} variant="secondary" onPress={pause} />,
    paused: <Button label={t("common:continue")} onPress={start} />,
    finished: (
      <>
        <Button label={t("common:done")} onPress={closeScreen} />
        <Button label={t("repeat")} variant="text" onPress={start} />
      </>
    ),
  };

  return (
    <ScreenLayout
      title={t("breathing.title")}
      isTitleCompact
      footer={footersByStatus[status]}
    >
      <ProgressBar label={t("progress")} progress={progress} />
      <RelaxationPrompt
        illustration={
          <TideIllustration
            level={TIDE_LEVELS[phase?.name ?? "rest"]}
            durationMs={phase ? phase.durationSeconds * 1000 : undefined}
          />
        }
        title={t(`breathing.prompts.${phase?.name ?? status}`)}
      >
        {phase ? (
          <AppText aria-hidden variant="display" color="primary">
            {phase.remainingSeconds}
          </AppText>
        ) : (
          <AppText color="secondaryText" align="center">
            {t(`breathing.hints.${status}`)}
          </AppText>
        )}
      </RelaxationPrompt>
    </ScreenLayout>
  );
}
