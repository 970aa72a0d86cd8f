import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { SafetyPlanEditor } from "#blocks/safetyPlan/SafetyPlanEditor";
import { FinishTaskButton } from "#blocks/tasks/FinishTaskButton";

export function SafetyPlanScreen({ route }) {
  const { t } = useTranslation("safetyPlan");

  return (
    <ScreenLayout
      title={t("title")}
      subtitle={t("introduction")}
      footer={route.params?.linkedTask && <FinishTaskButton />}
    >
      <SafetyPlanEditor />
    </ScreenLayout>
  );
}
