import House from "lucide-react-native/icons/house";
import NotebookPen from "lucide-react-native/icons/notebook-pen";

import { ROUTES } from "#constants/routes";
import { SHARED_SCREENS } from "#navigation/sharedRoutes";
import { TabNavigator } from "#navigation/TabNavigator";
import { HomeScreen } from "#screens/home/HomeScreen";
import { InsightsScreen } from "#screens/insights/InsightsScreen";
import { JournalScreen } from "#screens/journal/JournalScreen";
import { RegistrationEditorScreen } from "#screens/journal/RegistrationEditorScreen";
import { ReportScreen } from "#screens/report/ReportScreen";

export const CLIENT_TABS = [
  { name: ROUTES.HOME, component: HomeScreen, icon: House },
  { name: ROUTES.JOURNAL, component: JournalScreen, icon: NotebookPen },
];

function ClientTabs() {
  return <TabNavigator tabs={CLIENT_TABS} />;
}

export const CLIENT_SCREENS = {
  [ROUTES.MAIN]: ClientTabs,
  [ROUTES.REGISTRATION_EDITOR]: RegistrationEditorScreen,
  [ROUTES.INSIGHTS]: InsightsScreen,
  [ROUTES.REPORT]: ReportScreen,
  ...SHARED_SCREENS,
};
