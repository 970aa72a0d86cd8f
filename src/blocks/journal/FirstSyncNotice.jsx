import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";

import { Card } from "#components/containers/Card";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { ProgressBar } from "#components/feedback/ProgressBar";
import { AppText } from "#components/texts/AppText";
import { useIsOnline } from "#hooks/app/useIsOnline";
import { useJournalSync } from "#hooks/journal/useJournalSync";

/** Says why the journal is incomplete, until this device has pulled it once. */
export function FirstSyncNotice() {
  const { t } = useTranslation("journal");
  const isOnline = useIsOnline();
  const { hasCompletedFirstPull, pullProgress, syncError, syncNow } =
    useJournalSync();

  if (hasCompletedFirstPull) {
    return null;
  }
  if (!isOnline) {
    return <Notice icon={CloudOff} message={t("firstSync.offline")} />;
  }
  if (syncError && !pullProgress) {
    return (
      <Notice
        tone="danger"
        message={t("firstSync.error")}
        actionLabel={t("common:retry")}
        onActionPress={syncNow}
      />
    );
  }
  return (
    <Card>
      <Stack gap="sm">
        <AppText variant="labelStrong">{t("firstSync.title")}</AppText>
        <ProgressBar
          label={t("firstSync.title")}
          progress={pullProgress?.fraction ?? 0}
        />
        <AppText variant="bodySmall" color="secondaryText">
          {t("firstSync.hint")}
        </AppText>
      </Stack>
    </Card>
  );
}
