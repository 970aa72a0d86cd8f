import { useNavigation } from "@react-navigation/native";
import { pick } from "es-toolkit";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Link from "lucide-react-native/icons/link";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MutationSheet } from "#blocks/forms/MutationSheet";
import { VideoUrlSheet } from "#blocks/sessionRoom/VideoUrlSheet";
import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { ROUTES } from "#constants/routes";
import { canMarkAsMissed } from "#domain/sessions/session";
import { useCurrentMinute } from "#hooks/app/useClock";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useMarkSessionMissed } from "#hooks/sessions/useSessionWrites";
import { useUpcomingSessions } from "#hooks/sessions/useUpcomingSessions";

/** Opens the editor on the weekly slot after the last session that is booked. */
function BookNextRow({ session }) {
  const { t } = useTranslation("sessionRoom");
  const navigation = useNavigation();
  const { formatInstant } = useFormatters();
  const now = useCurrentMinute();
  const { connectionId } = session;
  const laterSessions = useUpcomingSessions(connectionId).data.filter(
    ({ scheduledAt }) => scheduledAt > session.scheduledAt && scheduledAt > now,
  );
  const [nextSession] = laterSessions;
  const previousSession = pick(laterSessions.at(-1) ?? session, [
    "scheduledAt",
    "durationMinutes",
  ]);

  return (
    <ListRow
      icon={CalendarPlus}
      label={t("actions.bookNext")}
      description={
        nextSession &&
        t("actions.booked", { time: formatInstant(nextSession.scheduledAt) })
      }
      onPress={() =>
        navigation.navigate(ROUTES.SESSION_EDITOR, {
          connectionId,
          previousSession,
        })
      }
    />
  );
}

/** What a therapist can do from a session's room, besides Start and End. */
export function SessionActions({ session }) {
  const { t } = useTranslation("sessionRoom");
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const missedMutation = useMarkSessionMissed(session.id);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const { connectionId, status, videoUrl } = session;

  return (
    <>
      <ListGroup>
        <ListRow
          icon={ListChecks}
          label={t("actions.assign")}
          onPress={() =>
            navigation.navigate(ROUTES.ASSIGN_TASK, { connectionId })
          }
        />
        <BookNextRow session={session} />
        {status === "live" && (
          <ListRow
            icon={Link}
            label={videoUrl ? t("video.change") : t("video.add")}
            onPress={() => setSheetName("videoUrl")}
          />
        )}
        {canMarkAsMissed(session, now) && (
          <ListRow
            icon={CalendarX}
            label={t("missed.action")}
            onPress={() => setSheetName("missed")}
          />
        )}
      </ListGroup>
      {sheetName === "videoUrl" && (
        <VideoUrlSheet session={session} onClose={closeSheet} />
      )}
      <MutationSheet
        isVisible={sheetName === "missed"}
        mutation={missedMutation}
        title={t("missed.title")}
        message={t("missed.message")}
        confirmLabel={t("missed.confirm")}
        onClose={closeSheet}
      />
    </>
  );
}
