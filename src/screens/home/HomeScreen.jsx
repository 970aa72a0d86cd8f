import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";

import { UnreadMessagesCard } from "#blocks/chat/UnreadMessagesCard";
import { RelaxationLinks } from "#blocks/relaxation/RelaxationLinks";
import { GreetingCard } from "#blocks/home/GreetingCard";
import { HomeOffer } from "#blocks/home/HomeOffer";
import { TodayRegistrations } from "#blocks/home/TodayRegistrations";
import { WeekMoodCard } from "#blocks/insights/WeekMoodCard";
import { DraftNotice } from "#blocks/journal/DraftNotice";
import { JournalErrorNotice } from "#blocks/journal/JournalErrorNotice";
import { PendingUnshareNotice } from "#blocks/journal/PendingUnshareNotice";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { SuggestedArticleCard } from "#blocks/library/SuggestedArticleCard";
import { NoticeList } from "#blocks/notices/NoticeList";
import { ProgressLink } from "#blocks/progress/ProgressLink";
import { OrphanedDrafts } from "#blocks/sessionNotes/OrphanedDrafts";
import {
  LiveSessionCard,
  NextSessionCard,
} from "#blocks/sessions/NextSessionCard";
import { TodayTasksCard } from "#blocks/tasks/TodayTasksCard";

export function HomeScreen() {
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <ScreenLayout scrollRef={scrollRef}>
      <NoticeList />
      <LiveSessionCard />
      <GreetingCard />
      <UnreadMessagesCard />
      <NextSessionCard />
      <JournalErrorNotice />
      <PendingUnshareNotice />
      <DraftNotice />
      <OrphanedDrafts />
      <TodayRegistrations />
      <TodayTasksCard />
      <WeekMoodCard />
      <ProgressLink />
      <HomeOffer />
      <RelaxationLinks />
      <SuggestedArticleCard />
    </ScreenLayout>
  );
}
