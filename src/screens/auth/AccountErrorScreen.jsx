import { useTranslation } from "react-i18next";

import { SwitchAccountButton } from "#blocks/auth/SwitchAccountButton";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { ErrorState } from "#components/states/ErrorState";
import { useAppServices } from "#hooks/app/useAppServices";
import { useAccountState } from "#hooks/auth/useAccount";
import { useErrorMessage } from "#hooks/locale/useErrorMessage";

export function AccountErrorScreen() {
  const { t } = useTranslation("auth");
  const { account } = useAppServices();
  const message = useErrorMessage(useAccountState().error);

  return (
    <ScreenLayout>
      <ErrorState
        title={t("launch.accountTitle")}
        message={message}
        onRetry={account.runTransition}
      />
      <SwitchAccountButton />
    </ScreenLayout>
  );
}
