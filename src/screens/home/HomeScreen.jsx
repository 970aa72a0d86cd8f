import { useTranslation } from "react-i18next";

import { UnreadMessagesCard } from "#blocks/chat/UnreadMessagesCard";
import { WeekMoodCard } from "#blocks/insights/WeekMoodCard";
import { MoodPromptCard } from "#blocks/journal/MoodPromptCard";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { SuggestedArticleCard } from "#blocks/library/SuggestedArticleCard";
import { AppLockOfferCard } from "#blocks/lock/AppLockOfferCard";
import {
  LiveSessionCard,
  NextSessionCard,
} from "#blocks/sessions/NextSessionCard";
import { OrphanedDrafts } from "#blocks/sessions/OrphanedDrafts";
import { TodayTasksCard } from "#blocks/tasks/TodayTasksCard";
import { getDayPart, toDeviceDate, toDeviceTime } from "#domain/calendar";
import { useCurrentMinute } from "#hooks/app/useClock";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useProfile } from "#hooks/profile/useProfile";

export function HomeScreen() {
  const { t } = useTranslation("home");
  const { formatLongDate } = useFormatters();
  const [{ displayName }] = useProfile();
  const now = useCurrentMinute();
  const dayPart = getDayPart(toDeviceTime(now));

  return (
    <ScreenLayout
      title={t(`greetings.${dayPart}`, { name: displayName })}
      subtitle={formatLongDate(toDeviceDate(now))}
    >
      <LiveSessionCard />
      <MoodPromptCard />
      <TodayTasksCard />
      <NextSessionCard />
      <OrphanedDrafts />
      <UnreadMessagesCard />
      <AppLockOfferCard />
      <WeekMoodCard />
      <SuggestedArticleCard />
    </ScreenLayout>
  );
}
