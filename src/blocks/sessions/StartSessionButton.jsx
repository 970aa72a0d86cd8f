import Play from "lucide-react-native/icons/play";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { MutationSheet } from "#blocks/forms/MutationSheet";
import { Button } from "#components/buttons/Button";
import { isEarlyStart } from "#domain/session";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useStartSession } from "#hooks/sessions/useSessionWrites";

/** A start cannot be undone, so it asks first long before the scheduled time. */
export function StartSessionButton({ session }) {
  const { t } = useTranslation("sessions");
  const { formatInstant } = useFormatters();
  const mutation = useStartSession(session.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function handlePress() {
    if (isEarlyStart(session, new Date().toISOString())) {
      setIsConfirming(true);
    } else {
      mutation.mutate();
    }
  }

  return (
    <>
      {!isConfirming && <ErrorNotice error={mutation.error} />}
      <Button
        icon={Play}
        label={t("start.action")}
        isBusy={mutation.isPending}
        onPress={handlePress}
      />
      <MutationSheet
        isVisible={isConfirming}
        mutation={mutation}
        title={t("start.earlyTitle")}
        message={t("start.earlyMessage", {
          time: formatInstant(session.scheduledAt),
        })}
        confirmLabel={t("start.confirm")}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
