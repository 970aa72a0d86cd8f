import { useNavigation } from "@react-navigation/native";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useTranslation } from "react-i18next";

import { ClientSummary } from "#blocks/sessions/ClientSummary";
import { EndSessionButton } from "#blocks/sessions/EndSessionButton";
import { OwnSummary } from "#blocks/sessions/OwnSummary";
import { SessionRoom } from "#blocks/sessions/SessionRoom";
import { StartSessionButton } from "#blocks/sessions/StartSessionButton";
import { UnavailableSession } from "#blocks/sessions/UnavailableSession";
import { LinkButton } from "#components/buttons/LinkButton";
import { Notice } from "#components/feedback/Notice";
import { ROUTES } from "#constants/routes";
import { useUserServices } from "#hooks/app/useUserServices";
import { useSession } from "#hooks/sessions/useSession";

function ClientRoom({ session, connection }) {
  const { t } = useTranslation("sessions");

  return (
    <SessionRoom session={session} connection={connection} canEditTopics>
      {session.status === "scheduled" && (
        <Notice icon={NotebookPen} message={t("room.waiting")} />
      )}
      <OwnSummary connection={connection} />
    </SessionRoom>
  );
}

function TherapistRoom({ session, connection }) {
  const { t } = useTranslation("sessions");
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
          <LinkButton label={t("room.edit")} onPress={openEditor} />
        ) : (
          <EndSessionButton sessionId={session.id} />
        )
      }
      footer={isScheduled && <StartSessionButton session={session} />}
    >
      <ClientSummary connection={connection} />
    </SessionRoom>
  );
}

export function SessionRoomScreen({ route }) {
  const { sessionId } = route.params;
  const { role } = useUserServices();
  const { session, connection, ...loadState } = useSession(sessionId);
  const Room = role === "client" ? ClientRoom : TherapistRoom;

  if (!session) {
    return <UnavailableSession sessionId={sessionId} {...loadState} />;
  }
  return <Room key={sessionId} session={session} connection={connection} />;
}
