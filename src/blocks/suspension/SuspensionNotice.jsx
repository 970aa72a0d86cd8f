import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";

import { NoticeRow } from "#blocks/notices/NoticeRow";
import { SuspensionRows } from "#blocks/suspension/SuspensionRows";
import { useConnection } from "#hooks/connections/useConnections";

export function SuspensionNotice({ notice, onDismiss }) {
  const { t } = useTranslation("notices");
  const { data: connection } = useConnection(notice.connectionId);

  if (!connection) {
    return null;
  }
  return notice.kind === "therapistSuspended" ? (
    <SuspensionRows connection={connection} onDismiss={onDismiss} />
  ) : (
    <NoticeRow
      icon={MessageCircle}
      title={t("kinds.therapistResumed", { name: connection.therapistName })}
      onDismiss={onDismiss}
    />
  );
}
