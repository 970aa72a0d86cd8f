// A visit drives the app from its first screen to one route, and resolves with
// an element that the route shows once its data has loaded.
import { ROUTES } from "#constants/routes";

import { ARTICLES, openArticle } from "../../../support/library.js";
import { createVisit } from "./createVisit.js";

const SETTINGS_VISITS = {
  [ROUTES.SETTINGS]: createVisit(["Settings"], "Delete account"),
  [ROUTES.PASSWORD]: createVisit(["Settings", "Password"], "Save password"),
  [ROUTES.HELPDESK]: createVisit(["Settings", "Helpdesk"], /^What you send/),
  [ROUTES.ABOUT]: createVisit(["Settings", "About"], "Not a medical device"),
  [ROUTES.PRIVACY_NOTICE]: createVisit(
    ["Settings", "About", "Privacy notice"],
    "No tracking",
  ),
  [ROUTES.DELETE_ACCOUNT]: createVisit(
    ["Settings", "Delete account"],
    "Delete my account for good",
  ),
};

export const CLIENT_VISITS = {
  ...SETTINGS_VISITS,
  [ROUTES.HOME]: createVisit([], "Take a walk"),
  [ROUTES.CRISIS]: createVisit(["Need help now?"], "020 123 4567"),
  [ROUTES.JOURNAL]: createVisit(["Journal"], "A quiet day."),
  [ROUTES.REGISTRATION_EDITOR]: createVisit(["New registration"], "Feelings"),
  [ROUTES.INSIGHTS]: createVisit(["Journal", "Insights"], "Mood by day"),
  [ROUTES.REPORT]: createVisit(["Settings", "PDF report"], /covers 3/),
  [ROUTES.IMPORT]: createVisit(["Settings", "Import"], "Choose a file"),
  [ROUTES.SAFETY_PLAN]: createVisit(["Settings", "Safety plan"], "Noor"),
  [ROUTES.LIBRARY]: createVisit(["Library"], "Today's read"),
  [ROUTES.ARTICLE]: async (app) => {
    await openArticle(app, ARTICLES.lanterns);
    return app.findByText(ARTICLES.lanterns.body);
  },
  [ROUTES.TASKS]: createVisit(["Tasks"], "Take a walk"),
  [ROUTES.TASK]: createVisit([/^Take a walk/], "Put on shoes"),
  [ROUTES.TASK_EDITOR]: createVisit([/^Take a walk/, "Edit"], "Add step"),
  [ROUTES.THERAPY]: createVisit(["Therapy"], "Sam Vos"),
  [ROUTES.CHAT]: createVisit(["Therapy", /^Chat with/], "How was your week?"),
  [ROUTES.IMAGE_VIEWER]: createVisit(
    ["Therapy", /^Chat with/, "Open picture"],
    "Picture",
  ),
  [ROUTES.CONNECTION_SESSIONS]: createVisit(
    ["Therapy", /^Sessions with/],
    "Sleep",
  ),
  [ROUTES.SESSION_ROOM]: createVisit(["Join"], "Wakes at 3"),
};

export const SELF_GUIDED_CLIENT_VISITS = {
  [ROUTES.THERAPY]: createVisit(["Therapy"], "Check code"),
  [ROUTES.CONNECT]: createVisit(
    ["Settings", "Connect to therapist"],
    "Check code",
  ),
};

export const THERAPIST_VISITS = {
  ...SETTINGS_VISITS,
  [ROUTES.CLIENTS]: createVisit([], "Robin"),
  [ROUTES.CRISIS]: createVisit(["Need help now?"], "113"),
  [ROUTES.CLIENT_DETAIL]: createVisit(["Robin"], "Average mood"),
  [ROUTES.ASSIGN_TASK]: createVisit(
    ["Robin", "To-dos", "Assign a to-do"],
    "Add step",
  ),
  [ROUTES.CONNECTION_SESSIONS]: createVisit(
    ["Robin", /^Sessions with/],
    "Sleep",
  ),
  [ROUTES.CONVERSATIONS]: createVisit(["Chat"], /How was your week/),
  [ROUTES.CHAT]: createVisit(["Chat", /^Chat with/], "How was your week?"),
  [ROUTES.IMAGE_VIEWER]: createVisit(
    ["Chat", /^Chat with/, "Open picture"],
    "Picture",
  ),
  [ROUTES.SESSIONS]: createVisit(["Sessions"], "Sleep"),
  [ROUTES.SESSION_EDITOR]: createVisit(["Sessions", "New session"], "Agenda"),
  [ROUTES.SESSION_ROOM]: createVisit(["Sessions", /^Session with/], "Add note"),
  [ROUTES.INVITE]: createVisit(["Invite"], "For noor@example.org"),
};
