import { useTranslation } from "react-i18next";

import { SwitchAccountButton } from "#blocks/auth/SwitchAccountButton";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";

export function SettingsScreen() {
  const { t } = useTranslation("layout");

  return (
    <ScreenLayout title={t("settings")}>
      <SwitchAccountButton />
    </ScreenLayout>
  );
}
