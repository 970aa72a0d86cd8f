import { useTranslation } from "react-i18next";

import { SwitchAccountButton } from "#blocks/account/SwitchAccountButton";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { ErrorState } from "#components/states/ErrorState";
import { useAppServices } from "#hooks/app/useAppServices";
import { useAccountState } from "#hooks/account/useAccount";
import { useErrorMessage } from "#hooks/locale/useErrorMessage";

export function AccountErrorScreen() {
  const { t } = useTranslation("account");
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
