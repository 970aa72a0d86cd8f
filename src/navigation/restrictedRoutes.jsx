import { ROUTES } from "#constants/routes";
import { DeleteAccountScreen } from "#screens/account/DeleteAccountScreen";
import { PasswordScreen } from "#screens/account/PasswordScreen";
import { SecondFactorScreen } from "#screens/secondFactor/SecondFactorScreen";
import { SuspensionScreen } from "#screens/suspension/SuspensionScreen";

/** The root stack's screens for a therapist whom the server refuses. */
export const SCREENS_BY_RESTRICTION = {
  suspension: { [ROUTES.MAIN]: SuspensionScreen },
  secondFactor: {
    [ROUTES.MAIN]: SecondFactorScreen,
    // Their forms start a new sign-in, and must stay open after a wrong code.
    [ROUTES.PASSWORD]: PasswordScreen,
    [ROUTES.DELETE_ACCOUNT]: DeleteAccountScreen,
  },
};
