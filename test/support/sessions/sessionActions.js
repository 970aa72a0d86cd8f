import { ROUTES } from "#constants/routes";
import { createNextSessionsQuery } from "#services/sessions/nextSessionsQuery";
import {
  createEndedSessionsQuery,
  createNotesQuery,
  createSessionQuery,
  createTopicsQuery,
} from "#services/sessions/sessionQueries";

import { launchApp } from "../app/launchApp.jsx";
import { buildConnection, buildSession } from "../app/offlineAccounts.js";
import { renderScreen } from "../app/renderScreen.jsx";

/** Launches the therapist's app, and opens their one session with `statusLabel`. */
export async function openTherapistRoom({ therapist }, statusLabel = "") {
  const app = await launchApp({ account: therapist });
  await app.openTab("Sessions");
  await app.press(new RegExp(`^Session with Robin.*${statusLabel}$`));
  await app.findByText("Agenda");
  return app;
}

/** Launches the client's app, and joins the live session from Home. */
export async function joinAsClient({ client }) {
  const app = await launchApp({ account: client });
  await app.press("Join");
  await app.findByLabelText("Your note 1");
  return app;
}

/** Delivers `session`, as the user's only one, to an app of `renderScreen`. */
export function setSession(app, session) {
  app.setQueryValue(
    (services) => createSessionQuery(services, session.id),
    session,
  );
  app.setQueryValue(
    createNextSessionsQuery,
    session.status === "ended" ? [] : [session],
  );
}

/** Opens the room of `session` in an app of `renderScreen`, and delivers its content. */
export async function openRoom(app, session, { notes = [], topics = [] } = {}) {
  setSession(app, session);
  app.setQueryValue(
    (services) => createNotesQuery(services, session.id),
    notes,
  );
  app.setQueryValue(
    (services) => createTopicsQuery(services, session.id),
    topics,
  );
  await app.navigate(ROUTES.SESSION_ROOM, { sessionId: session.id });
}

/** Renders the room of `session`. Options besides `notes` and `topics` go to `renderScreen`. */
export async function renderRoom(session, { notes, topics, ...options } = {}) {
  const app = await renderScreen(ROUTES.MAIN, {
    connections: [buildConnection()],
    sessions: session.status === "ended" ? [] : [session],
    ...options,
  });
  await openRoom(app, session, { notes, topics });
  return app;
}

/** Renders the client's side of a live session that has no notes or topics. */
export function renderLiveRoom() {
  return renderRoom(buildSession());
}

/** Delivers `session` as the one that ended last in `buildConnection()`. */
export function setLastSession(app, session) {
  app.setQueryValue(
    (services) =>
      createEndedSessionsQuery(services, {
        connectionId: "connection",
        maxCount: 1,
      }),
    [session],
  );
}

export async function openClientSessions(app) {
  await app.openTab("Therapy");
  await app.press("Sessions with Sam Vos");
}

export async function openNewSession(
  { therapist },
  buttonName = "New session",
) {
  const app = await launchApp({ account: therapist });
  await app.openTab("Sessions");
  await app.press(buttonName);
  await app.press("Client");
  await app.press("Robin", "radio");
  return app;
}
