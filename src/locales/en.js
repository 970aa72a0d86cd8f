import auth from "./en/auth.json";
import chat from "./en/chat.json";
import common from "./en/common.json";
import connections from "./en/connections.json";
import crisis from "./en/crisis.json";
import errors from "./en/errors.json";
import home from "./en/home.json";
import insights from "./en/insights.json";
import journal from "./en/journal.json";
import layout from "./en/layout.json";
import library from "./en/library.json";
import reminders from "./en/reminders.json";
import report from "./en/report.json";
import safetyPlan from "./en/safetyPlan.json";
import sessions from "./en/sessions.json";
import settings from "./en/settings.json";
import tasks from "./en/tasks.json";
import transfer from "./en/transfer.json";

export const en = {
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
