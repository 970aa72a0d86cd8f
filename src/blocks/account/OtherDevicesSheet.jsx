import { useTranslation } from "react-i18next";

import { MutationSheet } from "#blocks/forms/MutationSheet";
import { useToast } from "#components/feedback/Toast";
import { useSecurityMutation } from "#hooks/account/useSecurity";

export function OtherDevicesSheet({ onClose }) {
  const { t } = useTranslation("account");
  const showToast = useToast();
  const signOutMutation = useSecurityMutation("signOutOtherDevices", {
    onSuccess: () => showToast({ message: t("otherDevices.done") }),
  });

  return (
    <MutationSheet
      isVisible
      title={t("otherDevices.title")}
      message={t("otherDevices.message")}
      confirmLabel={t("otherDevices.confirm")}
      mutation={signOutMutation}

      onClose={onClose}
    />
  );
}
