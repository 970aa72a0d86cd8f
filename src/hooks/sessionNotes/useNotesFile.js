import { useTranslation } from "react-i18next";

import { toDeviceDate, toDeviceTime } from "#domain/common/calendar";
import { getAuthor, getSessionStart } from "#domain/sessions/session";
import { renderNotesFile } from "#domain/sessionNotes/sessionNotes";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useNotes } from "#hooks/sessionNotes/useNotes";
import { useTopics } from "#hooks/sessionRoom/useTopics";

/** Returns an ended session as `{ fileName, textParts }`, once it has loaded. */
export function useNotesFile({ session, connection }) {
  const { t } = useTranslation("sessionNotes");
  const { formatPattern, formatTime } = useFormatters();
  const { data: notes, status: notesStatus } = useNotes(session.id);
  const { data: topics, status: topicsStatus } = useTopics(session.id);

  if (notesStatus !== "ready" || topicsStatus !== "ready") {
    return null;
  }

  function formatAuthor(authorId) {
    const { name, role } = getAuthor(connection, authorId);
    return `${name} (${t(`roles.${role}`)})`;
  }

  const date = toDeviceDate(getSessionStart(session));
  const time = toDeviceTime(getSessionStart(session));
  const headerLines = [
    `${formatPattern(date, "D MMMM YYYY")}, ${formatTime(time)}`,
    formatAuthor(connection.clientId),
    `${formatAuthor(connection.therapistId)}, ${connection.institutionName}`,
  ];
  const fileText = renderNotesFile([
    { heading: t("file.title"), text: headerLines.join("\n") },
    { heading: t("sessionRoom:agenda.title"), text: session.agenda },
    {
      heading: t("sessionRoom:topics.title", { name: connection.clientName }),
      text: topics
        .map(({ text }) => `- ${text || t("sessionRoom:topics.entry")}`)
        .join("\n"),
    },
    ...notes.map(({ authorId, text }) => ({
      heading: formatAuthor(authorId),
      text,
    })),
  ]);

  return { fileName: t("file.name", { date }), textParts: [fileText] };
}
