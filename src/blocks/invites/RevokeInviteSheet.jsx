import { useTranslation } from "react-i18next";

import { MutationSheet } from "#blocks/forms/MutationSheet";
import { formatInviteCode } from "#domain/invites/invite";
import { useRevokeInvite } from "#hooks/invites/useInvites";

export function RevokeInviteSheet({ invite, onClose }) {
  const { t } = useTranslation("invites");
  const revokeMutation = useRevokeInvite(invite.id);

  return (
    <MutationSheet
      isVisible
      isDestructive
      title={t("revokeTitle", {
        code: formatInviteCode(invite.inviteCode),
      })}
      message={t("revokeMessage")}
      confirmLabel={t("revokeConfirm")}
      mutation={revokeMutation}
      messagesByReason={{ "not-found": t("noLongerOpen") }}
      onClose={onClose}
    />
  );
}
