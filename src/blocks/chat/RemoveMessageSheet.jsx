import { useTranslation } from "react-i18next";

import { MutationSheet } from "#blocks/forms/MutationSheet";
import { useToast } from "#components/feedback/Toast";
import { useRemoveMessage } from "#hooks/chat/useOutbox";

/** Removes an unsent `message`, and reports if its send cannot be cancelled. */
export function RemoveMessageSheet({ message, otherName, onClose }) {
  const { t } = useTranslation("chat");
  const showToast = useToast();
  const removeMutation = useRemoveMessage(message.id, {
    onSuccess: (result) =>
      showToast({ message: t(`removal.results.${result}`) }),
  });

  return (
    <MutationSheet
      isVisible
      isDestructive
      title={t("removal.title")}
      message={
        message.isDeliveryUncertain
          ? t("removal.uncertainMessage", { name: otherName })
          : t("removal.message")
      }
      confirmLabel={t("removal.confirm")}
      mutation={removeMutation}

      onClose={onClose}
    />
  );
}
