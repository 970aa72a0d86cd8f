import { useTranslation } from "react-i18next";

import { CardLoadState } from "#blocks/sessions/CardLoadState";
import { ReadOnlyNote } from "#blocks/sessions/NoteCard";
import { NotesSection } from "#blocks/sessions/NotesSection";
import { OrphanedDrafts } from "#blocks/sessions/OrphanedDrafts";
import { Notice } from "#components/feedback/Notice";
import { hasText } from "#domain/sessionNotes";
import { useNotes } from "#hooks/sessions/useNotes";

export function EndedNotes({ sessionId, connection, loadState }) {
  const { t } = useTranslation("sessions");
  const { notes } = useNotes(sessionId);
  const writtenNotes = notes.filter(hasText);
  const isReady = loadState.status === "ready";

  return (
    <NotesSection description={t("notes.locked")}>
      <OrphanedDrafts sessionId={sessionId} />
      {!isReady && <CardLoadState {...loadState} />}
      {isReady && writtenNotes.length === 0 && (
        <Notice message={t("notes.empty")} />
      )}
      {writtenNotes.map((note) => (
        <ReadOnlyNote key={note.id} connection={connection} note={note} />
      ))}
    </NotesSection>
  );
}
