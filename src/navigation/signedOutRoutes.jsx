import { ROUTES } from "#constants/routes";
import { AccountErrorScreen } from "#screens/account/AccountErrorScreen";
import { ClientOnboardingScreen } from "#screens/account/ClientOnboardingScreen";
import { CodeSignInScreen } from "#screens/account/CodeSignInScreen";
import { CreateAccountScreen } from "#screens/account/CreateAccountScreen";
import { LaunchScreen } from "#screens/account/LaunchScreen";
import { ResetPasswordScreen } from "#screens/account/ResetPasswordScreen";
import { RoleChoiceScreen } from "#screens/account/RoleChoiceScreen";
import { SignInScreen } from "#screens/account/SignInScreen";
import { StorageErrorScreen } from "#screens/account/StorageErrorScreen";
import { TherapistOnboardingScreen } from "#screens/account/TherapistOnboardingScreen";
import { VerifyEmailScreen } from "#screens/account/VerifyEmailScreen";
import { WelcomeScreen } from "#screens/account/WelcomeScreen";
import { PrivacyNoticeScreen } from "#screens/settings/PrivacyNoticeScreen";

/** The root stack's screens for each account status before "signedIn". */
export const SCREENS_BY_STATUS = {
  loading: { [ROUTES.MAIN]: LaunchScreen },
  storageError: { [ROUTES.MAIN]: StorageErrorScreen },
  accountError: { [ROUTES.MAIN]: AccountErrorScreen },
  signedOut: {
    [ROUTES.MAIN]: WelcomeScreen,
    [ROUTES.CREATE_ACCOUNT]: CreateAccountScreen,
    [ROUTES.SIGN_IN]: SignInScreen,
    [ROUTES.CODE_SIGN_IN]: CodeSignInScreen,
    [ROUTES.RESET_PASSWORD]: ResetPasswordScreen,
    [ROUTES.PRIVACY_NOTICE]: PrivacyNoticeScreen,
  },
  unverified: { [ROUTES.MAIN]: VerifyEmailScreen },
  unregistered: {
    [ROUTES.MAIN]: RoleChoiceScreen,
    [ROUTES.CLIENT_ONBOARDING]: ClientOnboardingScreen,
    [ROUTES.THERAPIST_ONBOARDING]: TherapistOnboardingScreen,
  },
};
