import CloudOff from "lucide-react-native/icons/cloud-off";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CardLoadState } from "#blocks/sessions/CardLoadState";
import { LiveNoteList } from "#blocks/sessions/LiveNoteList";
import { NotesSection } from "#blocks/sessions/NotesSection";
import { Button } from "#components/buttons/Button";
import { Notice } from "#components/feedback/Notice";
import { createId } from "#domain/ids";
import { useUserServices } from "#hooks/app/useUserServices";
import { useCanSendNotes } from "#hooks/sessions/useNotes";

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
    rows: isShown ? [...headers, { id: blankNote.id, authorId }] : headers,
    addedNoteId: blankNote.isRequested ? blankNote.id : null,
    addNote: () =>
      setBlankNote({ id: createId(), authorId, isRequested: true }),
  };
}

/** The page that both members type in. */
export function LiveNotes({ sessionId, connection, headers, loadState }) {
  const { t } = useTranslation("sessions");
  const { userId } = useUserServices();
  const canSend = useCanSendNotes();
  const { rows, addedNoteId, addNote } = useBlankNote(headers, userId);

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
      <LiveNoteList
        sessionId={sessionId}
        connection={connection}
        rows={rows}
        addedNoteId={addedNoteId}
      />
      <Button
        variant="secondary"
        icon={Plus}
        label={t("notes.add")}
        onPress={addNote}
      />
    </NotesSection>
  );
}
