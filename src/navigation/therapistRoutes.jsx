import MessageCircle from "lucide-react-native/icons/message-circle";

import { ROUTES } from "#constants/routes";
import { SHARED_SCREENS } from "#navigation/sharedRoutes";
import { TabNavigator } from "#navigation/TabNavigator";
import { ConversationsScreen } from "#screens/chat/ConversationsScreen";
import { AssignTaskScreen } from "#screens/tasks/AssignTaskScreen";

export const THERAPIST_TABS = [
  {
    name: ROUTES.CONVERSATIONS,
    component: ConversationsScreen,
    icon: MessageCircle,
    hasUnreadBadge: true,
  },
];

function TherapistTabs() {
  return <TabNavigator tabs={THERAPIST_TABS} />;
}

export const THERAPIST_SCREENS = {
  [ROUTES.MAIN]: TherapistTabs,
  [ROUTES.ASSIGN_TASK]: AssignTaskScreen,
  ...SHARED_SCREENS,
};
