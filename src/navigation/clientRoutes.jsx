import BookOpen from "lucide-react-native/icons/book-open";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import House from "lucide-react-native/icons/house";
import ListChecks from "lucide-react-native/icons/list-checks";
import NotebookPen from "lucide-react-native/icons/notebook-pen";

import { ROUTES } from "#constants/routes";
import { SHARED_SCREENS } from "#navigation/sharedRoutes";
import { TabNavigator } from "#navigation/TabNavigator";
import { ActivitiesScreen } from "#screens/activities/ActivitiesScreen";
import { TherapistViewScreen } from "#screens/clientDetail/TherapistViewScreen";
import { ConnectScreen } from "#screens/consent/ConnectScreen";
import { TherapyScreen } from "#screens/connections/TherapyScreen";
import { BreathingScreen } from "#screens/relaxation/BreathingScreen";
import { GroundingScreen } from "#screens/relaxation/GroundingScreen";
import { GoalScreen } from "#screens/goals/GoalScreen";
import { HomeScreen } from "#screens/home/HomeScreen";
import { InsightsScreen } from "#screens/insights/InsightsScreen";
import { JournalScreen } from "#screens/journal/JournalScreen";
import { RegistrationEditorScreen } from "#screens/journal/RegistrationEditorScreen";
import { ArticleScreen } from "#screens/library/ArticleScreen";
import { LibraryScreen } from "#screens/library/LibraryScreen";
import { ProgressScreen } from "#screens/progress/ProgressScreen";
import { QuestionnaireResultScreen } from "#screens/questionnaires/QuestionnaireResultScreen";
import { QuestionnaireScreen } from "#screens/questionnaires/QuestionnaireScreen";
import { ReportScreen } from "#screens/report/ReportScreen";
import { SafetyPlanScreen } from "#screens/safetyPlan/SafetyPlanScreen";
import { TaskEditorScreen } from "#screens/tasks/TaskEditorScreen";
import { TaskScreen } from "#screens/tasks/TaskScreen";
import { TasksScreen } from "#screens/tasks/TasksScreen";
import { ImportScreen } from "#screens/transfer/ImportScreen";

export const CLIENT_TABS = [
  { name: ROUTES.HOME, component: HomeScreen, icon: House },
  { name: ROUTES.JOURNAL, component: JournalScreen, icon: NotebookPen },
  { name: ROUTES.LIBRARY, component: LibraryScreen, icon: BookOpen },
  { name: ROUTES.TASKS, component: TasksScreen, icon: ListChecks },
  {
    name: ROUTES.THERAPY,
    component: TherapyScreen,
    icon: HeartHandshake,
    hasUnreadBadge: true,
  },
];

function ClientTabs() {
  return <TabNavigator tabs={CLIENT_TABS} />;
}

export const CLIENT_SCREENS = {
  [ROUTES.MAIN]: ClientTabs,
  [ROUTES.REGISTRATION_EDITOR]: RegistrationEditorScreen,
  [ROUTES.ACTIVITIES]: ActivitiesScreen,
  [ROUTES.BREATHING]: BreathingScreen,
  [ROUTES.GROUNDING]: GroundingScreen,
  [ROUTES.INSIGHTS]: InsightsScreen,
  [ROUTES.REPORT]: ReportScreen,
  [ROUTES.IMPORT]: ImportScreen,
  [ROUTES.ARTICLE]: ArticleScreen,
  [ROUTES.TASK]: TaskScreen,
  [ROUTES.TASK_EDITOR]: TaskEditorScreen,
  [ROUTES.CONNECT]: ConnectScreen,
  [ROUTES.THERAPIST_VIEW]: TherapistViewScreen,
  [ROUTES.SAFETY_PLAN]: SafetyPlanScreen,
  [ROUTES.PROGRESS]: ProgressScreen,
  [ROUTES.GOAL]: GoalScreen,
  [ROUTES.QUESTIONNAIRE]: QuestionnaireScreen,
  [ROUTES.QUESTIONNAIRE_RESULT]: QuestionnaireResultScreen,
  ...SHARED_SCREENS,
};
