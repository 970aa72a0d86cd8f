import { useTranslation } from "react-i18next";

import { ItemSheet } from "#blocks/safetyPlan/ItemSheet";
import { PlanLoadState } from "#blocks/safetyPlan/PlanLoadState";
import { PlanSharing } from "#blocks/safetyPlan/PlanSharing";
import { SectionEditor } from "#blocks/safetyPlan/SectionEditor";
import { Notice } from "#components/feedback/Notice";
import { groupItemsBySection } from "#domain/safetyPlan";
import { useItemDraft } from "#hooks/safetyPlan/useItemEditor";
import { useSafetyPlan } from "#hooks/safetyPlan/useSafetyPlan";

export function SafetyPlanEditor() {
  const { t } = useTranslation("safetyPlan");
  const { items, status, retry, hasCompletedFirstPull } = useSafetyPlan();
  const { draft, openItem, openNewItem, closeDraft } = useItemDraft();

  if (status !== "ready") {
    return <PlanLoadState status={status} onRetry={retry} />;
  }
  return (
    <>
      {!hasCompletedFirstPull && <Notice message={t("notPulled")} />}
      <PlanSharing />
      {groupItemsBySection(items).map((group) => (
        <SectionEditor
          key={group.section}
          {...group}
          onItemPress={openItem}
          onAddPress={openNewItem}
        />
      ))}
      {draft && <ItemSheet draft={draft} onClose={closeDraft} />}
    </>
  );
}
