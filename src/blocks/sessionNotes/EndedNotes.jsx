import { useTranslation } from "react-i18next";

import { ReadOnlyNote } from "#blocks/sessionNotes/NoteCard";
import { NotesSection } from "#blocks/sessionNotes/NotesSection";
import { OrphanedDrafts } from "#blocks/sessionNotes/OrphanedDrafts";
import { Notice } from "#components/feedback/Notice";
import { LoadState } from "#components/states/LoadState";
import { hasText } from "#domain/sessionNotes/sessionNotes";
import { useNotes } from "#hooks/sessionNotes/useNotes";

/** A session's non-blank notes, read-only. */
export function WrittenNotes({ sessionId, connection }) {
  const { t } = useTranslation("sessionNotes");
  const { data: notes, status, retry } = useNotes(sessionId);
  const writtenNotes = notes.filter(hasText);

  return (
    <>
      <LoadState isInline status={status} onRetry={retry}>
        {writtenNotes.length === 0 && <Notice message={t("empty")} />}
      </LoadState>
      {writtenNotes.map((note) => (
        <ReadOnlyNote key={note.id} connection={connection} note={note} />
      ))}
    </>
  );
}

export function EndedNotes({ sessionId, connection }) {
  const { t } = useTranslation("sessionNotes");

  return (
    <NotesSection description={t("locked")}>
      <OrphanedDrafts sessionId={sessionId} />
      <WrittenNotes sessionId={sessionId} connection={connection} />
    </NotesSection>
  );
}
