import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { SafetyPlanEditor } from "#blocks/safetyPlan/SafetyPlanEditor";

export function SafetyPlanScreen() {
  const { t } = useTranslation("safetyPlan");

  return (
    <ScreenLayout title={t("title")} subtitle={t("introduction")}>
      <SafetyPlanEditor />
    </ScreenLayout>
  );
}
