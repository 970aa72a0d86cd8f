import House from "lucide-react-native/icons/house";

import { ROUTES } from "#constants/routes";
import { SHARED_SCREENS } from "#navigation/sharedRoutes";
import { TabNavigator } from "#navigation/TabNavigator";
import { HomeScreen } from "#screens/home/HomeScreen";
import { AssignTaskScreen } from "#screens/tasks/AssignTaskScreen";

export const THERAPIST_TABS = [
  { name: ROUTES.HOME, component: HomeScreen, icon: House },
];

function TherapistTabs() {
  return <TabNavigator tabs={THERAPIST_TABS} />;
}

export const THERAPIST_SCREENS = {
  [ROUTES.MAIN]: TherapistTabs,
  [ROUTES.ASSIGN_TASK]: AssignTaskScreen,
  ...SHARED_SCREENS,
};
