import { useTranslation } from "react-i18next";

import { useToast } from "#components/feedback/Toast";
import { ConfirmSheet } from "#components/sheets/ConfirmSheet";
import { useEndConnection } from "#hooks/connections/useEndConnection";
import { useErrorMessage } from "#hooks/locale/useErrorMessage";

/** Lets a client end their active `connection`. It is open while mounted. */
export function DisconnectSheet({ connection, onClose }) {
  const { t } = useTranslation("connections");
  const showToast = useToast();
  const { mutate, isPending, error } = useEndConnection({
    onSuccess: () => {
      showToast({ message: t("disconnect.done") });
      onClose();
    },
  });
  const errorMessage = useErrorMessage(error);

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t("disconnect.title", { name: connection.therapistName })}
      message={t("disconnect.message")}
      confirmLabel={t("disconnect.confirm")}
      isBusy={isPending}
      error={
        error?.reason === "offline" ? t("disconnect.offline") : errorMessage
      }
      onConfirm={() => mutate(connection.id)}
      onClose={onClose}
    />
  );
}
