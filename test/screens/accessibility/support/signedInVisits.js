// A visit drives the app from its first screen to one route, and resolves with
// an element that the route shows once its data has loaded.
import { pick } from "es-toolkit";

import { ROUTES } from "#constants/routes";

import { openClientDetail } from "../../../support/connections/connections.js";
import { ARTICLES, openArticle } from "../../../support/library/library.js";
import { createVisit } from "./createVisit.js";

/** Starts at Client detail. On Clients, today's session also has the client's name. */
function createClientVisit(controlNames, expectedText) {
  return async (app) => {
    await openClientDetail(app);
    return createVisit(controlNames, expectedText)(app);
  };
}

const SETTINGS_VISITS = {
  [ROUTES.HELPDESK]: createVisit(["Settings", "Helpdesk"], /^What you send/),
  [ROUTES.SETTINGS]: createVisit(["Settings"], "Delete account"),
  [ROUTES.PASSWORD]: createVisit(["Settings", "Password"], "Save password"),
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
  [ROUTES.CRISIS]: createVisit(["Need help now?"], "020 123 4567"),
  [ROUTES.JOURNAL]: createVisit(["Journal"], "A quiet day."),
  [ROUTES.REGISTRATION_EDITOR]: createVisit(["New registration"], "Feelings"),
  [ROUTES.INSIGHTS]: createVisit(["Journal", "Insights"], "Mood by day"),
  [ROUTES.REPORT]: createVisit(["Settings", "PDF report"], /covers 3/),
  [ROUTES.IMPORT]: createVisit(["Settings", "Import"], "Choose a file"),
  [ROUTES.SAFETY_PLAN]: createVisit(["Settings", "Safety plan"], "Noor"),
  [ROUTES.ACTIVITIES]: createVisit(
    ["New registration", "Edit list"],
    "Standard",
  ),
  [ROUTES.PROGRESS]: createVisit(["Progress"], "Harbour scale"),
  [ROUTES.GOAL]: createVisit(["Progress", /^Take the train/], "My goal"),
  [ROUTES.QUESTIONNAIRE]: createVisit(
    ["Progress", "Take a questionnaire", "Harbour scale"],
    "Topic 1",
  ),
  [ROUTES.QUESTIONNAIRE_RESULT]: createVisit(
    ["Progress", /12 of 27/],
    "Result",
  ),
  [ROUTES.BREATHING]: createVisit(["Breathing"], "Breathe with the tide"),
  [ROUTES.GROUNDING]: createVisit(["Grounding"], "Five things you see"),
  [ROUTES.LIBRARY]: createVisit(["Library"], "Today's read"),
  [ROUTES.ARTICLE]: async (app) => {
    await openArticle(app, ARTICLES.lanterns);
    return app.findByText(ARTICLES.lanterns.body);
  },
  [ROUTES.TASKS]: createVisit(["Tasks"], "Take a walk"),
  [ROUTES.TASK]: createVisit([/^Take a walk/], "Put on shoes"),
  [ROUTES.TASK_EDITOR]: createVisit([/^Take a walk/, "Edit"], "Add step"),
  [ROUTES.HOME]: async (app) => {
    await app.findByText("Would a daily reminder help?");
    return app.findByText("Take a walk");
  },
  [ROUTES.THERAPY]: createVisit(["Therapy"], "Sam Vos"),
  [ROUTES.THERAPIST_VIEW]: createVisit(
    ["Therapy", "What my therapist sees"],
    "Average mood",
  ),
  [ROUTES.SHARED_PROGRESS]: createVisit(
    ["Therapy", "What my therapist sees", "See progress"],
    "Questionnaires",
  ),
  [ROUTES.CONNECTION_SESSIONS]: createVisit(
    ["Therapy", /^Sessions with/],
    "Sleep",
  ),
  [ROUTES.SESSION_ROOM]: createVisit(["Join"], "Wakes at 3"),
};

// Online, a received message would make the chat write a read receipt.
export const OFFLINE_CLIENT_VISITS = {
  [ROUTES.CHAT]: createVisit(["Therapy", /^Chat with/], "How was your week?"),
  [ROUTES.IMAGE_VIEWER]: createVisit(
    ["Therapy", /^Chat with/, "Open picture"],
    "Picture",
  ),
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
  ...pick(CLIENT_VISITS, [ROUTES.LIBRARY, ROUTES.ARTICLE]),
  [ROUTES.BREATHING]: createVisit(
    ["Library", "Breathing"],
    "Breathe with the tide",
  ),
  [ROUTES.GROUNDING]: createVisit(
    ["Library", "Grounding"],
    "Five things you see",
  ),
  [ROUTES.CLIENTS]: createVisit([], "Robin"),
  [ROUTES.CRISIS]: createVisit(["Need help now?"], "113"),
  [ROUTES.CLIENT_DETAIL]: createClientVisit([], "Average mood"),
  [ROUTES.END_TREATMENT]: createClientVisit(
    ["End treatment"],
    "Before you end it",
  ),
  [ROUTES.SHARED_PROGRESS]: createClientVisit(
    ["See progress"],
    "Questionnaires",
  ),
  [ROUTES.ASSIGN_TASK]: createClientVisit(
    ["To-dos", "Assign a to-do"],
    "Add step",
  ),
  [ROUTES.CONNECTION_SESSIONS]: createClientVisit([/^Sessions with/], "Sleep"),
  [ROUTES.CONVERSATIONS]: createVisit(["Chat"], /How was your week/),
  [ROUTES.CHAT]: createVisit(["Chat", /^Chat with/], "How was your week?"),
  [ROUTES.IMAGE_VIEWER]: createVisit(
    ["Chat", /^Chat with/, "Open picture"],
    "Picture",
  ),
  [ROUTES.SESSIONS]: createVisit(["Sessions"], "Sleep"),
  [ROUTES.SESSION_EDITOR]: createVisit(["Sessions", "New session"], "Agenda"),
  [ROUTES.SESSION_ROOM]: createVisit(["Sessions", /^Session with/], "Add note"),
  [ROUTES.PRIVATE_NOTES]: createClientVisit(
    ["Private notes"],
    "New private note",
  ),
  [ROUTES.FORMER_CLIENTS]: createVisit(
    ["Settings", "Notes on former clients"],
    "Former clients",
  ),
  [ROUTES.INVITE]: createVisit(["Invite"], "For noor@example.org"),
};
