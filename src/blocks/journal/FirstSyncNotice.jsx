import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";

import { Card } from "#components/containers/Card";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { ProgressBar } from "#components/feedback/ProgressBar";
import { AppText } from "#components/texts/AppText";
import { useClientServices } from "#hooks/app/useClientServices";
import { useCollection } from "#hooks/collections/useCollection";
import { useSyncProgress } from "#hooks/collections/useSyncProgress";

/** Shows the status of the journal's first pull, until it completes. */
export function FirstSyncNotice() {
  const { t } = useTranslation("journal");
  const { status, retry } = useCollection("registrations").firstPull;
  const { collections } = useClientServices();
  const { pullProgress } = useSyncProgress(collections.registrations);

  if (status === "ready") {
    return null;
  }
  if (status === "outdated") {
    return <Notice icon={CloudOff} message={t("common:outdatedMessage")} />;
  }
  if (status === "offline") {
    return <Notice icon={CloudOff} message={t("firstSync.offline")} />;
  }
  if (status === "error") {
    return (
      <Notice
        tone="danger"
        message={t("firstSync.error")}
        actionLabel={t("common:retry")}
        onActionPress={retry}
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
