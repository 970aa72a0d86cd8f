import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { NotificationPermissionNotice } from "#blocks/reminders/NotificationPermissionNotice";
import { LastSessionNotes } from "#blocks/sessionNotes/LastSessionNotes";
import { AgendaCard } from "#blocks/sessionRoom/AgendaCard";
import { SessionHeader } from "#blocks/sessionRoom/SessionHeader";
import { SessionNotes } from "#blocks/sessionNotes/SessionNotes";
import { ShareNotesButton } from "#blocks/sessionNotes/ShareNotesButton";
import { VideoCallRow } from "#blocks/sessionRoom/VideoCallRow";

/**
 * The screen of a session, for both roles. `headerAction`, `canEditTopics`,
 * `footer` and `children`, which come last, apply until the session has ended.
 * `tools` follow the notes in every status.
 */
export function SessionRoom({
  session,
  connection,
  headerAction,
  canEditTopics = false,
  footer,
  tools,
  children,
}) {
  const { t } = useTranslation("sessionRoom");
  const { id, status, videoUrl } = session;
  const isOpen = status !== "ended";

  return (
    <ScreenLayout
      title={t("title")}
      isTitleCompact
      footer={
        isOpen ? (
          footer
        ) : (
          <ShareNotesButton session={session} connection={connection} />
        )
      }
    >
      <SessionHeader
        session={session}
        connection={connection}
        action={isOpen && headerAction}
      />
      {isOpen && <VideoCallRow url={videoUrl} />}
      <AgendaCard
        session={session}
        connection={connection}
        canEditTopics={isOpen && canEditTopics}
      />
      {status === "scheduled" ? (
        <NotificationPermissionNotice />
      ) : (
        <SessionNotes sessionId={id} connection={connection} isLive={isOpen} />
      )}
      {tools}
      {isOpen && children}
      {isOpen && <LastSessionNotes sessionId={id} connection={connection} />}
    </ScreenLayout>
  );
}
