import { useTranslation } from "react-i18next";

import { ClientOnboardingForm } from "#blocks/auth/ClientOnboardingForm";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";

export function ClientOnboardingScreen() {
  const { t } = useTranslation("auth");

  return (
    <ScreenLayout title={t("onboarding.clientTitle")}>
      <ClientOnboardingForm />
    </ScreenLayout>
  );
}
