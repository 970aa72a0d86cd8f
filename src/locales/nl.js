import auth from "./nl/auth.json";
import chat from "./nl/chat.json";
import common from "./nl/common.json";
import connections from "./nl/connections.json";
import crisis from "./nl/crisis.json";
import errors from "./nl/errors.json";
import home from "./nl/home.json";
import insights from "./nl/insights.json";
import journal from "./nl/journal.json";
import layout from "./nl/layout.json";
import library from "./nl/library.json";
import reminders from "./nl/reminders.json";
import report from "./nl/report.json";
import safetyPlan from "./nl/safetyPlan.json";
import sessions from "./nl/sessions.json";
import settings from "./nl/settings.json";
import tasks from "./nl/tasks.json";
import transfer from "./nl/transfer.json";

export const nl = {
  auth,
  chat,
  common,
  connections,
  crisis,
  errors,
  home,
  insights,
  journal,
  layout,
  library,
  reminders,
  report,
  safetyPlan,
  sessions,
  settings,
  tasks,
  transfer,
};
