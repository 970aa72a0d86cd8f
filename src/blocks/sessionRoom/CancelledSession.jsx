import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { EndedNotes } from "#blocks/sessionNotes/EndedNotes";
import { OrphanedDrafts } from "#blocks/sessionNotes/OrphanedDrafts";
import { AgendaCard } from "#blocks/sessionRoom/AgendaCard";
import { SessionHeader } from "#blocks/sessionRoom/SessionHeader";
import { Notice } from "#components/feedback/Notice";

/** The read-only screen of a cancelled or missed session, for both roles. */
export function CancelledSession({ session, connection, children }) {
  const { t } = useTranslation("sessionRoom");

  return (
    <ScreenLayout title={t("title")} isTitleCompact>
      <SessionHeader session={session} connection={connection} />
      {connection.status === "active" && <Notice message={t("topics.moved")} />}
      {session.startedAt ? (
        <EndedNotes sessionId={session.id} connection={connection} />
      ) : (
        <OrphanedDrafts sessionId={session.id} />
      )}
      <AgendaCard session={session} connection={connection} />
      {children}
    </ScreenLayout>
  );
}
