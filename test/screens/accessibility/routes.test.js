import { difference } from "es-toolkit";

import { ROUTES } from "#constants/routes";
import { CLIENT_SCREENS, CLIENT_TABS } from "#navigation/clientRoutes";
import { SCREENS_BY_STATUS } from "#navigation/signedOutRoutes";
import { THERAPIST_SCREENS, THERAPIST_TABS } from "#navigation/therapistRoutes";

import { getRouteName, listControls } from "./support/controls.js";
import { createVisit } from "./support/createVisit.js";
import { LAUNCHERS_BY_STATE } from "./support/launchers.js";
import {
  CLIENT_VISITS,
  OFFLINE_CLIENT_VISITS,
  SELF_GUIDED_CLIENT_VISITS,
  THERAPIST_VISITS,
} from "./support/signedInVisits.js";
import { VISITS_BY_STATUS } from "./support/signedOutVisits.js";

const VISITS_BY_STATE = {
  ...VISITS_BY_STATUS,
  locked: { [ROUTES.MAIN]: createVisit([], "Tidenote is locked") },
  suspendedTherapist: {
    [ROUTES.MAIN]: createVisit([], "Your account is suspended"),
  },
  secondFactor: { [ROUTES.MAIN]: createVisit([], "Enter your code") },
  selfGuidedClient: SELF_GUIDED_CLIENT_VISITS,
  offlineClient: OFFLINE_CLIENT_VISITS,
  client: CLIENT_VISITS,
  therapist: THERAPIST_VISITS,
};

function listVisitedRoutes(states) {
  return states.flatMap((state) => Object.keys(VISITS_BY_STATE[state] ?? {}));
}

/** A role's MAIN route is visited through its tabs. */
function listRoleRoutes(screens, tabs) {
  const stackRoutes = difference(Object.keys(screens), [ROUTES.MAIN]);
  return [...stackRoutes, ...tabs.map(({ name }) => name)];
}

test.each([
  ["ROUTES", Object.values(ROUTES), Object.keys(VISITS_BY_STATE)],
  [
    "a client",
    listRoleRoutes(CLIENT_SCREENS, CLIENT_TABS),
    ["client", "offlineClient", "selfGuidedClient"],
  ],
  [
    "a therapist",
    listRoleRoutes(THERAPIST_SCREENS, THERAPIST_TABS),
    ["therapist"],
  ],
  ...Object.entries(SCREENS_BY_STATUS).map(([status, screens]) => [
    `the status ${status}`,
    Object.keys(screens),
    [status],
  ]),
])("every route of %s has a visit", (title, routeNames, states) => {
  expect(difference(routeNames, listVisitedRoutes(states))).toEqual([]);
});

describe.each(Object.entries(VISITS_BY_STATE))("%s", (state, visits) => {
  test.each(Object.entries(visits))(
    "%s offers crisis help, and each control has a role and a name",
    async (routeName, visit) => {
      const expectedCrisisName =
        routeName === ROUTES.CRISIS ? /^Call 113/ : /^Need help now\?$/;

      const content = await visit(await LAUNCHERS_BY_STATE[state]());

      const controls = listControls();
      expect(getRouteName(content)).toBe(routeName);
      expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
      expect(controls).toContainEqual({
        role: "button",
        name: expect.stringMatching(expectedCrisisName),
      });
    },
  );
});
