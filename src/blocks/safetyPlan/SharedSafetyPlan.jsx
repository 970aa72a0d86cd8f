import { useTranslation } from "react-i18next";

import { SafetyPlanCard } from "#blocks/safetyPlan/SafetyPlanCard";
import { Stack } from "#components/containers/Stack";
import { LoadState } from "#components/states/LoadState";
import { AppText } from "#components/texts/AppText";
import { SectionHeader } from "#components/texts/SectionHeader";
import { useSharedRecords } from "#hooks/clientDetail/useSharedRecords";

const MAX_ITEM_COUNT = 500;

function SharedItems({ clientId }) {
  const { t } = useTranslation("safetyPlan");
  const {
    data: items,
    status,
    retry,
  } = useSharedRecords("safetyPlanItems", {
    clientId,
    maxCount: MAX_ITEM_COUNT,
  });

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
