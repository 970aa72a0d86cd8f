import Eye from "lucide-react-native/icons/eye";
import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { useAppConfig } from "#hooks/app/useAppConfig";
import { useIsOnline } from "#hooks/app/useIsOnline";
import { useActiveConnection } from "#hooks/connections/useConnections";
import { useIsSharedOnServer } from "#hooks/consent/usePendingUnshares";

/** Warns, while sync is paused, that hiding or deleting `registration` takes effect later. */
export function OfflineUnshareNotice({ registration }) {
  const { t } = useTranslation("journal");
  const isOnline = useIsOnline();
  const { data: connection } = useActiveConnection();
  const isShared = useIsSharedOnServer("registrations", registration.id);
  const { isUpdateRequired } = useAppConfig();

  if ((isOnline && !isUpdateRequired) || !connection || !isShared) {
    return null;
  }
  const message = isUpdateRequired
    ? t("editor.outdatedUnshare")
    : t("editor.offlineUnshare");
  return <Notice tone="accent" icon={Eye} message={message} />;
}
