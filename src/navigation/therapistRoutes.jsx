import BookOpen from "lucide-react-native/icons/book-open";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import MessageCircle from "lucide-react-native/icons/message-circle";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import UsersRound from "lucide-react-native/icons/users-round";

import { ROUTES } from "#constants/routes";
import { useReferenceDraftCleanup } from "#hooks/chat/useReferenceDraft";
import { useEndedConnectionCleanup } from "#hooks/connections/useEndedConnectionCleanup";
import { usePrivateDraftCleanup } from "#hooks/privateNotes/usePrivateDrafts";
import { SHARED_SCREENS } from "#navigation/sharedRoutes";
import { TabNavigator } from "#navigation/TabNavigator";
import { ConversationsScreen } from "#screens/chat/ConversationsScreen";
import { ClientDetailScreen } from "#screens/clientDetail/ClientDetailScreen";
import { ClientsScreen } from "#screens/caseload/ClientsScreen";
import { EndTreatmentScreen } from "#screens/discharge/EndTreatmentScreen";
import { BreathingScreen } from "#screens/relaxation/BreathingScreen";
import { GroundingScreen } from "#screens/relaxation/GroundingScreen";
import { InviteScreen } from "#screens/invites/InviteScreen";
import { ArticleScreen } from "#screens/library/ArticleScreen";
import { LibraryScreen } from "#screens/library/LibraryScreen";
import { FormerClientsScreen } from "#screens/privateNotes/FormerClientsScreen";
import { PrivateNotesScreen } from "#screens/privateNotes/PrivateNotesScreen";
import { SessionEditorScreen } from "#screens/sessions/SessionEditorScreen";
import { SessionsScreen } from "#screens/sessions/SessionsScreen";
import { AssignTaskScreen } from "#screens/tasks/AssignTaskScreen";

export const THERAPIST_TABS = [
  { name: ROUTES.CLIENTS, component: ClientsScreen, icon: UsersRound },
  {
    name: ROUTES.CONVERSATIONS,
    component: ConversationsScreen,
    icon: MessageCircle,
    hasUnreadBadge: true,
  },
  { name: ROUTES.SESSIONS, component: SessionsScreen, icon: CalendarDays },
  { name: ROUTES.LIBRARY, component: LibraryScreen, icon: BookOpen },
  { name: ROUTES.INVITE, component: InviteScreen, icon: UserRoundPlus },
];

function TherapistTabs() {
  useEndedConnectionCleanup();
  usePrivateDraftCleanup();
  useReferenceDraftCleanup();
  return <TabNavigator tabs={THERAPIST_TABS} />;
}

export const THERAPIST_SCREENS = {
  [ROUTES.MAIN]: TherapistTabs,
  [ROUTES.CLIENT_DETAIL]: ClientDetailScreen,
  [ROUTES.END_TREATMENT]: EndTreatmentScreen,
  [ROUTES.ASSIGN_TASK]: AssignTaskScreen,
  [ROUTES.SESSION_EDITOR]: SessionEditorScreen,
  [ROUTES.PRIVATE_NOTES]: PrivateNotesScreen,
  [ROUTES.FORMER_CLIENTS]: FormerClientsScreen,
  [ROUTES.ARTICLE]: ArticleScreen,
  [ROUTES.BREATHING]: BreathingScreen,
  [ROUTES.GROUNDING]: GroundingScreen,
  ...SHARED_SCREENS,
};
