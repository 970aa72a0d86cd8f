import { useTranslation } from "react-i18next";

import { PrivateNoteCard } from "#blocks/privateNotes/PrivateNoteCard";
import { PrivateNoteForm } from "#blocks/privateNotes/PrivateNoteForm";
import { Button } from "#components/buttons/Button";
import { LoadState } from "#components/states/LoadState";
import {
  useOtherPrivateDrafts,
  usePrivateDraft,
} from "#hooks/privateNotes/usePrivateDrafts";
import { usePrivateNotes } from "#hooks/privateNotes/usePrivateNotes";

function DraftForm({ label, subject }) {
  const draft = usePrivateDraft(subject);
  return <PrivateNoteForm label={label} draft={draft} />;
}

/**
 * A therapist's notes on `subject`, a `{ connectionId, clientId, sessionId }`.
 * If `sessionId` is null, it includes those on all of the client's sessions.
 */
export function PrivateNotes({ subject }) {
  const { t } = useTranslation("privateNotes");
  const {
    data: notes,
    status,
    retry,
    hasMore,
    loadMore,
  } = usePrivateNotes(subject);
  const otherDrafts = useOtherPrivateDrafts(subject, notes);

  return (
    <>
      <DraftForm label={t("new")} subject={subject} />
      {otherDrafts.map((draft) => (
        <DraftForm
          key={draft.key}
          label={t("unsaved")}
          subject={draft.subject}
        />
      ))}
      <LoadState isInline title={t("saved")} status={status} onRetry={retry}>
        {notes.map((note) => (
          <PrivateNoteCard key={note.id} note={note} />
        ))}
        {hasMore && (
          <Button variant="text" label={t("showOlder")} onPress={loadMore} />
        )}
      </LoadState>
    </>
  );
}
