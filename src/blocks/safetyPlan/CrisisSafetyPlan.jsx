import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { PlanLoadState } from "#blocks/safetyPlan/PlanLoadState";
import { SafetyPlanCard } from "#blocks/safetyPlan/SafetyPlanCard";
import { Button } from "#components/buttons/Button";
import { PrivacyCover } from "#components/containers/PrivacyCover";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { AppText } from "#components/texts/AppText";
import { SectionHeader } from "#components/texts/SectionHeader";
import { ROUTES } from "#constants/routes";
import { UserServicesContext } from "#hooks/app/useUserServices";
import { useAccountState } from "#hooks/auth/useAccount";
import { useUnlock } from "#hooks/lock/useAppLock";
import { useIsLocked } from "#hooks/lock/useIsLocked";
import { useSafetyPlan } from "#hooks/safetyPlan/useSafetyPlan";

function OwnSafetyPlan() {
  const { t } = useTranslation("safetyPlan");
  const navigation = useNavigation();
  const { items, status, retry, hasCompletedFirstPull } = useSafetyPlan();
  const openEditor = () => navigation.navigate(ROUTES.SAFETY_PLAN);

  if (status !== "ready") {
    return <PlanLoadState status={status} onRetry={retry} />;
  }
  if (items.length === 0 && !hasCompletedFirstPull) {
    return <Notice message={t("notPulled")} />;
  }
  if (items.length === 0) {
    return (
      <Stack>
        <SectionHeader title={t("crisis.title")} />
        <AppText color="secondaryText">{t("crisis.empty")}</AppText>
        <Button
          label={t("crisis.create")}
          variant="secondary"
          onPress={openEditor}
        />
      </Stack>
    );
  }
  return (
    <Stack gap="sm">
      <SectionHeader
        title={t("crisis.title")}
        actionLabel={t("common:edit")}
        actionAccessibilityLabel={t("crisis.edit")}
        onActionPress={openEditor}
      />
      <SafetyPlanCard items={items} hasCallButtons />
      <PrivacyCover />
    </Stack>
  );
}

// It opens no prompt by itself, which would cover the call buttons.
function LockedPlanNotice() {
  const { t } = useTranslation("safetyPlan");
  const unlock = useUnlock();

  return (
    <Stack>
      <Notice icon={Lock} message={t("crisis.locked")} />
      <ErrorNotice error={unlock.error} />
      <Button
        label={t("crisis.unlock")}
        variant="secondary"
        isBusy={unlock.isPending}
        onPress={() => unlock.mutate()}
      />
    </Stack>
  );
}

function renderFailure({ resetErrorBoundary }) {
  return <PlanLoadState status="error" onRetry={resetErrorBoundary} />;
}

/**
 * A client's plan on the Crisis screen, which has no UserScope and no lock. Its
 * own error boundary keeps the call buttons on screen if the plan fails.
 */
export function CrisisSafetyPlan() {
  const { userServices } = useAccountState();
  const isLocked = useIsLocked();

  if (userServices?.role !== "client") {
    return null;
  }
  return (
    <ErrorBoundary fallbackRender={renderFailure}>
      <UserServicesContext value={userServices}>
        {isLocked ? <LockedPlanNotice /> : <OwnSafetyPlan />}
      </UserServicesContext>
    </ErrorBoundary>
  );
}
