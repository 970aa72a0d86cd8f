import { launchApp } from "./launchApp.jsx";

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

export async function openClientSessions(app) {
  await app.openTab("Therapy");
  await app.press("Sessions with Sam Vos");
}

export async function openNewSession({ therapist }) {
  const app = await launchApp({ account: therapist });
  await app.openTab("Sessions");
  await app.press("New session");
  await app.press("Client");
  await app.press("Robin", "radio");
  return app;
}

export async function openNextSession({ client }) {
  const app = await launchApp({ account: client });
  await app.press("Next session");
  return app;
}

export async function cancelSession(app) {
  await app.press("Edit or cancel");
  await app.press("Cancel session");
  await app.press("Cancel and delete");
}
