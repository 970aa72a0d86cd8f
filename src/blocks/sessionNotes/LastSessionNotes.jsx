import { useTranslation } from "react-i18next";

import { WrittenNotes } from "#blocks/sessionNotes/EndedNotes";
import { NotesSection } from "#blocks/sessionNotes/NotesSection";
import { getSessionStart } from "#domain/sessions/session";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useLastSession } from "#hooks/sessions/useLastSession";

/** The shared notes of the session before `sessionId`, if there was one. */
export function LastSessionNotes({ sessionId, connection }) {
  const { t } = useTranslation("sessionNotes");
  const { formatInstant } = useFormatters();
  const { data: lastSession } = useLastSession(connection.id);

  if (!lastSession || lastSession.id === sessionId) {
    return null;
  }
  return (
    <NotesSection
      title={t("lastTitle")}
      description={formatInstant(getSessionStart(lastSession))}
    >
      <WrittenNotes sessionId={lastSession.id} connection={connection} />
    </NotesSection>
  );
}
