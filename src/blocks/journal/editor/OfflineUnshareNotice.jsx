import Eye from "lucide-react-native/icons/eye";
import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { useIsOnline } from "#hooks/app/useIsOnline";
import { useActiveConnection } from "#hooks/connections/useConnections";
import { useIsSharedOnServer } from "#hooks/journal/useRegistrationWrites";

/** Warns, offline, that hiding or deleting `registration` takes effect later. */
export function OfflineUnshareNotice({ registration }) {
  const { t } = useTranslation("journal");
  const isOnline = useIsOnline();
  const { connection } = useActiveConnection();
  const isShared = useIsSharedOnServer(registration.id);

  if (isOnline || !connection || !isShared) {
    return null;
  }
  return (
    <Notice tone="accent" icon={Eye} message={t("editor.offlineUnshare")} />
  );
}
