import Unlink from "lucide-react-native/icons/unlink";
import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { toDeviceDate } from "#domain/calendar";
import { useUndismissedEndings } from "#hooks/connections/useConnectionEndings";
import { useFormatters } from "#hooks/locale/useFormatters";

/** Tells a therapist who disconnected, until they dismiss it. */
export function EndedConnectionsNotice() {
  const { t } = useTranslation("connections");
  const { formatDate } = useFormatters();
  const { endings, dismissEndings } = useUndismissedEndings();

  function describeEnding({ endedBy, endedAt, clientName }) {
    return t("endedNotice.line", {
      event: t(`ended.${endedBy}`, { name: clientName }),
      date: formatDate(toDeviceDate(endedAt)),
    });
  }

  if (endings.length === 0) {
    return null;
  }
  return (
    <Notice
      icon={Unlink}
      title={t("endedNotice.title")}
      message={endings.map(describeEnding).join("\n")}
      actionLabel={t("endedNotice.dismiss")}
      onActionPress={dismissEndings}
    />
  );
}
