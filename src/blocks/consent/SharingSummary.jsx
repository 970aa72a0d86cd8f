import BookOpen from "lucide-react-native/icons/book-open";
import ChartLine from "lucide-react-native/icons/chart-line";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Compass from "lucide-react-native/icons/compass";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import ListChecks from "lucide-react-native/icons/list-checks";
import Lock from "lucide-react-native/icons/lock";
import MessageCircle from "lucide-react-native/icons/message-circle";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";

import { StatementCard } from "#blocks/consent/StatementCard";

/** What connecting shares and keeps private. `counts` is null until known. */
export function SharingSummary({ counts, hasFailed }) {
  const { t } = useTranslation("consent");

  function describeSharedRegistrations() {
    if (counts) {
      return t("shared.registrations", { count: counts.sharedCount });
    }
    return hasFailed ? t("shared.uncounted") : t("shared.counting");
  }

  return (
    <>
      <StatementCard
        title={t("sharedTitle")}
        iconColor="accent"
        statements={[
          {
            icon: NotebookPen,
            text: describeSharedRegistrations(),
            isStrong: true,
          },
          { icon: ChartLine, text: t("shared.insights") },
          {
            icon: ClipboardList,
            text: t("shared.responses", {
              count: counts?.sharedResponseCount ?? 0,
            }),
          },
          {
            icon: Compass,
            text: t("shared.goals", { count: counts?.sharedGoalCount ?? 0 }),
          },
          { icon: ListChecks, text: t("shared.tasks") },
          { icon: UserRound, text: t("shared.identity") },
        ]}
      />
      <StatementCard
        title={t("privateTitle")}
        statements={[
          {
            icon: Lock,
            text: t("private.registrations", {
              count: counts?.privateCount ?? 0,
            }),
            isStrong: true,
          },
          { icon: BookOpen, text: t("private.own") },
          { icon: LifeBuoy, text: t("private.safetyPlan") },
          { icon: MessageCircle, text: t("private.earlier") },
        ]}
      />
    </>
  );
}
