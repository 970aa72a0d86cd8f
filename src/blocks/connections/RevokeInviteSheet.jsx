import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "#components/sheets/ConfirmSheet";
import { formatInviteCode } from "#domain/invite";
import { useRevokeInvite } from "#hooks/connections/useInvites";
import { useErrorMessage } from "#hooks/locale/useErrorMessage";

export function RevokeInviteSheet({ invite, onClose }) {
  const { t } = useTranslation("connections");
  const revocation = useRevokeInvite();
  const errorMessage = useErrorMessage(revocation.error);
  const isNoLongerOpen = revocation.error?.details?.reason === "not-found";

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t("invite.revokeTitle", {
        code: formatInviteCode(invite.inviteCode),
      })}
      message={t("invite.revokeMessage")}
      confirmLabel={t("invite.revokeConfirm")}
      isBusy={revocation.isPending}
      error={isNoLongerOpen ? t("invite.noLongerOpen") : errorMessage}
      onConfirm={() => revocation.mutate(invite.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
