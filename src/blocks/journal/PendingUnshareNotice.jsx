import Eye from "lucide-react-native/icons/eye";
import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { useActiveConnection } from "#hooks/connections/useConnections";
import { usePendingUnshareCount } from "#hooks/consent/usePendingUnshares";

/** Shows until the server has each deletion and each change to private. */
export function PendingUnshareNotice() {
  const { t } = useTranslation("journal");
  const { data: connection } = useActiveConnection();
  const count = usePendingUnshareCount("registrations");

  if (!connection || count === 0) {
    return null;
  }
  return (
    <Notice tone="accent" icon={Eye} message={t("pendingUnshare", { count })} />
  );
}
