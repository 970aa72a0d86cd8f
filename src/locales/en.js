import account from "./en/account.json";
import activities from "./en/activities.json";
import attempts from "./en/attempts.json";
import caseload from "./en/caseload.json";
import chat from "./en/chat.json";
import checkIn from "./en/checkIn.json";
import clientDetail from "./en/clientDetail.json";
import common from "./en/common.json";
import connections from "./en/connections.json";
import consent from "./en/consent.json";
import crisis from "./en/crisis.json";
import discharge from "./en/discharge.json";
import errors from "./en/errors.json";
import goals from "./en/goals.json";
import helpdesk from "./en/helpdesk.json";
import home from "./en/home.json";
import insights from "./en/insights.json";
import invites from "./en/invites.json";
import journal from "./en/journal.json";
import layout from "./en/layout.json";
import library from "./en/library.json";
import lock from "./en/lock.json";
import notices from "./en/notices.json";
import privacyNotice from "./en/privacyNotice.json";
import privateNotes from "./en/privateNotes.json";
import progress from "./en/progress.json";
import questionnaires from "./en/questionnaires.json";
import relaxation from "./en/relaxation.json";
import reminders from "./en/reminders.json";
import report from "./en/report.json";
import safetyPlan from "./en/safetyPlan.json";
import sessionNotes from "./en/sessionNotes.json";
import sessionRoom from "./en/sessionRoom.json";
import sessions from "./en/sessions.json";
import settings from "./en/settings.json";
import tasks from "./en/tasks.json";
import transfer from "./en/transfer.json";

export const en = {
  account,
  activities,
  attempts,
  caseload,
  chat,
  checkIn,
  clientDetail,
  common,
  connections,
  consent,
  crisis,
  discharge,
  errors,
  goals,
  helpdesk,
  home,
  insights,
  invites,
  journal,
  layout,
  library,
  lock,
  notices,
  privacyNotice,
  privateNotes,
  progress,
  questionnaires,
  relaxation,
  reminders,
  report,
  safetyPlan,
  sessionNotes,
  sessionRoom,
  sessions,
  settings,
  tasks,
  transfer,
};
