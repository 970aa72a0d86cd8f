import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { OfferCard } from "#components/feedback/OfferCard";
import { useToast } from "#components/feedback/Toast";
import { useReportError } from "#hooks/app/useReportError";
import { useUserSettings } from "#hooks/app/useSettings";
import { useSetAppLockEnabled } from "#hooks/lock/useAppLock";

/** Offers the app lock until the user accepts or declines. */
export function AppLockOfferCard() {
  const reportError = useReportError();
  const { t } = useTranslation("lock");
  const showToast = useToast();
  const [{ hasAnsweredAppLockOffer }, updateSettings] = useUserSettings();
  const appLockMutation = useSetAppLockEnabled({
    onSuccess(isConfirmed) {
      if (isConfirmed) {
        showToast({ message: t("offer.accepted") });
      }
    },
  });

  function handleDecline() {
    // After a failed write, the offer returns at the next launch.
    updateSettings({ hasAnsweredAppLockOffer: true }).catch((error) =>
      reportError("lock.declineOffer", error),
    );
    showToast({ message: t("offer.declined") });
  }

  if (hasAnsweredAppLockOffer) {
    return null;
  }
  return (
    <OfferCard
      icon={Lock}
      title={t("offer.title")}
      message={t("offer.message")}
      accept={{
        label: t("offer.accept"),
        isBusy: appLockMutation.isPending,
        onPress: () => appLockMutation.mutate(true),
      }}
      decline={{ label: t("offer.decline"), onPress: handleDecline }}
    >
      <ErrorNotice error={appLockMutation.error} />
    </OfferCard>
  );
}
