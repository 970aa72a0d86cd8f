import { useTranslation } from "react-i18next";

import { MutationSheet } from "#blocks/forms/MutationSheet";
import { useToast } from "#components/feedback/Toast";
import { useEndConnection } from "#hooks/connections/useEndConnection";

/** Lets a client end their active `connection`. It is open while mounted. */
export function DisconnectSheet({ connection, onClose }) {
  const { t } = useTranslation("connections");
  const showToast = useToast();
  const endMutation = useEndConnection(connection.id, {
    onSuccess: () => {
      showToast({ message: t("disconnect.done") });
      // The ended connection may have unmounted the sheet already.
      onClose();
    },
  });

  return (
    <MutationSheet
      isVisible
      isDestructive
      title={t("disconnect.title", { name: connection.therapistName })}
      message={t("disconnect.message")}
      confirmLabel={t("disconnect.confirm")}
      mutation={endMutation}
      messagesByReason={{ offline: t("disconnect.offline") }}
      onClose={onClose}
    />
  );
}
