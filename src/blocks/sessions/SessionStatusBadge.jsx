import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";

import { Badge } from "#components/labels/Badge";

const BADGE_PROPS_BY_STATUS = {
  live: { tone: "success", icon: Radio },
  scheduled: { tone: "primary", icon: CalendarClock },
  overdue: { tone: "neutral", icon: Clock },
  leftLive: { tone: "neutral", icon: Clock },
  missed: { tone: "neutral", icon: CalendarX },
  cancelled: { tone: "neutral", icon: CalendarX },
  ended: { tone: "neutral", icon: Check },
};

/** `status` comes from getDisplayStatus. */
export function SessionStatusBadge({ status }) {
  const { t } = useTranslation("sessions");
  return (
    <Badge label={t(`statuses.${status}`)} {...BADGE_PROPS_BY_STATUS[status]} />
  );
}
