import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MutationSheet } from "#blocks/forms/MutationSheet";
import { Button } from "#components/buttons/Button";
import { useToast } from "#components/feedback/Toast";
import { AppText } from "#components/texts/AppText";
import {
  useClosingMessage,
  useEndTreatment,
} from "#hooks/discharge/useEndTreatment";

/** Ends an active `connection` after a confirmation, once its chat has been read. */
export function EndTreatmentButton({ connection }) {
  const { t } = useTranslation("discharge");
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, clientName: name, unreadCounts, therapistId } = connection;
  const { body, errorKey } = useClosingMessage(id);
  const hasUnread = unreadCounts[therapistId] > 0;
  const endMutation = useEndTreatment(id, {
    onSuccess: ({ isMessageSent = true }) =>
      showToast({
        message: isMessageSent ? t("done", { name }) : t("message.notSent"),
      }),
  });

  return (
    <>
      {hasUnread && (
        <AppText variant="bodySmall" color="secondaryText" align="center">
          {t("unread.required")}
        </AppText>
      )}
      <Button
        label={body ? t("endWithMessage") : t("endWithoutMessage")}
        isDisabled={hasUnread || errorKey !== null}
        onPress={() => setIsConfirming(true)}
      />
      <MutationSheet
        isVisible={isConfirming}
        isDestructive
        isConfirmDisabled={hasUnread}
        mutation={endMutation}
        title={t("confirm.title", { name })}
        message={hasUnread ? t("unread.required") : t("confirm.message")}
        confirmLabel={t("confirm.action")}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
