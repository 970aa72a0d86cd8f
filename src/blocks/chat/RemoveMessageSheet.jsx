import { useTranslation } from "react-i18next";

import { useToast } from "#components/feedback/Toast";
import { ConfirmSheet } from "#components/sheets/ConfirmSheet";
import { useRemoveMessage } from "#hooks/chat/useOutbox";
import { useErrorMessage } from "#hooks/locale/useErrorMessage";

/** Removes an unsent `message`, and says so if it can no longer be stopped. */
export function RemoveMessageSheet({ message, otherName, onClose }) {
  const { t } = useTranslation("chat");
  const showToast = useToast();
  const removal = useRemoveMessage({
    onSuccess(result) {
      showToast({ message: t(`removal.results.${result}`) });
      onClose();
    },
  });
  const errorMessage = useErrorMessage(removal.error);

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t("removal.title")}
      message={
        message.isDeliveryUncertain
          ? t("removal.uncertainMessage", { name: otherName })
          : t("removal.message")
      }
      confirmLabel={t("removal.confirm")}
      isBusy={removal.isPending}
      error={errorMessage}
      onConfirm={() => removal.mutate(message.id)}
      onClose={onClose}
    />
  );
}
