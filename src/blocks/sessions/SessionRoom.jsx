import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { NotificationPermissionNotice } from "#blocks/reminders/NotificationPermissionNotice";
import { AgendaCard } from "#blocks/sessions/AgendaCard";
import { SessionHeader } from "#blocks/sessions/SessionHeader";
import { SessionNotes } from "#blocks/sessions/SessionNotes";
import { ShareNotesButton } from "#blocks/sessions/ShareNotesButton";
import { VideoCallRow } from "#blocks/sessions/VideoCallRow";

/**
 * The screen of a session, for both roles. `headerAction`, `canEditTopics`,
 * `footer` and `children`, which come last, apply until the session has ended.
 */
export function SessionRoom({
  session,
  connection,
  headerAction,
  canEditTopics = false,
  footer,
  children,
}) {
  const { t } = useTranslation("sessions");
  const { id, status, videoUrl } = session;
  const isOpen = status !== "ended";

  return (
    <ScreenLayout
      title={t("room.title")}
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
      {isOpen && children}
    </ScreenLayout>
  );
}
