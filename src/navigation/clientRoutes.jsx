import House from "lucide-react-native/icons/house";

import { ROUTES } from "#constants/routes";
import { SHARED_SCREENS } from "#navigation/sharedRoutes";
import { TabNavigator } from "#navigation/TabNavigator";
import { HomeScreen } from "#screens/home/HomeScreen";

export const CLIENT_TABS = [
  { name: ROUTES.HOME, component: HomeScreen, icon: House },
];

function ClientTabs() {
  return <TabNavigator tabs={CLIENT_TABS} />;
}

export const CLIENT_SCREENS = {
  [ROUTES.MAIN]: ClientTabs,
  ...SHARED_SCREENS,
};
