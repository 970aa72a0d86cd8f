import { useTranslation } from "react-i18next";

import { useToast } from "#components/feedback/Toast";
import { ConfirmSheet } from "#components/sheets/ConfirmSheet";
import { useSecurityMutation } from "#hooks/auth/useSecurity";
import { useErrorMessage } from "#hooks/locale/useErrorMessage";

export function OtherDevicesSheet({ onClose }) {
  const { t } = useTranslation("settings");
  const showToast = useToast();
  const signOut = useSecurityMutation("signOutOtherDevices", {
    onSuccess() {
      showToast({ message: t("otherDevices.done") });
      onClose();
    },
  });
  const errorMessage = useErrorMessage(signOut.error);

  return (
    <ConfirmSheet
      isVisible
      title={t("otherDevices.title")}
      message={t("otherDevices.message")}
      confirmLabel={t("otherDevices.confirm")}
      isBusy={signOut.isPending}
      error={errorMessage}
      onConfirm={() => signOut.mutate()}
      onClose={onClose}
    />
  );
}
