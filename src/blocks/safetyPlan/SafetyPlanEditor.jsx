import { useTranslation } from "react-i18next";

import { ItemSheet } from "#blocks/safetyPlan/ItemSheet";
import { PlanSharing } from "#blocks/safetyPlan/PlanSharing";
import { SectionEditor } from "#blocks/safetyPlan/SectionEditor";
import { Notice } from "#components/feedback/Notice";
import { LoadState } from "#components/states/LoadState";
import { groupItemsBySection } from "#domain/safetyPlan/safetyPlan";
import { useEditedItem } from "#hooks/safetyPlan/useItemEditor";
import { useSafetyPlan } from "#hooks/safetyPlan/useSafetyPlan";

export function SafetyPlanEditor() {
  const { t } = useTranslation("safetyPlan");
  const { data: items, status, retry, isComplete } = useSafetyPlan();
  const { item, openItem, openNewItem, closeItem } = useEditedItem();

  if (status !== "ready") {
    return (
      <LoadState
        isInline
        status={status}
        errorMessage={t("errors.notLoaded")}
        onRetry={retry}
      />
    );
  }
  return (
    <>
      {!isComplete && <Notice message={t("notPulled")} />}
      <PlanSharing />
      {groupItemsBySection(items).map((group) => (
        <SectionEditor
          key={group.section}
          {...group}
          onItemPress={openItem}
          onAddPress={openNewItem}
        />
      ))}
      {item && <ItemSheet item={item} onClose={closeItem} />}
    </>
  );
}
