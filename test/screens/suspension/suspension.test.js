import { ROUTES } from "#constants/routes";

import { renderRestrictedTherapist } from "../../support/account/restriction.js";
import { buildConnection } from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { waitUntil } from "../../support/common/waitUntil.js";

const INSTANT = "2027-02-10T10:00:00.000Z";
const TITLE = "Nobody is reading at the moment";
const CRISIS_LINE_TEXT = "Harbour Clinic: 020 765 4321 (24 hours)";
const CONNECTION = buildConnection({
  isTherapistSuspended: true,
  institutionCrisisLine: {
    phone: "020 765 4321",
    country: "NL",
    hours: "24 hours",
  },
});

test("a suspension closes the therapist's open chat", async () => {
  const app = await renderRestrictedTherapist({ suspendedAt: INSTANT });

  expect(await app.findByText("Your account is suspended")).toBeVisible();
  await waitUntil(() =>
    expect(
      app.queryAllByText("Robin", { includeHiddenElements: true }),
    ).toHaveLength(0),
  );
});

test.each([ROUTES.CHAT, ROUTES.THERAPY])(
  "%s tells the client, with the institution's number",
  async (routeName) => {
    const app = await renderScreen(routeName, {
      params: { connectionId: CONNECTION.id },
      connections: [CONNECTION],
    });

    expect(await app.findByText(TITLE)).toBeVisible();
    expect(app.getByText(CRISIS_LINE_TEXT)).toBeVisible();
  },
);
