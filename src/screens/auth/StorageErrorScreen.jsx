import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { ErrorState } from "#components/states/ErrorState";
import { useAppServices } from "#hooks/app/useAppServices";
import { useAccountState } from "#hooks/auth/useAccount";

export function StorageErrorScreen() {
  const { t } = useTranslation("auth");
  const { account } = useAppServices();
  const isRemovalIncomplete =
    useAccountState().error?.reason === "removal-incomplete";

  return (
    <ScreenLayout>
      <ErrorState
        title={
          isRemovalIncomplete
            ? t("launch.removalTitle")
            : t("launch.storageTitle")
        }
        message={
          isRemovalIncomplete
            ? t("launch.removalMessage")
            : t("launch.storageMessage")
        }
        onRetry={account.start}
      />
    </ScreenLayout>
  );
}
