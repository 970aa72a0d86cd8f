import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { useAnnouncement } from "#components/feedback/useAnnouncement";
import { toInstant } from "#domain/common/calendar";
import { getSessionStart } from "#domain/sessions/session";
import { useCurrentMinute } from "#hooks/app/useClock";
import { useConnection } from "#hooks/connections/useConnections";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useOverlaps } from "#hooks/sessions/useOverlaps";

function Warning({ message }) {
  useAnnouncement(message);
  return <Notice tone="accent" icon={TriangleAlert} message={message} />;
}

/** Warns about the form's `values`, which can still be saved. */
export function ScheduleWarnings({ values }) {
  const { t } = useTranslation("sessions");
  const { formatInstant } = useFormatters();
  const isPast = toInstant(values.date, values.time) < useCurrentMinute();
  const overlaps = useOverlaps(values);
  const { data: connection } = useConnection(overlaps[0]?.connectionId);

  return (
    <>
      {isPast && <Warning message={t("warnings.past")} />}
      {connection && (
        <Warning
          message={t("warnings.overlap", {
            count: overlaps.length,
            name: connection.clientName,
            time: formatInstant(getSessionStart(overlaps[0])),
          })}
        />
      )}
    </>
  );
}
