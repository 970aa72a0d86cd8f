import { useNavigation } from "@react-navigation/native";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ListChecks from "lucide-react-native/icons/list-checks";
import Unlink from "lucide-react-native/icons/unlink";
import { useTranslation } from "react-i18next";

import { NoticeRow } from "#blocks/notices/NoticeRow";
import { TreatmentNotice } from "#blocks/notices/TreatmentNotice";
import { SuspensionNotice } from "#blocks/suspension/SuspensionNotice";
import { ROUTES } from "#constants/routes";
import { useConnection } from "#hooks/connections/useConnections";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useTaskSeries } from "#hooks/tasks/useTasks";

// It opens nothing, because a therapist can read nothing of a former client.
function ClientNotice({ notice, onDismiss }) {
  const { t } = useTranslation("notices");
  const { formatInstant } = useFormatters();
  const { data: connection } = useConnection(notice.connectionId);

  return (
    <NoticeRow
      icon={Unlink}
      title={t(`kinds.${notice.kind}`, {
        name: connection?.clientName ?? t("unnamedClient"),
      })}
      description={formatInstant(notice.createdAt)}
      onDismiss={onDismiss}
    />
  );
}

function SessionNotice({ notice, onDismiss }) {
  const { t } = useTranslation("notices");
  const navigation = useNavigation();
  const { formatInstant } = useFormatters();
  const { kind, sessionId, scheduledAt } = notice;

  return (
    <NoticeRow
      icon={CalendarClock}
      title={t(`kinds.${kind}`)}
      description={formatInstant(scheduledAt)}
      onPress={() => navigation.navigate(ROUTES.SESSION_ROOM, { sessionId })}
      onDismiss={onDismiss}
    />
  );
}

function SeriesNotice({ notice, onDismiss }) {
  const { t } = useTranslation("notices");
  const navigation = useNavigation();
  const { formatInstant } = useFormatters();
  const { kind, connectionId, scheduledAt } = notice;

  return (
    <NoticeRow
      icon={CalendarClock}
      title={t(`kinds.${kind}`)}
      description={t("firstSession", { time: formatInstant(scheduledAt) })}
      onPress={() =>
        navigation.navigate(ROUTES.CONNECTION_SESSIONS, { connectionId })
      }
      onDismiss={onDismiss}
    />
  );
}

function TaskNotice({ notice, onDismiss }) {
  const { t } = useTranslation("notices");
  const navigation = useNavigation();
  const { kind, taskId } = notice;
  const { data: series } = useTaskSeries(taskId);

  return (
    <NoticeRow
      icon={ListChecks}
      title={t(`kinds.${kind}`)}
      description={series?.task.title}
      onPress={() => navigation.navigate(ROUTES.TASK, { taskId })}
      onDismiss={onDismiss}
    />
  );
}

/** The component for each subject type in NOTICE_KINDS. */
export const NOTICE_COMPONENTS = {
  client: ClientNotice,
  series: SeriesNotice,
  session: SessionNotice,
  suspension: SuspensionNotice,
  task: TaskNotice,
  treatment: TreatmentNotice,
};
