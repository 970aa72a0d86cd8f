import Eye from "lucide-react-native/icons/eye";
import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { useActiveConnection } from "#hooks/connections/useConnections";
import { usePendingUnshareCount } from "#hooks/consent/usePendingUnshares";

/** Shows until the server has each unshared or deleted goal and response. */
export function ProgressUnshareNotice() {
  const { t } = useTranslation("progress");
  const { data: connection } = useActiveConnection();
  const goalCount = usePendingUnshareCount("goals");
  const responseCount = usePendingUnshareCount("questionnaireResponses");

  if (!connection || goalCount + responseCount === 0) {
    return null;
  }
  return <Notice tone="accent" icon={Eye} message={t("pendingUnshare")} />;
}
