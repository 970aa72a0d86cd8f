import CloudOff from "lucide-react-native/icons/cloud-off";
import Eye from "lucide-react-native/icons/eye";
import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { ConfirmSheet } from "#components/sheets/ConfirmSheet";
import { useSignOut } from "#hooks/account/useAccount";
import { useUnsyncedCounts } from "#hooks/account/useSecurity";
import { useActiveConnection } from "#hooks/connections/useConnections";
import { useHasPendingUnshares } from "#hooks/consent/usePendingUnshares";

export function SignOutSheet({ onClose }) {
  const { t } = useTranslation("account");
  const signOutMutation = useSignOut();
  const counts = useUnsyncedCounts();
  const { data: connection } = useActiveConnection();
  const isStillShared = useHasPendingUnshares() && Boolean(connection);
  const summary = Object.entries(counts ?? {})
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`signOut.counts.${kind}`, { count }))
    .join(", ");

  return (
    <ConfirmSheet
      isVisible
      title={t("signOut.title")}
      message={t("signOut.message")}
      confirmLabel={t("signOut.confirm")}
      isConfirmDisabled={!counts}
      isBusy={signOutMutation.isPending}
      onConfirm={() => signOutMutation.mutate()}
      onClose={onClose}
    >
      {isStillShared && (
        <Notice
          tone="accent"
          icon={Eye}
          title={t("consent:signOut.title")}
          message={t("consent:signOut.message")}
        />
      )}
      {summary ? (
        <Notice
          icon={CloudOff}
          title={t("signOut.unsyncedTitle", { summary })}
          message={
            isStillShared
              ? t("consent:signOut.unsynced")
              : t("signOut.unsyncedMessage")
          }
        />
      ) : null}
    </ConfirmSheet>
  );
}
