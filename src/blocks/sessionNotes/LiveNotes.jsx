import CloudOff from "lucide-react-native/icons/cloud-off";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { LiveNoteList } from "#blocks/sessionNotes/LiveNoteList";
import { NotesSection } from "#blocks/sessionNotes/NotesSection";
import { Button } from "#components/buttons/Button";
import { Notice } from "#components/feedback/Notice";
import { LoadState } from "#components/states/LoadState";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import { useBlankNote } from "#hooks/sessionNotes/useBlankNote";
import { useCanSendNotes } from "#hooks/sessionNotes/useNotes";

/** The editable notes of a live session. */
export function LiveNotes({ sessionId, connection, headers, loadState }) {
  const { t } = useTranslation("sessionNotes");
  const { userId } = useCurrentUser();
  const canSend = useCanSendNotes();
  const { rows, addedNoteId, addNote } = useBlankNote(headers, {
    authorId: userId,
    isLoaded: loadState.status === "ready",
  });

  return (
    <NotesSection description={t("shared")}>
      {!canSend && (
        <Notice
          tone="danger"
          icon={CloudOff}
          title={t("disconnectedTitle")}
          message={t("disconnected")}
        />
      )}
      {loadState.status !== "ready" && (
        <LoadState
          isInline
          title={t("earlier")}
          status={loadState.status}
          onRetry={loadState.retry}
        />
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
        label={t("add")}
        onPress={addNote}
      />
    </NotesSection>
  );
}
