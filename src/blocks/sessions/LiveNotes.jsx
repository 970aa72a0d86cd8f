import CloudOff from "lucide-react-native/icons/cloud-off";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CardLoadState } from "#blocks/sessions/CardLoadState";
import { NoteCard, ReadOnlyNote } from "#blocks/sessions/NoteCard";
import { NoteInput } from "#blocks/sessions/NoteInput";
import { NotesSection } from "#blocks/sessions/NotesSection";
import { Button } from "#components/buttons/Button";
import { Notice } from "#components/feedback/Notice";
import { createId } from "#domain/ids";
import { hasText } from "#domain/sessionNotes";
import { useUserServices } from "#hooks/app/useUserServices";
import { useCanSendNotes, useNote } from "#hooks/sessions/useNotes";

function OtherMemberNote({ sessionId, noteId, connection }) {
  const note = useNote({ sessionId, noteId });
  return (
    note &&
    hasText(note) && <ReadOnlyNote connection={connection} note={note} />
  );
}

/**
 * Appends a blank note to `headers` after `addNote`, and for a user who has no
 * note. It is stored only once it has text.
 */
function useBlankNote(headers, authorId) {
  const [blankNote, setBlankNote] = useState(() => ({
    id: createId(),
    authorId,
    isRequested: false,
  }));
  const isStored = headers.some(({ id }) => id === blankNote.id);
  const hasOwnNote = headers.some((header) => header.authorId === authorId);
  const isShown = !isStored && (blankNote.isRequested || !hasOwnNote);

  return {
    rows: isShown ? [...headers, blankNote] : headers,
    addNote: () =>
      setBlankNote({ id: createId(), authorId, isRequested: true }),
  };
}

/** The page that both members type in. Each row observes its own text. */
export function LiveNotes({ sessionId, connection, headers, loadState }) {
  const { t } = useTranslation("sessions");
  const { userId } = useUserServices();
  const canSend = useCanSendNotes();
  const { rows, addNote } = useBlankNote(headers, userId);
  const ownRows = rows.filter(({ authorId }) => authorId === userId);

  function renderRow(row) {
    const noteProps = { sessionId, noteId: row.id };
    if (row.authorId !== userId) {
      return (
        <OtherMemberNote key={row.id} connection={connection} {...noteProps} />
      );
    }
    return (
      <NoteCard key={row.id} connection={connection} authorId={userId}>
        <NoteInput
          number={ownRows.indexOf(row) + 1}
          autoFocus={row.isRequested}
          {...noteProps}
        />
      </NoteCard>
    );
  }

  return (
    <NotesSection description={t("notes.shared")}>
      {!canSend && (
        <Notice
          tone="danger"
          icon={CloudOff}
          title={t("notes.disconnectedTitle")}
          message={t("notes.disconnected")}
        />
      )}
      {loadState.status !== "ready" && (
        <CardLoadState title={t("notes.earlier")} {...loadState} />
      )}
      {rows.map(renderRow)}
      <Button
        variant="secondary"
        icon={Plus}
        label={t("notes.add")}
        onPress={addNote}
      />
    </NotesSection>
  );
}
