import { ROUTES } from "#constants/routes";

import { createVisit } from "./createVisit.js";

/** The visits for each account status before "signedIn". */
export const VISITS_BY_STATUS = {
  loading: { [ROUTES.MAIN]: (app) => app.findByLabelText("Loading") },
  storageError: { [ROUTES.MAIN]: createVisit([], /this phone's storage/) },
  accountError: { [ROUTES.MAIN]: createVisit([], /could not be opened/) },
  signedOut: {
    [ROUTES.MAIN]: createVisit([], "Create account"),
    [ROUTES.CRISIS]: createVisit(["Need help now?"], "113"),
    [ROUTES.CREATE_ACCOUNT]: createVisit(["Create account"], "Continue"),
    [ROUTES.PRIVACY_NOTICE]: createVisit(
      ["Create account", "Privacy notice"],
      "No tracking",
    ),
    [ROUTES.SIGN_IN]: createVisit(["Sign in"], "Welcome back"),
    [ROUTES.CODE_SIGN_IN]: createVisit(
      ["Sign in", "Sign in with an e-mailed code"],
      "Sign in with a code",
    ),
    [ROUTES.RESET_PASSWORD]: createVisit(
      ["Sign in", "Forgot your password?"],
      "Reset your password",
    ),
  },
  unverified: { [ROUTES.MAIN]: createVisit([], /^We sent a code/) },
  unregistered: {
    [ROUTES.MAIN]: createVisit([], "How will you use Tidenote?"),
    [ROUTES.CLIENT_ONBOARDING]: createVisit(["Client"], "Your name"),
    [ROUTES.THERAPIST_ONBOARDING]: createVisit(["Therapist"], "Your name"),
  },
};
