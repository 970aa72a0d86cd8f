import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { ErrorState } from "#components/states/ErrorState";
import { useAppServices } from "#hooks/app/useAppServices";
import { useAccountState } from "#hooks/account/useAccount";

function getTexts(t, reason) {
  if (reason === "update-required") {
    return {
      title: t("launch.updateTitle"),
      message: t("errors:reasons.update-required"),
    };
  }
  if (reason === "removal-incomplete") {
    return {
      title: t("launch.removalTitle"),
      message: t("launch.removalMessage"),
    };
  }
  return {
    title: t("launch.storageTitle"),
    message: t("launch.storageMessage"),
  };
}

export function StorageErrorScreen() {
  const { t } = useTranslation("account");
  const { account } = useAppServices();
  const { error } = useAccountState();
  const canRetry = error?.reason !== "update-required";

  return (
    <ScreenLayout>
      <ErrorState
        {...getTexts(t, error?.reason)}
        onRetry={canRetry ? account.start : undefined}
      />
    </ScreenLayout>
  );
}
