import { waitForIdleChannels } from "../support/channelRequests.js";
import { launchApp } from "../support/launchApp.jsx";
import {
  openClientSessions,
  openTherapistRoom,
} from "../support/sessionActions.js";
import { createUsersWithSession } from "../support/sessions.js";

test("check 8: after both type notes and the therapist ends, the client reads them under ended sessions", async () => {
  const users = await createUsersWithSession();
  const therapistApp = await openTherapistRoom(users);
  const clientApp = await launchApp({ account: users.client });

  await therapistApp.press("Start session");
  await clientApp.press("Join");
  await clientApp.findByLabelText("Your note 1");
  await therapistApp.findByLabelText("Your note 1");
  await waitForIdleChannels();
  await therapistApp.fill("Your note 1", "Try a short walk.");
  await clientApp.fill("Your note 1", "Mornings are hardest.");
  await clientApp.findByText("Try a short walk.");
  await therapistApp.findByText("Mornings are hardest.");
  await therapistApp.press("End session");
  await therapistApp.press("End and lock notes");
  await clientApp.press("Back");
  await openClientSessions(clientApp);
  await clientApp.press(/^Session with Sam Vos, .*, Ended$/);

  expect(await clientApp.findByText("Try a short walk.")).toBeVisible();
  expect(clientApp.getByText("Mornings are hardest.")).toBeVisible();
  expect(clientApp.getByText(/the notes are read-only/)).toBeVisible();
  expect(clientApp.queryByLabelText("Your note 1")).toBeNull();
  expect(clientApp.queryByLabelText("Add note")).toBeNull();
});
