import { useNavigation } from "@react-navigation/native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MutationSheet } from "#blocks/forms/MutationSheet";
import { Button } from "#components/buttons/Button";
import { useToast } from "#components/feedback/Toast";
import { listLaterInSeries } from "#domain/sessions/session";
import { useCancelSession } from "#hooks/sessions/useSessionWrites";
import { useUpcomingSessions } from "#hooks/sessions/useUpcomingSessions";

// The routes of the session editor and of the session room.
const SESSION_SCREEN_COUNT = 2;

function CancelButton({
  sessionId,
  laterSessionIds = [],
  label,
  doneMessage,
  ...sheetProps
}) {
  const navigation = useNavigation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useCancelSession(sessionId, {
    laterSessionIds,
    onSuccess: () => {
      showToast({ message: doneMessage });
      if (navigation.isFocused()) {
        navigation.pop(SESSION_SCREEN_COUNT);
      }
    },
  });

  return (
    <>
      <Button
        variant="dangerText"
        icon={CalendarX}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <MutationSheet
        isVisible={isConfirming}
        isDestructive
        mutation={mutation}
        onClose={() => setIsConfirming(false)}
        {...sheetProps}
      />
    </>
  );
}

/** Cancels `session` alone, or with the rest of its series. */
export function CancelSessionButtons({ session }) {
  const { t } = useTranslation("sessions");
  const laterSessions = listLaterInSeries(
    session,
    useUpcomingSessions(session.connectionId).data,
  );
  const sessionCount = laterSessions.length + 1;

  return (
    <>
      <CancelButton
        sessionId={session.id}
        label={t("cancel.action")}
        title={t("cancel.title")}
        message={t("cancel.message")}
        confirmLabel={t("cancel.confirm")}
        cancelLabel={t("cancel.keep")}
        doneMessage={t("cancel.done")}
      />
      {laterSessions.length > 0 && (
        <CancelButton
          sessionId={session.id}
          laterSessionIds={laterSessions.map(({ id }) => id)}
          label={t("cancelSeries.action")}
          title={t("cancelSeries.title", { sessionCount })}
          message={t("cancelSeries.message")}
          confirmLabel={t("cancelSeries.confirm")}
          cancelLabel={t("cancelSeries.keep")}
          doneMessage={t("cancelSeries.done")}
        />
      )}
    </>
  );
}
