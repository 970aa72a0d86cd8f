import { useTranslation } from "react-i18next";

import { SwitchAccountButton } from "#blocks/auth/SwitchAccountButton";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { TherapistSettings } from "#blocks/settings/TherapistSettings";
import { useUserServices } from "#hooks/app/useUserServices";

export function SettingsScreen() {
  const { t } = useTranslation("layout");
  const isClient = useUserServices().role === "client";

  return (
    <ScreenLayout title={t("settings")}>
      {isClient && <TherapistSettings />}
      <SwitchAccountButton />
    </ScreenLayout>
  );
}
