import { useTranslation } from "react-i18next";

import { Caseload } from "#blocks/connections/Caseload";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";

export function ClientsScreen() {
  const { t } = useTranslation("connections");

  return (
    <ScreenLayout title={t("clients.title")} isScrollable={false}>
      <Caseload />
    </ScreenLayout>
  );
}
