import { act } from "@testing-library/react-native";

import { ROUTES } from "#constants/routes";

import { buildConnection } from "../app/offlineAccounts.js";
import { renderScreen } from "../app/renderScreen.jsx";

/** Opens a therapist's chat, then delivers `userChanges` as the profile's listener would. */
export async function renderRestrictedTherapist(userChanges) {
  const app = await renderScreen(ROUTES.CHAT, {
    role: "therapist",
    params: { connectionId: "connection" },
    connections: [buildConnection()],
  });
  await app.findByRole("heading", { name: "Robin" });
  act(() =>
    app.getUserServices().profile.store.setState(({ serverProfile }) => ({
      serverProfile: { ...serverProfile, ...userChanges },
    })),
  );
  return app;
}
