import CalendarDays from "lucide-react-native/icons/calendar-days";
import MessageCircle from "lucide-react-native/icons/message-circle";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import UsersRound from "lucide-react-native/icons/users-round";

import { useEndedConnectionToast } from "#blocks/connections/useEndedConnectionToast";
import { ROUTES } from "#constants/routes";
import { useEndedConnectionCleanup } from "#hooks/connections/useConnectionEndings";
import { SHARED_SCREENS } from "#navigation/sharedRoutes";
import { TabNavigator } from "#navigation/TabNavigator";
import { ConversationsScreen } from "#screens/chat/ConversationsScreen";
import { ClientDetailScreen } from "#screens/connections/ClientDetailScreen";
import { ClientsScreen } from "#screens/connections/ClientsScreen";
import { InviteScreen } from "#screens/connections/InviteScreen";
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
  { name: ROUTES.INVITE, component: InviteScreen, icon: UserRoundPlus },
];

function TherapistTabs() {
  useEndedConnectionToast();
  useEndedConnectionCleanup();
  return <TabNavigator tabs={THERAPIST_TABS} />;
}

export const THERAPIST_SCREENS = {
  [ROUTES.MAIN]: TherapistTabs,
  [ROUTES.CLIENT_DETAIL]: ClientDetailScreen,
  [ROUTES.ASSIGN_TASK]: AssignTaskScreen,
  [ROUTES.SESSION_EDITOR]: SessionEditorScreen,
  ...SHARED_SCREENS,
};
