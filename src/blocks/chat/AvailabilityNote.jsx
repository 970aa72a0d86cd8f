import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { useAvailabilityNote } from "#hooks/chat/useAvailabilityNote";

/** Shows a client when their therapist answers. Empty without a note. */
export function AvailabilityNote({ therapistId }) {
  const { t } = useTranslation("chat");
  const availabilityNote = useAvailabilityNote(therapistId);

  if (!availabilityNote) {
    return null;
  }
  return (
    <Notice
      tone="accent"
      icon={CalendarClock}
      title={t("availability.title")}
      message={availabilityNote}
    />
  );
}
