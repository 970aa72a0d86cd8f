import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { ConfirmSheet } from "#components/sheets/ConfirmSheet";
import { useSignOut } from "#hooks/auth/useAccount";
import { useUnsyncedCounts } from "#hooks/auth/useSecurity";

export function SignOutSheet({ onClose }) {
  const { t } = useTranslation("settings");
  const signOut = useSignOut();
  const counts = useUnsyncedCounts();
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
      isBusy={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onClose={onClose}
    >
      {summary ? (
        <Notice
          icon={CloudOff}
          title={t("signOut.unsyncedTitle", { summary })}
          message={t("signOut.unsyncedMessage")}
        />
      ) : null}
    </ConfirmSheet>
  );
}
