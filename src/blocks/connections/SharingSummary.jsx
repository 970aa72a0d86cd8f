import BookOpen from "lucide-react-native/icons/book-open";
import ChartLine from "lucide-react-native/icons/chart-line";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import ListChecks from "lucide-react-native/icons/list-checks";
import Lock from "lucide-react-native/icons/lock";
import MessageCircle from "lucide-react-native/icons/message-circle";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";

import { StatementCard } from "#blocks/connections/StatementCard";

/** What connecting shares and keeps private. `counts` is null until known. */
export function SharingSummary({ counts, hasFailed }) {
  const { t } = useTranslation("connections");

  function describeSharedRegistrations() {
    if (counts) {
      return t("consent.shared.registrations", { count: counts.sharedCount });
    }
    return hasFailed
      ? t("consent.shared.uncounted")
      : t("consent.shared.counting");
  }

  return (
    <>
      <StatementCard
        title={t("consent.sharedTitle")}
        iconColor="accent"
        statements={[
          {
            icon: NotebookPen,
            text: describeSharedRegistrations(),
            isStrong: true,
          },
          { icon: ChartLine, text: t("consent.shared.insights") },
          { icon: ListChecks, text: t("consent.shared.tasks") },
          { icon: UserRound, text: t("consent.shared.identity") },
        ]}
      />
      <StatementCard
        title={t("consent.privateTitle")}
        statements={[
          {
            icon: Lock,
            text: t("consent.private.registrations", {
              count: counts?.privateCount ?? 0,
            }),
            isStrong: true,
          },
          { icon: BookOpen, text: t("consent.private.own") },
          { icon: LifeBuoy, text: t("consent.private.safetyPlan") },
          { icon: MessageCircle, text: t("consent.private.earlier") },
        ]}
      />
    </>
  );
}
