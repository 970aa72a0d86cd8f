import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { ErrorState } from "#components/states/ErrorState";
import { useAppServices } from "#hooks/app/useAppServices";

export function StorageErrorScreen() {
  const { t } = useTranslation("auth");
  const { account } = useAppServices();

  return (
    <ScreenLayout>
      <ErrorState
        title={t("launch.storageTitle")}
        message={t("launch.storageMessage")}
        onRetry={account.start}
      />
    </ScreenLayout>
  );
}
