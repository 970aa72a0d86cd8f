import { useNavigation } from "@react-navigation/native";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useTranslation } from "react-i18next";

import { PrivateNotes } from "#blocks/privateNotes/PrivateNotes";
import {
  OwnProgressSummary,
  SharedProgressSummary,
} from "#blocks/progress/ProgressSummary";
import { NotesSection } from "#blocks/sessionNotes/NotesSection";
import { CancelledSession } from "#blocks/sessionRoom/CancelledSession";
import { ClientSummary } from "#blocks/sessionRoom/ClientSummary";
import { EndSessionButton } from "#blocks/sessionRoom/EndSessionButton";
import { OwnSummary } from "#blocks/sessionRoom/OwnSummary";
import { SessionActions } from "#blocks/sessionRoom/SessionActions";
import { SessionRoom } from "#blocks/sessionRoom/SessionRoom";
import { StartSessionButton } from "#blocks/sessionRoom/StartSessionButton";
import { UnavailableSession } from "#blocks/sessionRoom/UnavailableSession";
import { LinkButton } from "#components/buttons/LinkButton";
import { Notice } from "#components/feedback/Notice";
import { ROUTES } from "#constants/routes";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import { useSession } from "#hooks/sessions/useSession";

function ClientRoom({ session, connection }) {
  const { t } = useTranslation("sessionRoom");

  return (
    <SessionRoom session={session} connection={connection} canEditTopics>
      {session.status === "scheduled" && (
        <Notice icon={NotebookPen} message={t("waiting")} />
      )}
      <OwnSummary connection={connection} />
      <OwnProgressSummary />
    </SessionRoom>
  );
}

function TherapistTools({ session }) {
  const { t } = useTranslation("sessionRoom");
  const { id: sessionId, connectionId, clientId } = session;

  return (
    <>
      <SessionActions session={session} />
      <NotesSection
        title={t("privateNotes:title")}
        description={t("privateNotes:description")}
      >
        <PrivateNotes subject={{ connectionId, clientId, sessionId }} />
      </NotesSection>
    </>
  );
}

function TherapistRoom({ session, connection }) {
  const { t } = useTranslation("sessionRoom");
  const navigation = useNavigation();
  const isScheduled = session.status === "scheduled";
  const openEditor = () =>
    navigation.navigate(ROUTES.SESSION_EDITOR, { sessionId: session.id });

  return (
    <SessionRoom
      session={session}
      connection={connection}
      headerAction={
        isScheduled ? (
          <LinkButton label={t("edit")} onPress={openEditor} />
        ) : (
          <EndSessionButton sessionId={session.id} />
        )
      }
      tools={<TherapistTools session={session} />}
      footer={isScheduled && <StartSessionButton session={session} />}
    >
      <ClientSummary connection={connection} />
      <SharedProgressSummary connection={connection} />
    </SessionRoom>
  );
}

export function SessionRoomScreen({ route }) {
  const { sessionId } = route.params;
  const { role } = useCurrentUser();
  const { data: session, connection, ...loadState } = useSession(sessionId);
  const Room = role === "client" ? ClientRoom : TherapistRoom;

  if (!session) {
    return <UnavailableSession sessionId={sessionId} {...loadState} />;
  }
  if (session.cancelledAt) {
    return (
      <CancelledSession session={session} connection={connection}>
        {role === "therapist" && <TherapistTools session={session} />}
      </CancelledSession>
    );
  }
  return <Room key={sessionId} session={session} connection={connection} />;
}
