import { useTranslation } from "react-i18next";

import { PlanLoadState } from "#blocks/safetyPlan/PlanLoadState";
import { SafetyPlanCard } from "#blocks/safetyPlan/SafetyPlanCard";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";
import { SectionHeader } from "#components/texts/SectionHeader";
import { useSharedSafetyPlan } from "#hooks/safetyPlan/useSharedSafetyPlan";

function SharedItems({ clientId }) {
  const { t } = useTranslation("safetyPlan");
  const { items, status, retry } = useSharedSafetyPlan(clientId);

  if (status !== "ready") {
    return <PlanLoadState status={status} onRetry={retry} />;
  }
  return (
    <>
      <AppText variant="bodySmall" color="secondaryText">
        {items.length > 0 ? t("shared.description") : t("shared.empty")}
      </AppText>
      {items.length > 0 && <SafetyPlanCard items={items} />}
    </>
  );
}

/** A therapist's read-only view of the plan that `clientId` shares with them. */
export function SharedSafetyPlan({ clientId }) {
  const { t } = useTranslation("safetyPlan");

  return (
    <Stack gap="sm">
      <SectionHeader title={t("title")} />
      <SharedItems clientId={clientId} />
    </Stack>
  );
}
