import Play from "lucide-react-native/icons/play";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { MutationSheet } from "#blocks/forms/MutationSheet";
import { Button } from "#components/buttons/Button";
import { isEarlyStart } from "#domain/sessions/session";
import { useClock } from "#hooks/app/useClock";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useStartSession } from "#hooks/sessions/useSessionWrites";
import { useUpcomingSessions } from "#hooks/sessions/useUpcomingSessions";

/**
 * Starting is irreversible, so it needs a confirmation if it is early or ends
 * another session.
 */
export function StartSessionButton({ session }) {
  const { t } = useTranslation("sessionRoom");
  const { formatInstant } = useFormatters();
  const clock = useClock();
  const liveSession = useUpcomingSessions(session.connectionId).data.find(
    ({ status }) => status === "live",
  );
  const mutation = useStartSession(session.id, liveSession);
  const [confirmation, setConfirmation] = useState(null);

  function handlePress() {
    const time = formatInstant(session.scheduledAt);
    if (liveSession) {
      setConfirmation({
        title: t("start.liveTitle"),
        message: t("start.liveMessage", {
          liveTime: formatInstant(liveSession.startedAt),
          time,
        }),
        confirmLabel: t("start.liveConfirm"),
      });
    } else if (isEarlyStart(session, clock.getInstant())) {
      setConfirmation({
        title: t("start.earlyTitle"),
        message: t("start.earlyMessage", { time }),
        confirmLabel: t("start.confirm"),
      });
    } else {
      mutation.mutate();
    }
  }

  return (
    <>
      {!confirmation && <ErrorNotice error={mutation.error} />}
      <Button
        icon={Play}
        label={t("start.action")}
        isBusy={mutation.isPending}
        onPress={handlePress}
      />
      {confirmation && (
        <MutationSheet
          isVisible
          mutation={mutation}
          onClose={() => setConfirmation(null)}
          {...confirmation}
        />
      )}
    </>
  );
}
