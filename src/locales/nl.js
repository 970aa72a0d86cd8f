import account from "./nl/account.json";
import activities from "./nl/activities.json";
import attempts from "./nl/attempts.json";
import caseload from "./nl/caseload.json";
import chat from "./nl/chat.json";
import checkIn from "./nl/checkIn.json";
import clientDetail from "./nl/clientDetail.json";
import common from "./nl/common.json";
import connections from "./nl/connections.json";
import consent from "./nl/consent.json";
import crisis from "./nl/crisis.json";
import discharge from "./nl/discharge.json";
import errors from "./nl/errors.json";
import goals from "./nl/goals.json";
import helpdesk from "./nl/helpdesk.json";
import home from "./nl/home.json";
import insights from "./nl/insights.json";
import invites from "./nl/invites.json";
import journal from "./nl/journal.json";
import layout from "./nl/layout.json";
import library from "./nl/library.json";
import lock from "./nl/lock.json";
import notices from "./nl/notices.json";
import privacyNotice from "./nl/privacyNotice.json";
import privateNotes from "./nl/privateNotes.json";
import progress from "./nl/progress.json";
import questionnaires from "./nl/questionnaires.json";
import relaxation from "./nl/relaxation.json";
import reminders from "./nl/reminders.json";
import report from "./nl/report.json";
import safetyPlan from "./nl/safetyPlan.json";
import sessionNotes from "./nl/sessionNotes.json";
import sessionRoom from "./nl/sessionRoom.json";
import sessions from "./nl/sessions.json";
import settings from "./nl/settings.json";
import tasks from "./nl/tasks.json";
import transfer from "./nl/transfer.json";

export const nl = {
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
