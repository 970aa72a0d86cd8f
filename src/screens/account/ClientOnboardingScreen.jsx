import { useTranslation } from "react-i18next";

import { ClientOnboardingForm } from "#blocks/account/ClientOnboardingForm";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";

export function ClientOnboardingScreen() {
  const { t } = useTranslation("account");

  return (
    <ScreenLayout title={t("onboarding.clientTitle")}>
      <ClientOnboardingForm />
    </ScreenLayout>
  );
}
