import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { SwitchRow } from "#components/inputs/SwitchRow";
import { ListGroup } from "#components/lists/ListGroup";
import { isSharedRegistration } from "#domain/journal/registration";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useEntryTopic } from "#hooks/sessionRoom/useTopics";
import { useHomeSession } from "#hooks/sessions/useHomeSession";

function SessionSwitch({ session, registrationId }) {
  const { t } = useTranslation("sessionRoom");
  const { formatInstant } = useFormatters();
  const { isOnAgenda, mutation } = useEntryTopic({
    sessionId: session.id,
    registrationId,
  });

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={CalendarClock}
          label={t("topics.discuss")}
          description={formatInstant(session.scheduledAt)}
          value={isOnAgenda}
          isDisabled={mutation.isPending}
          onChange={() => mutation.mutate()}
        />
      </ListGroup>
      <ErrorNotice error={mutation.error} />
    </>
  );
}

/** Puts a saved, shared `registration` on the next session's agenda, if one is booked. */
export function AgendaSwitch({ registration }) {
  const { session } = useHomeSession();

  if (!session || !isSharedRegistration(registration)) {
    return null;
  }
  return <SessionSwitch session={session} registrationId={registration.id} />;
}
