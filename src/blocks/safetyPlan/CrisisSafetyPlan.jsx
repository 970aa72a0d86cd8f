import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { ServicesProvider } from "#blocks/layout/ServicesProvider";
import { SafetyPlanCard } from "#blocks/safetyPlan/SafetyPlanCard";
import { Button } from "#components/buttons/Button";
import { PrivacyCover } from "#components/containers/PrivacyCover";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { LoadState } from "#components/states/LoadState";
import { AppText } from "#components/texts/AppText";
import { SectionHeader } from "#components/texts/SectionHeader";
import { ROUTES } from "#constants/routes";
import { useReportError } from "#hooks/app/useReportError";
import { useAccountState } from "#hooks/account/useAccount";
import { useUnlock } from "#hooks/lock/useAppLock";
import { useIsLocked } from "#hooks/lock/useIsLocked";
import { useSafetyPlan } from "#hooks/safetyPlan/useSafetyPlan";

function OwnSafetyPlan() {
  const { t } = useTranslation("safetyPlan");
  const navigation = useNavigation();
  const { data: items, status, retry, isComplete } = useSafetyPlan();
  // A second editor would share its draft with the one beneath Crisis.
  const openEditor = () =>
    navigation.navigate(ROUTES.SAFETY_PLAN, undefined, {
      pop: true,
      merge: true,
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
  if (items.length === 0 && !isComplete) {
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
  const unlockMutation = useUnlock();

  return (
    <Stack>
      <Notice icon={Lock} message={t("crisis.locked")} />
      <ErrorNotice error={unlockMutation.error} />
      <Button
        label={t("crisis.unlock")}
        variant="secondary"
        isBusy={unlockMutation.isPending}
        onPress={() => unlockMutation.mutate()}
      />
    </Stack>
  );
}

function PlanFallback({ resetErrorBoundary }) {
  const { t } = useTranslation("safetyPlan");

  return (
    <LoadState
      isInline
      status="error"
      errorMessage={t("errors.notLoaded")}
      onRetry={resetErrorBoundary}
    />
  );
}

/**
 * A client's plan on the Crisis screen, which has no UserScope and no lock. Its
 * own error boundary keeps the call buttons on screen if the plan fails.
 */
export function CrisisSafetyPlan() {
  const reportError = useReportError();
  const { userServices, clientServices } = useAccountState();
  const isLocked = useIsLocked();

  if (userServices?.role !== "client") {
    return null;
  }
  return (
    <ErrorBoundary
      FallbackComponent={PlanFallback}
      onError={(error) => reportError("app.renderBlock", error)}
    >
      <ServicesProvider
        userServices={userServices}
        clientServices={clientServices}
      >
        {isLocked ? <LockedPlanNotice /> : <OwnSafetyPlan />}
      </ServicesProvider>
    </ErrorBoundary>
  );
}
