import { useTranslation } from "react-i18next";

import { MutationSheet } from "#blocks/forms/MutationSheet";
import { formatInviteCode } from "#domain/invite";
import { useRevokeInvite } from "#hooks/connections/useInvites";

export function RevokeInviteSheet({ invite, onClose }) {
  const { t } = useTranslation("connections");
  const revocation = useRevokeInvite(invite.id);

  return (
    <MutationSheet
      isVisible
      isDestructive
      title={t("invite.revokeTitle", {
        code: formatInviteCode(invite.inviteCode),
      })}
      message={t("invite.revokeMessage")}
      confirmLabel={t("invite.revokeConfirm")}
      mutation={revocation}
      messagesByReason={{ "not-found": t("invite.noLongerOpen") }}
      onClose={onClose}
    />
  );
}
